import NetInfo from '@react-native-community/netinfo';
import {watchInFront} from './appState';
import {serverUrl} from './settings';

// Left alone, NetInfo would probe a Google host.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  useNativeReachability: false,
});

// A probe that the background cut short would leave the app offline until the next.
watchInFront(inFront => inFront && NetInfo.refresh());

/** While a probe is under way the state is unknown, and the last known one stands. */
export const watchOnline = (listener: (isOnline: boolean) => void) =>
  NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
    const isOnline = isConnected && isInternetReachable;
    if (typeof isOnline === 'boolean') {
      listener(isOnline);
    }
  });

/** Fires on a move to another network, which silently kills sockets, and when the server is back in reach. */
export const watchNewNetwork = (listener: () => void) => {
  let previous: string | undefined;
  return NetInfo.addEventListener(
    ({type, isConnected, isInternetReachable}) => {
      if (isConnected && typeof isInternetReachable !== 'boolean') {
        return;
      }
      const network = isConnected && isInternetReachable ? type : 'none';
      if (previous && network !== previous && network !== 'none') {
        listener();
      }
      previous = network;
    },
  );
};
