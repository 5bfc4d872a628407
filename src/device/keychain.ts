import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

export type Session = {userId: string; token: string};

const service = 'community.runningq.session';

export const readSavedSession = async (): Promise<Session | null> => {
  const saved = await getGenericPassword({service});
  return saved ? {userId: saved.username, token: saved.password} : null;
};

export const saveSession = ({userId, token}: Session) =>
  // Readable while the phone is locked, which is when background work runs.
  setGenericPassword(userId, token, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });

export const deleteSavedSession = () => resetGenericPassword({service});
