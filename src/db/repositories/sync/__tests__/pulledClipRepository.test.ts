import { buildServerClip } from '@/src/api/__tests__/support/apiFactories';
import type { Schemas } from '@/src/api/types';
import { insertTestClip } from '@/src/db/__tests__/support/clipFactory';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import type { Database } from '@/src/db/connection';
import { findClipById } from '@/src/db/repositories/clipRepository';
import { savePulledClips } from '@/src/db/repositories/sync/pulledClipRepository';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function pullClip(overrides: Partial<Schemas['Clip']> = {}) {
  const serverClip = buildServerClip({ id: 'a', ...overrides });
  await database.runTransaction((transaction) => savePulledClips(transaction, [serverClip]));
  return findClipById(database, 'a');
}

it('stores an unknown clip as being on another device', async () => {
  expect(await pullClip()).toMatchObject({
    localAvailability: 'otherDevice',
    existsOnServer: true,
  });
});

it('keeps the local video of a known clip', async () => {
  await insertTestClip(database, { id: 'a', existsOnServer: true, thumbnailPath: 'a.jpg' });

  expect(await pullClip()).toMatchObject({
    localAssetId: 'asset-a',
    localAvailability: 'available',
    thumbnailPath: 'a.jpg',
  });
});

it('stores recordedAt with milliseconds', async () => {
  expect(await pullClip({ recordedAt: '2026-03-15T04:47:00Z' })).toMatchObject({
    recordedAt: '2026-03-15T04:47:00.000Z',
  });
});

it.each([
  ['none', 'none', 'queued'],
  ['none', 'processing', 'uploading'],
  ['none', 'backedUp', 'backedUp'],
  ['none', 'failed', 'failed'],
  ['failed', 'failed', 'queued'],
] as const)(
  'leaves a queued clip, whose cloudState goes from %s to %s, as %s',
  async (storedState, cloudState, backupState) => {
    await insertTestClip(database, {
      id: 'a',
      existsOnServer: true,
      backupState: 'queued',
      cloudState: storedState,
    });

    expect(await pullClip({ cloudState })).toMatchObject({ backupState });
  },
);

it('cancels the upload of a video that the server already has', async () => {
  await insertTestClip(database, { id: 'a', existsOnServer: true, backupState: 'queued' });
  await database.runTransaction(({ run }) => run("INSERT INTO upload_jobs (clip_id) VALUES ('a')"));

  await pullClip({ cloudState: 'backedUp' });

  expect(await database.getAll('SELECT * FROM upload_jobs')).toEqual([]);
});
