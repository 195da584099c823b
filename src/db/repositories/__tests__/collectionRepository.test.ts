import { insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { readOutbox } from '@/src/db/__tests__/support/outbox';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import type { Database } from '@/src/db/connection';
import { deleteClips, findClipsByIds } from '@/src/db/repositories/clipRepository';
import {
  createCollection,
  deleteCollection,
  findCollectionById,
  listCollections,
  updateCollection,
} from '@/src/db/repositories/collectionRepository';
import { setExistsOnServer } from '@/src/db/repositories/outboxRepository';
import type { CollectionChanges } from '@/src/types/library';

const ID = 'collection';
let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  await insertTestClips(database, [{ id: 'a' }, { id: 'b', existsOnServer: true }, { id: 'c' }]);
  await database.runTransaction((transaction) =>
    createCollection(transaction, { id: ID, name: 'PRs', kind: 'highlight', clipIds: ['b', 'a'] }),
  );
});

function editCollection(changes: CollectionChanges) {
  return database.runTransaction((transaction) => updateCollection(transaction, ID, changes));
}

it.each<[string, CollectionChanges, object]>([
  ['renames a collection', { name: 'Meet' }, { name: 'Meet', clipIds: ['b', 'a'] }],
  ['appends only new members', { addClipIds: ['c', 'b', 'unknown'] }, { clipIds: ['b', 'a', 'c'] }],
  ['removes a member', { removeClipIds: ['b'] }, { clipIds: ['a'] }],
  ['reorders without adding or removing', { clipOrder: ['c', 'a'] }, { clipIds: ['a', 'b'] }],
])('%s', async (_behavior, changes, expected) => {
  await editCollection(changes);

  expect(await findCollectionById(database, ID)).toMatchObject(expected);
});

it('drops a deleted clip from its collections', async () => {
  await database.runTransaction((transaction) => deleteClips(transaction, ['a']));

  expect(await findCollectionById(database, ID)).toMatchObject({ clipIds: ['b'] });
});

it('keeps the clips of a deleted collection', async () => {
  await database.runTransaction((transaction) => deleteCollection(transaction, ID));

  expect(await listCollections(database)).toEqual([]);
  expect(await findClipsByIds(database, ['a', 'b'])).toHaveLength(2);
});

it('keeps the ids of local-only clips out of the outbox', async () => {
  await database.runTransaction((transaction) =>
    setExistsOnServer(transaction, 'collection', [ID], true),
  );

  await editCollection({ addClipIds: ['c'], removeClipIds: ['a', 'b'] });

  expect(await readOutbox(database)).toEqual([
    ['update collection collection', { removeClipIds: ['b'] }],
  ]);
});
