import {NativeModules, Platform} from 'react-native';
import settings from '../../app.settings.json';

const LOCAL_SERVER_PORT = 8787;

type GoogleClientIds = {webClientId: string; iosClientId?: string};

// Simulators, emulators and phones each have their own name for the developer's
// computer. The bundle's address holds the one that works.
const serverBesideMetro = () => {
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  const host = /^https?:\/\/([^/:]+)/.exec(bundleUrl)?.[1] ?? 'localhost';
  return `http://${host}:${LOCAL_SERVER_PORT}`;
};

const googleClientsForPlatform = (): GoogleClientIds | null => {
  const {googleWebClientId: webClientId, googleIosClientId: iosClientId} =
    settings;
  if (!webClientId) {
    return null;
  }
  if (Platform.OS !== 'ios') {
    return {webClientId};
  }
  return iosClientId ? {webClientId, iosClientId} : null;
};

export const serverUrl = (settings.serverUrl || serverBesideMetro()).replace(
  /\/+$/,
  '',
);

/** Null where Google sign-in is not set up. */
export const googleClientIds = googleClientsForPlatform();
