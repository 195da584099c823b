import type { Database } from '@/src/db/connection';
import { openRecoverableDatabase } from '@/src/db/recovery';
import { deleteClips } from '@/src/db/repositories/clipRepository';
import { findRecoveryNotice } from '@/src/db/repositories/recoveryRepository';
import { selectIds } from '@/src/db/repositories/sqlHelpers';

import { insertTestClip } from './support/clipFactory';
import { InMemoryDatabaseFiles } from './support/InMemoryDatabaseFiles';

const FILE_NAME = 'user.db';
const PAGE_SIZE = 4096;
let files: InMemoryDatabaseFiles;

beforeEach(() => {
  files = new InMemoryDatabaseFiles();
  jest.useFakeTimers({ now: new Date('2026-03-14T18:00:00Z'), advanceTimers: true });
});

afterEach(() => jest.useRealTimers());

function openDatabase() {
  return openRecoverableDatabase(files, FILE_NAME);
}

function listClipIds(database: Database) {
  return selectIds(database, 'SELECT id FROM clips NOT INDEXED ORDER BY id');
}

/** Leaves a closed database with two clips, of which the snapshot has one. */
async function createLibraryWithSnapshot() {
  const database = await openDatabase();
  await insertTestClip(database, { id: 'saved' });
  await database.saveSnapshot();
  await insertTestClip(database, { id: 'unsaved' });
  await database.close();
}

function corruptHeader(fileName = FILE_NAME) {
  files.contents.get(fileName)?.fill(0xff, 0, 100);
}

/** The second page is the root of the first table, which opening the database does not read. */
function corruptClipsTable() {
  files.contents.get(FILE_NAME)?.fill(0xff, PAGE_SIZE, 2 * PAGE_SIZE);
}

describe('opening', () => {
  it('creates a new library without a notice or stray files', async () => {
    const database = await openDatabase();

    expect(await findRecoveryNotice(database)).toBeNull();
    await database.close();
    expect([...files.contents.keys()]).toEqual(['user.db']);
  });

  it('does not read the snapshot of an intact database', async () => {
    await createLibraryWithSnapshot();
    const openFile = jest.spyOn(files, 'openFile');

    const database = await openDatabase();

    expect(openFile.mock.calls).toEqual([['user.db']]);
    expect(await listClipIds(database)).toEqual(['saved', 'unsaved']);
  });

  it.each([
    ['a corrupt header', () => corruptHeader()],
    ['zero length', () => files.contents.set(FILE_NAME, new Uint8Array())],
  ])('restores the snapshot of a file with %s, and leaves a notice', async (_name, damageFile) => {
    await createLibraryWithSnapshot();
    damageFile();

    const database = await openDatabase();

    expect(await listClipIds(database)).toEqual(['saved']);
    expect(await findRecoveryNotice(database)).toEqual({
      snapshotAt: expect.stringContaining('2026-03-14T18:'),
    });
  });

  it('starts an empty library if the snapshot is corrupt too', async () => {
    await createLibraryWithSnapshot();
    corruptHeader();
    corruptHeader('user.db.1.bak');

    const database = await openDatabase();

    expect(await listClipIds(database)).toEqual([]);
    expect(await findRecoveryNotice(database)).toEqual({ snapshotAt: null });
  });

  it.each(['database is locked', 'database or disk is full', 'disk I/O error'])(
    'keeps the file after "%s"',
    async (message) => {
      await createLibraryWithSnapshot();
      const driver = await files.openFile(FILE_NAME);
      jest.spyOn(driver, 'execAsync').mockRejectedValue(new Error(message));
      jest.spyOn(files, 'openFile').mockResolvedValueOnce(driver);

      await expect(openDatabase()).rejects.toThrow(message);

      expect(await listClipIds(await openDatabase())).toEqual(['saved', 'unsaved']);
    },
  );
});

describe('a query that finds corruption', () => {
  it('restores the snapshot and notifies subscribers', async () => {
    await createLibraryWithSnapshot();
    corruptClipsTable();
    const database = await openDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await expect(listClipIds(database)).rejects.toThrow('malformed');

    expect(listener).toHaveBeenCalledTimes(1);
    expect(await listClipIds(database)).toEqual(['saved']);
  });
});

describe('saveSnapshot', () => {
  async function listSnapshotClipIds(database: Database) {
    await database.close();
    corruptHeader();
    return listClipIds(await openDatabase());
  }

  beforeEach(createLibraryWithSnapshot);

  it('replaces the previous snapshot', async () => {
    const database = await openDatabase();

    await database.saveSnapshot();

    expect([...files.contents.keys()].sort()).toEqual(['user.db', 'user.db.2.bak']);
    expect(await listSnapshotClipIds(database)).toEqual(['saved', 'unsaved']);
  });

  it('keeps the previous snapshot if the library is empty', async () => {
    const database = await openDatabase();
    await database.runTransaction((transaction) => deleteClips(transaction, ['saved', 'unsaved']));

    await database.saveSnapshot();

    expect(await listSnapshotClipIds(database)).toEqual(['saved']);
  });

  it('keeps the previous snapshot if the database is corrupt', async () => {
    corruptClipsTable();
    const database = await openDatabase();

    await expect(database.saveSnapshot()).rejects.toThrow('quick_check');

    expect(await listSnapshotClipIds(database)).toEqual(['saved']);
  });

  it('keeps the previous snapshot if the disk is full', async () => {
    const database = await openDatabase();
    jest.spyOn(files, 'createFile').mockImplementationOnce(() => {
      throw new Error('database or disk is full');
    });

    await expect(database.saveSnapshot()).rejects.toThrow('disk is full');

    expect(await listSnapshotClipIds(database)).toEqual(['saved']);
  });
});
