import type { NetworkMonitor, NetworkStatus } from '@/src/device/network';

import type { NetworkType, PhoneStore } from '@/dev/fakes/phoneState';

function toNetworkStatus(network: NetworkType): NetworkStatus {
  return { isOnline: network !== 'offline', isUnmetered: network === 'wifi' };
}

export function createFakeNetwork(store: PhoneStore): NetworkMonitor {
  return {
    getStatus: async () => toNetworkStatus(store.getState().network),
    subscribe: (listener) =>
      store.subscribe((state, previous) => {
        if (state.network !== previous.network) listener(toNetworkStatus(state.network));
      }),
  };
}
