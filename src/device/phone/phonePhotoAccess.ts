import * as MediaLibrary from 'expo-media-library';
import { AppState } from 'react-native';

import { toPermissionStatus } from '@/src/device/phone/phonePermission';
import {
  canReadAssets,
  type PhotoLibrary,
  type PhotoLibraryAccess,
} from '@/src/device/photoLibrary';

type PhotoAccess = Pick<
  PhotoLibrary,
  'getAccess' | 'requestAccess' | 'changeLimitedSelection' | 'subscribe'
>;

function toAccess(response: MediaLibrary.PermissionResponse): PhotoLibraryAccess {
  const status = toPermissionStatus(response);
  if (status !== 'granted') return status;
  // Limited access is also reported as granted.
  return response.accessPrivileges === 'limited' ? 'limited' : 'full';
}

/** Every call names `video`, because Android rejects a media type that the app does not declare. */
export function createPhonePhotoAccess(): PhotoAccess {
  const listeners = new Set<() => void>();
  let assetSubscription: MediaLibrary.EventSubscription | undefined;

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  /** Observing assets without access would make iOS show its permission prompt. */
  function observeAssetsIfAllowed(access: PhotoLibraryAccess): void {
    if (canReadAssets(access)) assetSubscription ??= MediaLibrary.addListener(notifyListeners);
  }

  // Access changes in Settings, and assets can change while the app is suspended.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') notifyListeners();
  });

  return {
    async getAccess() {
      const access = toAccess(await MediaLibrary.getPermissionsAsync(false, ['video']));
      observeAssetsIfAllowed(access);
      return access;
    },
    async requestAccess() {
      const access = toAccess(await MediaLibrary.requestPermissionsAsync(false, ['video']));
      observeAssetsIfAllowed(access);
      notifyListeners();
      return access;
    },
    async changeLimitedSelection() {
      await MediaLibrary.presentPermissionsPicker(['video']);
      notifyListeners();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
