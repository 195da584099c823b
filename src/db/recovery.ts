import { Mutex } from 'async-mutex';

import { createDatabase, type Database, type SqliteDriver } from '@/src/db/connection';
import { indicatesCorruptFile } from '@/src/db/corruption';
import type { DatabaseFiles } from '@/src/db/databaseFiles';
import {
  applyMigrations,
  configureConnection,
  getSchemaVersion,
  initializeDatabase,
} from '@/src/db/initializeDatabase';
import { setRecoveryNoticePending } from '@/src/db/repositories/recoveryRepository';
import { findSnapshot, restoreSnapshot, saveSnapshot } from '@/src/db/snapshot';

export interface RecoverableDatabase extends Database {
  /** Reads the whole database, and blocks other queries meanwhile. */
  saveSnapshot(): Promise<void>;
}

/** Replaces the closed file with its snapshot, or with an empty library if there is none. */
async function recoverFile(files: DatabaseFiles, fileName: string): Promise<SqliteDriver> {
  await restoreSnapshot(files, fileName);
  const driver = await files.openFile(fileName);
  await initializeDatabase(driver);
  await createDatabase(driver).runTransaction((transaction) =>
    setRecoveryNoticePending(transaction, true),
  );
  return driver;
}

async function openDriver(files: DatabaseFiles, fileName: string): Promise<SqliteDriver> {
  const driver = await files.openFile(fileName);
  try {
    await configureConnection(driver);
    // A truncated file, or one whose restoration was interrupted, looks like a new database.
    const isNew = (await getSchemaVersion(driver)) === 0;
    if (!isNew || !(await findSnapshot(files, fileName))) {
      await applyMigrations(driver);
      return driver;
    }
    await driver.closeAsync();
  } catch (error) {
    await driver.closeAsync();
    if (!indicatesCorruptFile(error)) throw error;
  }
  return recoverFile(files, fileName);
}

/**
 * Opens a database that restores its snapshot whenever a query finds corruption. Opening an intact
 * file reads only its header and schema, so launch time does not depend on the library's size.
 */
export async function openRecoverableDatabase(
  files: DatabaseFiles,
  fileName: string,
): Promise<RecoverableDatabase> {
  const snapshotMutex = new Mutex();
  const database = createDatabase(await openDriver(files, fileName), async (driver, error) => {
    if (!indicatesCorruptFile(error)) return null;
    await driver.closeAsync();
    return recoverFile(files, fileName);
  });
  return {
    ...database,
    saveSnapshot: () => snapshotMutex.runExclusive(() => saveSnapshot(files, fileName, database)),
    close: () => snapshotMutex.runExclusive(() => database.close()),
  };
}
