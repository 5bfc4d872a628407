import {waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {scheduler} from '../../preview/standIns/backgroundFetch';
import {device} from '../../preview/standIns/device';
import {
  community,
  link,
  moveApp,
  openApp,
  setUpPhone,
  showScreens,
  startProcess,
  swipeAppAway,
  trayTitles,
} from '../support/phone';
import {
  control,
  enterCode,
  openAppAs,
  openMyPage,
  openTab,
  tap,
  untilConnected,
} from '../support/user';

setUpPhone({server: () => ({onDisk: true})});

let app;
let asker;
let answer;
beforeEach(async () => {
  asker = await community.member();
  const question = await asker.ask();
  const answerer = await community.answerer('A', 'Anton');
  answer = () => answerer.answer(question);
  app = await openAppAs(asker);
  await untilConnected();
});

const runHeadless = (taskId, timeout = false) =>
  scheduler.headlessTask({taskId, timeout});

describe('the headless task, with the app closed', () => {
  beforeEach(() => startProcess());

  test('shows what was missed, once, and finishes', async () => {
    await answer();

    await runHeadless('first');
    expect(trayTitles()).toEqual(['Anton answered your question']);

    device.tray.clear();
    await runHeadless('second');
    openApp();
    await control('Notifications, 1 unread', 'tab');
    expect(trayTitles()).toEqual([]);
    expect(scheduler.finished).toEqual(['first', 'second']);
  });

  test('finishes when the server is down or time is up, and loses nothing', async () => {
    await answer();

    await community.restart(() => runHeadless('down'));
    await runHeadless('late', true);
    expect([scheduler.finished, trayTitles()]).toEqual([['down', 'late'], []]);

    await runHeadless('up');
    expect(trayTitles()).toHaveLength(1);
  });

  test('signs out when the sign-in has ended', async () => {
    await asker.call('DELETE /me');

    await runHeadless('task');

    expect(
      [...device.disk.keys()].filter(key => !key.includes('install/')),
    ).toEqual([]);
    expect(scheduler.finished).toEqual(['task']);
  });
});

test('a periodic fetch delivers past a dead socket, and gets the socket replaced', async () => {
  app.STREAM_TIMING.replyWithin = 500;
  await moveApp('background');
  link.silenceSockets();
  await answer();

  await scheduler.onFetch('task');

  expect(trayTitles()).toHaveLength(1);
  await waitFor(() =>
    expect(link.sockets().filter(socket => !socket.isSilent)).toHaveLength(1),
  );
});

describe('Instant delivery on Android', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await openMyPage('Notification Settings');
    await tap('Instant delivery', 'switch');
    await waitFor(async () =>
      expect(await control('Instant delivery', 'switch')).toBeChecked(),
    );
  });

  test('holds the one socket after the screens have gone', async () => {
    swipeAppAway();

    await answer();

    await waitFor(() => expect(trayTitles()).toHaveLength(1));
    expect(
      link.requests.filter(request => request.endsWith('/stream')),
    ).toHaveLength(1);
    await app.endSession(app.currentSession());
  });

  test("leaves nothing of its account in the next one's cache", async () => {
    const cachedQuestions = () =>
      app.queryClient.getQueriesData({queryKey: ['GET /questions/:id']});
    swipeAppAway();
    await answer();
    await waitFor(() => expect(cachedQuestions()).toHaveLength(1));
    await asker.call('DELETE /me');
    await waitFor(() => expect(app.currentSession()).toBeNull());

    showScreens(app);
    await enterCode((await community.member()).email);

    await control('Home', 'tab');
    expect(cachedQuestions()).toEqual([]);
  });

  test('lets go when switched off', async () => {
    await tap('Instant delivery', 'switch');
    await waitFor(() => expect(device.serviceIsRunning).toBe(false));

    swipeAppAway();

    await waitFor(() => expect(link.sockets()).toHaveLength(0));
  });

  test('stops at sign-out', async () => {
    await tap('Back');
    await openTab('My Page');
    await tap('Sign out');
    await tap('Sign out now');

    await waitFor(() =>
      expect([
        device.serviceIsRunning,
        scheduler.onFetch,
        link.sockets(),
      ]).toEqual([false, undefined, []]),
    );
  });
});
