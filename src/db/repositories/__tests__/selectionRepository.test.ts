import { insertTestClip, insertTestClips } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import type { Database } from '@/src/db/connection';
import {
  countOnlyCopyClips,
  listCommonTagIds,
  summarizeClips,
} from '@/src/db/repositories/selectionRepository';
import { BUILT_IN_TAGS } from '@/src/utils/builtInTags';

const { squat, row } = BUILT_IN_TAGS;

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test.each([
  ['an app-owned copy', 1, { localAssetId: null, localFilePath: 'videos/clip.mp4' }],
  ['a clip from another device', 1, { localAvailability: 'otherDevice' }],
  [
    'a backup whose source was deleted',
    1,
    { localAvailability: 'missing', cloudState: 'backedUp' },
  ],
  [
    'a backup whose source is hidden',
    1,
    { localAvailability: 'accessRequired', cloudState: 'backedUp' },
  ],
  ['a backup whose source is in the photo library', 0, { cloudState: 'backedUp' }],
  ['a missing clip without a backup', 0, { localAvailability: 'missing' }],
] as const)('%s has an onlyCopyCount of %d', async (_description, expectedCount, fields) => {
  const clip = await insertTestClip(database, fields);
  expect((await summarizeClips(database, [clip.id])).onlyCopyCount).toBe(expectedCount);
});

test('the summary counts only the given clips', async () => {
  await insertTestClips(database, [
    { id: 'favorite', isFavorite: true },
    { id: 'shared', shared: true, existsOnServer: true },
    { id: 'unselected', isFavorite: true },
  ]);
  expect(await summarizeClips(database, ['favorite', 'shared'])).toEqual({
    clipCount: 2,
    favoriteCount: 1,
    sharedCount: 1,
    syncedCount: 1,
    onlyCopyCount: 0,
  });
});

test('countOnlyCopyClips covers the whole library', async () => {
  await insertTestClips(database, [
    { localFilePath: 'videos/clip.mp4' },
    { localAvailability: 'otherDevice' },
    {},
  ]);
  expect(await countOnlyCopyClips(database)).toBe(2);
});

test('a common tag is on every given clip', async () => {
  await insertTestClips(database, [
    { id: 'first', tagIds: [squat.id, row.id] },
    { id: 'second', tagIds: [squat.id] },
  ]);
  expect(await listCommonTagIds(database, ['first', 'second'])).toEqual([squat.id]);
});
