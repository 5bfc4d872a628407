import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {googleClientIds} from './settings';

/** Resolves with Google's ID token, or null if the runner backs out. */
export const askGoogleForIdToken = async (): Promise<string | null> => {
  GoogleSignin.configure({...googleClientIds});
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // We keep our own session, and the phone's next runner must get the account chooser.
  await GoogleSignin.signOut();
  if (!response.data.idToken) {
    throw new Error(
      "Google didn't confirm this sign-in. Please sign in by email.",
    );
  }
  return response.data.idToken;
};
