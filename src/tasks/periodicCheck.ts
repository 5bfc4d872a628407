import BackgroundFetch from 'react-native-background-fetch';
import {restoreSession} from '../api/session';
import {catchUp} from '../push/delivery';
import {testStream} from '../push/socketGateway';

const check = async (taskId: string) => {
  try {
    const session = await restoreSession();
    if (session) {
      testStream();
      await catchUp(session);
    }
  } catch {
    // The cursor has not moved, so the next check gets the same events.
  } finally {
    BackgroundFetch.finish(taskId);
  }
};

/** For Android, which starts the app's JavaScript with no screen when the app is closed. */
export const registerHeadlessCheck = () =>
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : check(taskId),
  );

/** Resolves with whether the phone allows it. iOS refuses while Background App Refresh is off. */
export const startPeriodicChecks = () =>
  BackgroundFetch.configure(
    {
      minimumFetchInterval: 15,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    check,
    taskId => BackgroundFetch.finish(taskId),
  ).then(
    () => true,
    () => false,
  );

export const stopPeriodicChecks = () => BackgroundFetch.stop();
