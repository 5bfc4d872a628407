import {useSyncExternalStore} from 'react';

const TOKEN_KEY = 'running-q-token';

// In sessionStorage, so that a closed tab leaves no way in on a shared computer.
let signIn = {token: sessionStorage.getItem(TOKEN_KEY), expired: false};
const listeners = new Set<() => void>();

const subscribe = (listener: () => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const currentToken = () => signIn.token;

export const setToken = (token: string | null, {expired = false} = {}) => {
  if (token) {
    sessionStorage.setItem(TOKEN_KEY, token);
  } else {
    sessionStorage.removeItem(TOKEN_KEY);
  }
  signIn = {token, expired};
  listeners.forEach(listener => listener());
};

export const useSignIn = () => useSyncExternalStore(subscribe, () => signIn);
