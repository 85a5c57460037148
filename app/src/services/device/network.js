import { addNetworkStateListener } from 'expo-network';

export const network = {
  /** Calls `onReconnect` once each time the internet becomes reachable. Android repeats the event for every capability change. */
  subscribeToReconnect(onReconnect) {
    let wasReachable = false;
    const subscription = addNetworkStateListener(({ isInternetReachable }) => {
      if (isInternetReachable && !wasReachable) onReconnect();
      wasReachable = isInternetReachable;
    });
    return () => subscription.remove();
  },
};
