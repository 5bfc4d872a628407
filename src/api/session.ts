import {
  deleteSavedSession,
  readSavedSession,
  saveSession,
  type Session,
} from '../device/keychain';
import {storage} from '../device/storage';

export type {Session};

// Held outside React, because background tasks run with no screen. Undefined until the keychain has been read.
let current: Session | null | undefined;
const endListeners = new Set<() => unknown>();

const ACCOUNTS = 'account/';
const keyOf = (session: Session, name: string) =>
  `${ACCOUNTS}${session.userId}/${name}`;

export const currentSession = () => current ?? null;

/** Rejects if the keychain cannot be read, which is not the same as being signed out. */
export const restoreSession = async () => {
  const saved = current === undefined ? await readSavedSession() : null;
  current = current === undefined ? saved : current;
  return current;
};

export const discardUnreadableSession = async () => {
  current = null;
  await deleteSavedSession();
};

const forgetAccounts = (spared?: string) =>
  storage.removeWhere(key => key.startsWith(ACCOUNTS) && key !== spared);

export const beginSession = async (session: Session) => {
  await forgetAccounts(keyOf(session, 'drafts'));
  await saveSession(session);
  current = session;
};

/** For a sign-in that the server has ended. The runner did not ask for that, so their drafts wait for them. */
export const loseSession = async (session: Session) => {
  if (session === current) {
    current = null;
    await Promise.all([
      ...[...endListeners].map(listener => listener()),
      deleteSavedSession(),
      forgetAccounts(keyOf(session, 'drafts')),
    ]);
  }
};

/** Leaves nothing of the account on the phone. */
export const endSession = (session: Session) =>
  Promise.all([loseSession(session), forgetAccounts()]);

export const onSessionEnd = (listener: () => unknown) => {
  endListeners.add(listener);
  return () => {
    endListeners.delete(listener);
  };
};

/** One account's corner of the phone's storage. A write that comes after its sign-out is dropped. */
export const accountStorage = (session: Session) => ({
  getItem: (name: string) => storage.getItem(keyOf(session, name)),
  setItem: async (name: string, text: string) =>
    session === current
      ? storage.setItem(keyOf(session, name), text)
      : undefined,
  removeItem: (name: string) =>
    storage.removeWhere(key => key === keyOf(session, name)),
});

export const accountValue = <Value>(name: string) => ({
  read: async (session: Session) =>
    JSON.parse(
      (await accountStorage(session).getItem(name)) ?? 'null',
    ) as Value | null,
  write: (session: Session, value: Value | null) =>
    accountStorage(session).setItem(name, JSON.stringify(value)),
});
