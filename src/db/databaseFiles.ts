import type { SqliteDriver } from '@/src/db/connection';

/** The directory that holds the database files. */
export interface DatabaseFiles {
  getPath(fileName: string): string;
  /** Creates an empty file if `fileName` does not exist. */
  openFile(fileName: string): Promise<SqliteDriver>;
  /** Does nothing if `fileName` does not exist. */
  deleteFile(fileName: string): Promise<void>;
}
