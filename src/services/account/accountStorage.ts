import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/src/store/persistedStore';

export interface AccountStorage extends KeyValueStorage {
  /** Removes every item and ignores later writes, such as a throttled save of the feed cache. */
  eraseItems(): Promise<void>;
}

/** Key-value storage that no other user of the device shares. */
export function createAccountStorage(userId: string): AccountStorage {
  const keyPrefix = `${userId}.`;
  let isErased = false;
  return {
    getItem: (key) => AsyncStorage.getItem(keyPrefix + key),
    removeItem: (key) => AsyncStorage.removeItem(keyPrefix + key),
    async setItem(key, value) {
      if (!isErased) await AsyncStorage.setItem(keyPrefix + key, value);
    },
    async eraseItems() {
      isErased = true;
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
    },
  };
}
