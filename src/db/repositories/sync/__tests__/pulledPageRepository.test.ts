import { buildServerClip, buildSyncPage } from '@/src/api/__tests__/support/apiFactories';
import type { Schemas } from '@/src/api/types';
import { insertTestClip, insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { readOutbox } from '@/src/db/__tests__/support/outbox';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import type { Database } from '@/src/db/connection';
import { createCollection, findCollectionById } from '@/src/db/repositories/collectionRepository';
import { savePulledRows } from '@/src/db/repositories/sync/pulledPageRepository';
import { createTag } from '@/src/db/repositories/tagRepository';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function pullRows(rows: Partial<Schemas['SyncPage']>) {
  return database.runTransaction((transaction) => savePulledRows(transaction, buildSyncPage(rows)));
}

describe('when another device recreates a local-only row', () => {
  test('a local-only tag of the clip is sent', async () => {
    await database.runTransaction((transaction) =>
      createTag(transaction, { id: 'custom', name: 'Beltless' }),
    );
    await insertTestClip(database, { id: 'a', tagIds: ['custom'] });

    await pullRows({ clips: [buildServerClip({ id: 'a' })] });

    expect(await readOutbox(database)).toEqual([
      ['create tag custom', { name: 'Beltless' }],
      ['update clip a', { addTagIds: ['custom'] }],
    ]);
  });

  test('the collection keeps a member that only this device added', async () => {
    const collection = { id: 'meet', name: 'Meet', kind: 'highlight' } as const;
    await insertTestClips(database, [
      { id: 'a', existsOnServer: true },
      { id: 'b', existsOnServer: true },
    ]);
    await database.runTransaction((transaction) =>
      createCollection(transaction, { ...collection, clipIds: ['a', 'b'] }),
    );
    const updatedAt = '2026-03-14T18:00:00Z';

    await pullRows({ collections: [{ ...collection, clipIds: ['a'], shared: false, updatedAt }] });

    expect(await findCollectionById(database, 'meet')).toMatchObject({ clipIds: ['a', 'b'] });
  });
});
