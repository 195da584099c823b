import { insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import { updateCollection } from '@/src/db/repositories/collectionRepository';
import {
  findCollectionDetail,
  listCollectionSummaries,
} from '@/src/db/repositories/collectionSummaryRepository';
import {
  addClipsToCollection,
  createOrderedCollection,
} from '@/src/services/library/collectionEditing';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await insertTestClips(database, [
    { id: 'march', sessionDate: '2026-03-01', durationSec: 10 },
    { id: 'april', sessionDate: '2026-04-01', durationSec: 10 },
    { id: 'may', sessionDate: '2026-05-01', durationSec: 30, trimStartSec: 20, trimEndSec: 25 },
  ]);
});

function readCollection() {
  return findCollectionDetail(database, 'collection');
}

function createCollection(kind, clipIds) {
  return database.runTransaction((transaction) =>
    createOrderedCollection(transaction, { id: 'collection', name: 'Squats', kind, clipIds }),
  );
}

async function addClips(clipIds) {
  const collection = await readCollection();
  await database.runTransaction((transaction) =>
    addClipsToCollection(transaction, collection, clipIds),
  );
}

test.each([
  ['highlight', ['may', 'march']],
  ['transformation', ['march', 'may']],
])('a new %s has the order %j', async (kind, expectedOrder) => {
  await createCollection(kind, ['may', 'march']);
  expect((await readCollection()).clipIds).toEqual(expectedOrder);
});

test('a clip added to a transformation is inserted by date', async () => {
  await createCollection('transformation', ['march', 'may']);
  await addClips(['april']);
  expect((await readCollection()).clipIds).toEqual(['march', 'april', 'may']);
});

test('a clip added to a reordered transformation is appended', async () => {
  await createCollection('transformation', ['march', 'may']);
  await database.runTransaction((transaction) =>
    updateCollection(transaction, 'collection', { clipOrder: ['may', 'march'] }),
  );
  await addClips(['april']);
  expect((await readCollection()).clipIds).toEqual(['may', 'march', 'april']);
});

test("a transformation's cover has its first and last clips", async () => {
  await createCollection('transformation', ['march', 'april', 'may']);
  const [{ coverClips }] = await listCollectionSummaries(database);
  expect(coverClips.map((clip) => clip.id)).toEqual(['march', 'may']);
});

test("a collection's duration follows the trims", async () => {
  await createCollection('highlight', ['march', 'may']);
  expect((await readCollection()).durationSec).toBe(15);
});
