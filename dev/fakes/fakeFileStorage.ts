import { StorageFullError } from '@/src/device/errors';
import type { FileStorage } from '@/src/device/fileStorage';

import type { PhoneBackend, StoredFile } from '@/dev/fakes/phoneBackend';

const AVAILABLE_BYTES = 64 * 1024 ** 3;

export function writeStoredFile(backend: PhoneBackend, path: string, storedFile: StoredFile): void {
  if (backend.store.getState().isDiskFull) {
    throw new StorageFullError(`No space to write path=${path}`);
  }
  backend.storedFiles.set(path, storedFile);
}

export function createFakeFileStorage({ store, storedFiles }: PhoneBackend): FileStorage {
  return {
    // For a missing file, a URI that shows no picture and that a browser loads without an error.
    getUri: (path) => storedFiles.get(path)?.uri ?? `data:,${path}`,
    getAvailableBytes: () => (store.getState().isDiskFull ? 0 : AVAILABLE_BYTES),
    async deleteFile(path) {
      storedFiles.delete(path);
    },
    async deleteDirectory(directoryPath) {
      for (const path of [...storedFiles.keys()]) {
        if (path.startsWith(`${directoryPath}/`)) storedFiles.delete(path);
      }
    },
    // The browser owns the preview's caches.
    clearMediaCaches: () => Promise.resolve(),
  };
}
