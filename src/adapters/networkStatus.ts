import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkStatus } from '@/ports/device';

/**
 * An unknown state counts as online, so that a request is attempted. `isInternetReachable` is not required:
 * Android reports false on any network that blocks Google's connectivity check.
 */
function isStateOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false || isInternetReachable === true;
}

export const networkStatus: NetworkStatus = {
  isOnline: async () => isStateOnline(await getNetworkStateAsync()),
  addChangeListener(listener) {
    const subscription = addNetworkStateListener((state) => listener(isStateOnline(state)));
    return () => subscription.remove();
  },
};
