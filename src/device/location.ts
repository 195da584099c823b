import type { PermissionStatus } from '@/src/device/permission';

export interface LocationFix {
  lat: number;
  lng: number;
  /** Null when unknown. Approximate-location permission yields several kilometers. */
  accuracyM: number | null;
}

export interface LocationProvider {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Reports fixes until the returned function is called. The first fix can take many seconds.
   * `onError` fires when permission is absent or location services are off.
   */
  watchPosition(onFix: (fix: LocationFix) => void, onError: (error: Error) => void): () => void;
}
