/**
 * The app's own persistent files. Paths are relative, because the iOS container moves when the app
 * is updated; `storagePaths.ts` builds them.
 */
export interface FileStorage {
  getUri(path: string): string;
  getAvailableBytes(): number;
  /** Does nothing if `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing if `path` does not exist. */
  deleteDirectory(path: string): Promise<void>;
  /** Empties the caches of streamed videos and of images. Android rejects while a player exists. */
  clearMediaCaches(): Promise<void>;
}

/** Both systems refuse writes before the free space reaches 0. */
const MIN_AVAILABLE_BYTES = 100 * 1024 ** 2;

/** Tells whether a write that failed did so for lack of space. */
export function isStorageFull(availableBytes: number): boolean {
  return availableBytes < MIN_AVAILABLE_BYTES;
}
