import type { LocationFix } from '@/src/device/location';
import type { ReactionNotification, WeeklyReminder } from '@/src/device/notifications';
import type { PermissionStatus } from '@/src/device/permission';
import type { PhotoLibraryAccess } from '@/src/device/photoLibrary';
import type { StoreApi } from 'zustand/vanilla';

import type { MediaFile } from '@/dev/photo-library-server/mediaFile';

export type NetworkType = 'wifi' | 'mobile' | 'offline';

export interface FakeAsset {
  id: string;
  file: MediaFile;
  /** The library's date, which can differ from the one in the file. */
  recordedAtMs: number | null;
  /** An asset offloaded to iCloud is listed, but cannot be read while offline. */
  isInCloud: boolean;
}

/** The state of one fake phone outside the app. Serializable, so that the preview can persist it. */
export interface PhoneState {
  assets: FakeAsset[];
  photoAccess: PhotoLibraryAccess;
  /** The assets that limited access covers. */
  limitedAssetIds: string[];
  network: NetworkType;
  isStorageReachable: boolean;
  isDiskFull: boolean;
  locationPermission: PermissionStatus;
  /** Null while the phone has no fix. */
  position: LocationFix | null;
  notificationPermission: PermissionStatus;
  weeklyReminder: WeeklyReminder | null;
  postedNotifications: ReactionNotification[];
  isBackgroundTaskRegistered: boolean;
  systemSettingsOpenCount: number;
}

export type PhoneStore = StoreApi<PhoneState>;

export const INITIAL_PHONE_STATE: PhoneState = {
  assets: [],
  photoAccess: 'undetermined',
  limitedAssetIds: [],
  network: 'wifi',
  isStorageReachable: true,
  isDiskFull: false,
  locationPermission: 'undetermined',
  position: { lat: 51.5007, lng: -0.1246, accuracyM: 15 },
  notificationPermission: 'undetermined',
  weeklyReminder: null,
  postedNotifications: [],
  isBackgroundTaskRegistered: false,
  systemSettingsOpenCount: 0,
};

export function sortAssetsNewestFirst(assets: FakeAsset[]): FakeAsset[] {
  return [...assets].sort(
    (first, second) => (second.recordedAtMs ?? 0) - (first.recordedAtMs ?? 0),
  );
}
