import { Mutex } from 'async-mutex';

import type { SecureStorage } from '@/src/device/secureStorage';

const STORAGE_KEY = 'tokens';

export interface StoredTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  readTokens(): Promise<StoredTokens | null>;
  /** Atomically replaces the tokens with the result of `update`, and returns the previous ones. */
  updateTokens(
    update: (current: StoredTokens | null) => StoredTokens | null,
  ): Promise<StoredTokens | null>;
}

/** Caches the tokens in memory, since every request needs them and the keychain is slow. */
export function createTokenStorage(secureStorage: SecureStorage): TokenStorage {
  const mutex = new Mutex();
  let cachedTokens: StoredTokens | null | undefined;

  async function loadTokens(): Promise<StoredTokens | null> {
    if (cachedTokens === undefined) {
      const json = await secureStorage.getItem(STORAGE_KEY);
      cachedTokens = json === null ? null : (JSON.parse(json) as StoredTokens);
    }
    return cachedTokens;
  }

  return {
    readTokens: () => mutex.runExclusive(loadTokens),
    updateTokens: (update) =>
      mutex.runExclusive(async () => {
        const previousTokens = await loadTokens();
        const tokens = update(previousTokens);
        if (tokens) await secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
        else await secureStorage.deleteItem(STORAGE_KEY);
        cachedTokens = tokens;
        return previousTokens;
      }),
  };
}
