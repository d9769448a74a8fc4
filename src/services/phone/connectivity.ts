import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../types';

export const phoneConnectivity: Connectivity = {
  subscribe(listener) {
    let needsInitialState = true;

    // isInternetReachable is ignored: it is false on a network that blocks Android's probe.
    function reportState({ isConnected }: NetworkState): void {
      needsInitialState = false;
      listener(isConnected !== false);
    }

    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync()
      // An unknown state counts as online, so that a request is attempted.
      .catch((): NetworkState => ({}))
      .then((state) => needsInitialState && reportState(state));

    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
