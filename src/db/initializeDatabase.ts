import { runAtomically, type SqliteDriver } from '@/src/db/connection';
import { INITIAL_SCHEMA } from '@/src/db/migrations/001_initialSchema';

/** Append only: `PRAGMA user_version` counts the entries that a database has applied. */
const MIGRATIONS = [INITIAL_SCHEMA];

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
  -- In KiB. Joins by random clip id overflow the default of 2,000 in a large library.
  PRAGMA cache_size = -16000;
`;

export function configureConnection(driver: SqliteDriver): Promise<void> {
  return driver.execAsync(CONNECTION_PRAGMAS);
}

export async function getSchemaVersion(driver: SqliteDriver): Promise<number> {
  const [row] = await driver.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  return row?.user_version ?? 0;
}

/** Applies each pending migration in its own transaction. */
export async function applyMigrations(
  driver: SqliteDriver,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const schemaVersion = await getSchemaVersion(driver);
  for (const [index, sql] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await runAtomically(driver, async () => {
      await driver.execAsync(sql);
      await driver.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

export async function initializeDatabase(driver: SqliteDriver): Promise<void> {
  await configureConnection(driver);
  await applyMigrations(driver);
}
