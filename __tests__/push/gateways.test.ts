import {waitFor} from '@testing-library/react-native';
import {device, signals} from '../../preview/standIns/device';
import {SAMPLE_ANSWER} from '../../server/testing/runner';
import {LocalGateway} from '../../src/push/localGateway';
import {
  community,
  link,
  openApp,
  setUpPhone,
  startProcess,
} from '../support/phone';
import {openQuestion, see} from '../support/user';

setUpPhone();

/** For each gateway: how its owner answers the system's question, and how an event gets to it. */
const GATEWAYS = {
  real(app) {
    let settingsOpened = 0;
    signals.settingsOpened.listen(() => settingsOpened++);
    device.notificationsAllowed = null;
    return {
      gateway: app.socketGateway,
      appProps: {},
      willAllow: allows => (device.allowsNotifications = allows),
      settingsOpened: () => settingsOpened,
      carry: async () => {},
      carryAgain: () => app.catchUp(app.currentSession()).then(link.cut),
    };
  },

  local(_app, runner) {
    const gateway = new LocalGateway();
    const carry = async () =>
      (await runner.call('GET /push/events')).items.forEach(event =>
        gateway.fire(event),
      );
    return {
      gateway,
      appProps: {gateway},
      willAllow: allows => (gateway.answer = allows ? 'granted' : 'denied'),
      settingsOpened: () => gateway.settingsOpened,
      carry,
      carryAgain: carry,
    };
  },
};

describe.each(Object.keys(GATEWAYS))('the %s gateway', name => {
  let asker;
  let question;
  let rig;
  let gateway;

  beforeEach(async () => {
    asker = await community.member();
    question = await asker.ask();
    const app = startProcess();
    await app.beginSession({userId: asker.id, token: asker.token});
    await app.cursorOf(app.currentSession());
    rig = GATEWAYS[name](app, asker);
    ({gateway} = rig);
  });

  const answerAs = async nickname => {
    await (await community.answerer('A', nickname)).answer(question);
    await rig.carry();
  };

  test('registers with one steady token once allowed', async () => {
    rig.willAllow(true);
    expect(await gateway.permissionStatus()).toBe('undetermined');

    const token = await gateway.register();

    expect(token).toEqual(expect.any(String));
    expect(await gateway.register()).toBe(token);
    expect(await gateway.permissionStatus()).toBe('granted');
  });

  test('registers with null once denied, and does not ask again', async () => {
    rig.willAllow(false);
    expect(await gateway.register()).toBeNull();

    rig.willAllow(true);
    expect(await gateway.register()).toBeNull();
    expect(await gateway.permissionStatus()).toBe('denied');
  });

  test('opens the settings', async () => {
    await gateway.openSettings();
    expect(rig.settingsOpened()).toBe(1);
  });

  test.each([true, false])(
    'hands each event over once, in order, until told to stop (allowed: %s)',
    async allows => {
      rig.willAllow(allows);
      await gateway.register();
      const [leaving, staying] = [[], []];
      const leave = gateway.onMessage(event => leaving.push(event.title));
      const stop = gateway.onMessage(event => staying.push(event.title));

      await answerAs('First');
      await answerAs('Second');
      await waitFor(() => expect(leaving).toHaveLength(2));
      await rig.carryAgain();
      leave();
      await answerAs('Third');

      await waitFor(() => expect(staying).toHaveLength(3));
      stop();
      expect(staying).toEqual(
        ['First', 'Second', 'Third'].map(
          who => `${who} answered your question`,
        ),
      );
      expect(leaving).toEqual(staying.slice(0, 2));
    },
  );

  test('updates an open screen', async () => {
    await gateway.register();
    openApp(rig.appProps);
    await openQuestion(question);

    await answerAs('Anton');

    expect(await see(SAMPLE_ANSWER)).toBeOnTheScreen();
  });
});
