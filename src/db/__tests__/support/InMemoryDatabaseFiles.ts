import type { SqliteDriver, SqlValue } from '@/src/db/connection';
import type { DatabaseFiles } from '@/src/db/databaseFiles';

import { createTestDriver } from './testDatabase';

/** Holds real SQLite files as bytes. sql.js cannot open a file by name, so VACUUM INTO is an export. */
export class InMemoryDatabaseFiles implements DatabaseFiles {
  readonly contents = new Map<string, Uint8Array>();

  getPath(fileName: string) {
    return fileName;
  }

  async openFile(fileName: string): Promise<SqliteDriver> {
    if (!this.contents.has(fileName)) this.contents.set(fileName, new Uint8Array());
    const driver = await createTestDriver(this.contents.get(fileName));
    return {
      ...driver,
      getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) => {
        if (sql !== 'VACUUM INTO ?') return driver.getAllAsync<Row>(sql, parameters);
        this.createFile(String(parameters[0]), driver.exportBytes());
        return [];
      },
      execAsync: async (sql) => {
        await driver.execAsync(sql);
        if (sql === 'COMMIT') this.contents.set(fileName, driver.exportBytes());
      },
    };
  }

  createFile(fileName: string, bytes: Uint8Array) {
    if (this.contents.has(fileName)) throw new Error('output file already exists');
    this.contents.set(fileName, bytes);
  }

  async deleteFile(fileName: string) {
    this.contents.delete(fileName);
  }
}
