import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from '@/src/db/databaseFiles';
import { openRecoverableDatabase, type RecoverableDatabase } from '@/src/db/recovery';
import { deleteSnapshots } from '@/src/db/snapshot';

const files: DatabaseFiles = {
  getPath: (fileName) => `${defaultDatabaseDirectory}/${fileName}`,
  openFile: (fileName) => openDatabaseAsync(fileName, { useNewConnection: true }),
  async deleteFile(fileName) {
    // deleteDatabaseAsync rejects a missing file, and expo-sqlite has no existence check.
    await (await files.openFile(fileName)).closeAsync();
    await deleteDatabaseAsync(fileName);
  },
};

// The background task can run in the app's own JavaScript runtime and must share its connection.
const databasesByUserId = new Map<string, Promise<RecoverableDatabase>>();

function getFileName(userId: string): string {
  return `${userId}.db`;
}

async function createConnection(userId: string): Promise<RecoverableDatabase> {
  try {
    const database = await openRecoverableDatabase(files, getFileName(userId));
    return {
      ...database,
      close() {
        databasesByUserId.delete(userId);
        return database.close();
      },
    };
  } catch (error) {
    databasesByUserId.delete(userId);
    throw error;
  }
}

/** Returns the one connection to the user's library. It can stay open until the process ends. */
export function openAccountDatabase(userId: string): Promise<RecoverableDatabase> {
  const database = databasesByUserId.get(userId) ?? createConnection(userId);
  databasesByUserId.set(userId, database);
  return database;
}

/** Closes the connection and deletes the user's library, with its snapshot, from this device. */
export async function deleteAccountDatabase(userId: string): Promise<void> {
  const database = await databasesByUserId.get(userId);
  await database?.close();
  await deleteSnapshots(files, getFileName(userId));
  await files.deleteFile(getFileName(userId));
}
