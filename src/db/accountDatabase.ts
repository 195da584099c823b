import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createDatabase, type Database } from '@/src/db/connection';
import { initializeDatabase } from '@/src/db/initializeDatabase';

// The background task can run in the app's own JavaScript runtime and must share its connection.
const databasesByUserId = new Map<string, Promise<Database>>();

function getFileName(userId: string): string {
  return `${userId}.db`;
}

async function connect(userId: string): Promise<Database> {
  try {
    const driver = await openDatabaseAsync(getFileName(userId), { useNewConnection: true });
    await initializeDatabase(driver);
    const database = createDatabase(driver);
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
export function openAccountDatabase(userId: string): Promise<Database> {
  const database = databasesByUserId.get(userId) ?? connect(userId);
  databasesByUserId.set(userId, database);
  return database;
}

/** Closes the connection and deletes the user's library from this device. */
export async function deleteAccountDatabase(userId: string): Promise<void> {
  const database = await openAccountDatabase(userId);
  await database.close();
  await deleteDatabaseAsync(getFileName(userId));
}
