import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor, NetworkStatus } from '@/src/device/network';

function toNetworkStatus(state: NetInfoState): NetworkStatus {
  // Null means "not determined yet", which is not offline.
  const isOnline = state.isConnected !== false && state.isInternetReachable !== false;
  const isUnmetered =
    (state.type === 'wifi' || state.type === 'ethernet') && !state.details.isConnectionExpensive;
  return { isOnline, isUnmetered: isOnline && isUnmetered };
}

/** Call it before anything else subscribes to NetInfo, because `configure` drops all listeners. */
export function createPhoneNetwork(serverUrl: string): NetworkMonitor {
  // By default, iOS probes a Google server.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityMethod: 'GET' });
  return {
    // `fetch` returns the last event that JavaScript received, which is stale after a suspension.
    getStatus: async () => toNetworkStatus(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(toNetworkStatus(state))),
  };
}
