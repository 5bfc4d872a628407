import {AppState} from 'react-native';

export const isInFront = () => AppState.currentState === 'active';

export const watchInFront = (listener: (inFront: boolean) => void) => {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'active'),
  );
  return () => subscription.remove();
};
