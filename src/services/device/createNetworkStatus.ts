import type * as NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../types';

type NetworkLibrary = Pick<typeof NetInfo, 'addEventListener' | 'configure'>;

export function createNetworkStatus(
  library: NetworkLibrary,
  apiUrl: string,
): NetworkStatus {
  // The default probe goes to Google. Another `configure` call would restore
  // that default and drop the listeners, so this is the only one.
  library.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async response => response.status === 204,
    // Android's own flag reports a network without internet access as offline,
    // even when the server is on that network.
    useNativeReachability: false,
  });

  return {
    subscribe: listener =>
      library.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
