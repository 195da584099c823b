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
}
