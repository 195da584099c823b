export interface NetworkStatus {
  isOnline: boolean;
  /** True on Wi-Fi or Ethernet that the system does not mark as metered. */
  isUnmetered: boolean;
}

export interface NetworkMonitor {
  getStatus(): Promise<NetworkStatus>;
  subscribe(listener: (status: NetworkStatus) => void): () => void;
}
