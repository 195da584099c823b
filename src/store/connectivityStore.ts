import { createStore, type StoreApi } from 'zustand';

import type { NetworkMonitor, NetworkStatus } from '@/src/device/network';

export type ConnectivityStore = StoreApi<NetworkStatus>;

/** The store follows `network` for the lifetime of the process. */
export async function createConnectivityStore(network: NetworkMonitor): Promise<ConnectivityStore> {
  const initialStatus = await network.getStatus();
  const store = createStore(() => initialStatus);
  network.subscribe((status) => store.setState(status));
  return store;
}
