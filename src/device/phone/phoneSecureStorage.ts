import * as SecureStore from 'expo-secure-store';

import { getStoredFile, prepareStoredFile } from '@/src/device/phone/phoneFiles';
import type { SecureStorage } from '@/src/device/secureStorage';

/** The background task reads tokens while the phone is locked, which the default forbids. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain survives uninstalling; this file does not, so it marks the current entries. */
function getMarkerPath(key: string): string {
  return `secure-storage-markers/${key}`;
}

export const phoneSecureStorage: SecureStorage = {
  async getItem(key) {
    if (getStoredFile(getMarkerPath(key)).exists) return SecureStore.getItemAsync(key, OPTIONS);
    await SecureStore.deleteItemAsync(key, OPTIONS);
    return null;
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    const marker = prepareStoredFile(getMarkerPath(key));
    if (!marker.exists) marker.create();
  },
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
