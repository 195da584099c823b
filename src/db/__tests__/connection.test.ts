import type { Database, Transaction } from '@/src/db/connection';
import { applyMigrations, getSchemaVersion } from '@/src/db/initializeDatabase';
import { selectIds } from '@/src/db/repositories/sqlHelpers';
import { createTag } from '@/src/db/repositories/tagRepository';

import { insertTestClips } from './support/clipFactory';
import { createTestDatabase, createTestDriver } from './support/testDatabase';

describe('runTransaction', () => {
  let database: Database;

  beforeEach(async () => {
    database = await createTestDatabase();
  });

  const insertTag = (id: string) => (transaction: Transaction) =>
    createTag(transaction, { id, name: id });
  const listCustomTagIds = () => selectIds(database, 'SELECT id FROM tags WHERE built_in = 0');

  it('commits overlapping transactions one after the other', async () => {
    await Promise.all(['a', 'b'].map((id) => database.runTransaction(insertTag(id))));

    expect(await listCustomTagIds()).toEqual(['a', 'b']);
  });

  it('hides the writes of a failed transaction from a concurrent read', async () => {
    let concurrentRead;
    const failedTransaction = database.runTransaction(async (transaction) => {
      await insertTag('a')(transaction);
      concurrentRead = listCustomTagIds();
      await insertTag('b')(transaction);
      throw new Error('Cancelled');
    });

    await expect(failedTransaction).rejects.toThrow('Cancelled');
    expect(await concurrentRead).toEqual([]);
  });

  it('reports a full disk and stores no part of the transaction', async () => {
    await database.getAll('PRAGMA max_page_count = 120');

    await expect(insertTestClips(database, Array(2000).fill({}))).rejects.toThrow('disk is full');

    expect(await selectIds(database, 'SELECT id FROM clips')).toEqual([]);
  });

  it.each([
    [1, {}],
    [0, { isSilent: true }],
  ])('notifies a subscriber %d times with options %j', async (callCount, options) => {
    const listener = jest.fn();
    database.subscribe(listener);

    await database.runTransaction(insertTag('a'), options);

    expect(listener).toHaveBeenCalledTimes(callCount);
  });
});

describe('applyMigrations', () => {
  const FIRST_MIGRATION = 'CREATE TABLE first (id)';
  const SELECT_TABLES = 'SELECT name FROM sqlite_schema';

  it('applies only pending migrations', async () => {
    const driver = await createTestDriver();
    await applyMigrations(driver, [FIRST_MIGRATION]);

    await applyMigrations(driver, [FIRST_MIGRATION, 'CREATE TABLE second (id)']);

    expect(await driver.getAllAsync(SELECT_TABLES, [])).toEqual([
      { name: 'first' },
      { name: 'second' },
    ]);
  });

  it('rolls back a failed migration together with its version', async () => {
    const driver = await createTestDriver();
    const migrations = [FIRST_MIGRATION, 'CREATE TABLE second (id); DROP TABLE unknown'];

    await expect(applyMigrations(driver, migrations)).rejects.toThrow('no such table');

    expect(await driver.getAllAsync(SELECT_TABLES, [])).toEqual([{ name: 'first' }]);
    expect(await getSchemaVersion(driver)).toBe(1);
  });
});
