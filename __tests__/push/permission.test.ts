import {screen, waitFor} from '@testing-library/react-native';
import {device} from '../../preview/standIns/device';
import {SAMPLE_QUESTION} from '../../server/testing/runner';
import {community, moveApp, openApp, setUpPhone} from '../support/phone';
import {
  control,
  fillQuestion,
  openAppAs,
  openMyPage,
  see,
  tap,
  untilConnected,
} from '../support/user';

setUpPhone();

const pushTokens = () =>
  community.services.store.database
    .prepare('SELECT platform FROM push_tokens')
    .all();

describe('on an install that has never been asked', () => {
  beforeEach(() => {
    device.notificationsAllowed = null;
  });

  test('the offer comes after the first question, with its reason, and registers the phone', async () => {
    await openAppAs(await community.member());
    await fillQuestion(SAMPLE_QUESTION);
    expect(screen.queryByText('Get notified?')).toBeNull();

    await tap('Post question');
    await see('Hear the moment a screened runner answers your question.');
    await tap('Turn on notifications');

    await waitFor(() => expect(pushTokens()).toEqual([{platform: 'ios'}]));
  });

  test('it comes on signing in with something pending, and never again after "Not now"', async () => {
    const applicant = await community.member();
    await applicant.apply();
    await openAppAs(applicant);
    await see('Hear as soon as your application is decided.');
    await tap('Not now');
    await control('My Page', 'tab');

    openApp();
    await openMyPage('Notification Settings, Off');

    expect(screen.queryByText('Get notified?')).toBeNull();
    await tap('Turn on notifications');
    await see('On');
  });
});

describe('Notification Settings', () => {
  test.each([
    ['the app is switched off', () => (device.notificationsAllowed = false)],
    ['one channel is blocked', () => device.blockedChannels.add('new_answer')],
  ])(
    'reads Off on return from the device settings where %s',
    async (_change, change) => {
      await openAppAs(await community.member());
      await openMyPage('Notification Settings, On');
      await waitFor(() => expect(pushTokens()).toHaveLength(1));

      await moveApp('background');
      change();
      await moveApp('active');

      await see('Off');
      await tap('Back');
      await control('Notification Settings, Off');
    },
  );

  test('says what iOS delivers in the background, and when events were last checked', async () => {
    device.backgroundRefreshAllowed = false;
    await openAppAs(await community.member());
    await untilConnected();

    await openMyPage('Notification Settings');

    await see(/only when iOS lets it/);
    await see(/^Background App Refresh is off/);
    await see('Last checked just now.');
    expect(screen.queryByText('Instant delivery')).toBeNull();
  });
});
