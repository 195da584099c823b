import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import {
  createDatabase,
  type Database,
  type SqliteDriver,
  type SqlValue,
} from '@/src/db/connection';
import { initializeDatabase } from '@/src/db/initializeDatabase';

const wasmFile = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
const sqlJsModule = initSqlJs({ wasmBinary: new Uint8Array(wasmFile).buffer });

export interface TestDriver extends SqliteDriver {
  exportBytes(): Uint8Array;
}

/** Opens a copy of `bytes`, or an empty database, on real SQLite compiled to WebAssembly. */
export async function createTestDriver(bytes?: Uint8Array): Promise<TestDriver> {
  const sqlite = new (await sqlJsModule).Database(bytes?.slice());
  return {
    exportBytes: () => sqlite.export(),
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = sqlite.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    async runAsync(sql, parameters) {
      return { changes: sqlite.run(sql, parameters).getRowsModified() };
    },
    async isInTransactionAsync() {
      // sql.js does not export sqlite3_get_autocommit, but BEGIN fails inside a transaction.
      try {
        sqlite.exec('BEGIN; COMMIT');
        return false;
      } catch {
        return true;
      }
    },
    async closeAsync() {
      sqlite.close();
    },
  };
}

/** Returns a migrated library that holds only the built-in tags. */
export async function createTestDatabase(): Promise<Database> {
  const driver = await createTestDriver();
  await initializeDatabase(driver);
  return createDatabase(driver);
}
