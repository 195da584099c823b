import { markJobStarted } from '@/src/db/repositories/uploadJobRepository';
import { reconcileUploadJobs } from '@/src/db/repositories/uploadQueueRepository';

import { advanceSeconds, createBackupFixture } from './support/backupFixture';
import { createErrorReply } from './support/FakeBackupServer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a failed upload is retried after 1, 5 and 30 minutes, then fails with its reason', async () => {
  const { services, store, addClip, getClip } = await createBackupFixture();
  store.getBehavior.mockReturnValue('refuse');
  const clipId = await addClip();
  const startMs = Date.now();

  services.uploadQueue.start();
  await advanceSeconds(2 * 3600);

  const minutes = store.uploads.map(({ startedAtMs }) =>
    Math.floor((startedAtMs - startMs) / 60_000),
  );
  expect(minutes).toEqual([0, 1, 6, 36]);
  expect(await getClip(clipId)).toMatchObject({
    backupState: 'failed',
    backupFailureCode: 'storage_unreachable',
  });
});

test('a manual retry backs up a failed clip', async () => {
  const { services, addClip, getClip } = await createBackupFixture();
  const clipId = await addClip({ backupState: 'failed', backupFailureCode: 'upload_failed' });
  services.uploadQueue.start();

  await services.uploadQueue.retryClips([clipId]);
  await advanceSeconds(1);

  expect(await getClip(clipId)).toMatchObject({ backupState: 'backedUp', backupFailureCode: null });
});

test('an upload that is never answered times out and retries, and the others finish first', async () => {
  const { services, store, addClip, getClip } = await createBackupFixture();
  store.getBehavior.mockReturnValueOnce('hang');
  const olderId = await addClip({ sessionDate: '2026-03-01' });
  const stalledId = await addClip({ sessionDate: '2026-03-02' });
  services.uploadQueue.start();

  await advanceSeconds(61);
  expect((await getClip(olderId))?.backupState).toBe('backedUp');
  expect((await getClip(stalledId))?.backupState).toBe('queued');

  await advanceSeconds(61);
  expect((await getClip(stalledId))?.backupState).toBe('backedUp');
});

test('a slow upload that makes progress does not time out', async () => {
  const { services, store, addClip } = await createBackupFixture();
  store.getBehavior.mockReturnValue('hang');
  const clipId = await addClip();
  services.uploadQueue.start();

  for (const transferredBytes of [100, 200, 300]) {
    await advanceSeconds(50);
    store.uploads[0]?.onProgress({ transferredBytes, totalBytes: 1000 });
  }

  expect(store.uploads.map(({ signal }) => signal.aborted)).toEqual([false]);
  expect(services.uploadQueue.progressStore.getState()).toMatchObject({
    activeClipId: clipId,
    fraction: 0.3,
  });
});

test('a permanent rejection fails at once with its reason', async () => {
  const { server, services, addClip, getClip } = await createBackupFixture();
  server.overrides.set('POST /clips/{id}/upload-url', createErrorReply(422, 'quota_exceeded'));
  const clipId = await addClip();

  services.uploadQueue.start();
  await advanceSeconds(1);

  expect(await getClip(clipId)).toMatchObject({
    backupState: 'failed',
    backupFailureCode: 'quota_exceeded',
  });
});

test('a failed confirmation is repeated without sending the video again', async () => {
  const { server, services, store, addClip, getClip } = await createBackupFixture();
  server.overrides.set('POST /clips/{id}/uploaded', createErrorReply(503, 'storage_unavailable'));
  const clipId = await addClip();
  services.uploadQueue.start();
  await advanceSeconds(1);

  server.overrides.clear();
  await advanceSeconds(60);

  expect((await getClip(clipId))?.backupState).toBe('backedUp');
  expect(store.uploads).toHaveLength(1);
});

test('uploads resume by themselves after a long outage of the API', async () => {
  const { server, services, addClip, getClip } = await createBackupFixture();
  server.isReachable = false;
  const clipId = await addClip();
  services.uploadQueue.start();
  await advanceSeconds(3600);

  server.isReachable = true;
  await advanceSeconds(61);

  expect((await getClip(clipId))?.backupState).toBe('backedUp');
});

test('an outage of the server database uses no attempt', async () => {
  const { server, services, addClip, getClip } = await createBackupFixture();
  server.overrides.set('GET /sync', createErrorReply(503, 'service_unavailable'));
  const clipId = await addClip();

  services.uploadQueue.start();
  await advanceSeconds(3600);

  expect((await getClip(clipId))?.backupState).toBe('queued');
});

test.each([
  { hasArrived: true, expectedUploadCount: 0 },
  { hasArrived: false, expectedUploadCount: 1 },
])(
  'after a kill during an upload with hasArrived=$hasArrived, $expectedUploadCount are sent',
  async ({ hasArrived, expectedUploadCount }) => {
    const { server, services, store, addClip, getClip } = await createBackupFixture();
    const clipId = await addClip();
    await services.database.runTransaction(async (transaction) => {
      await reconcileUploadJobs(transaction, true);
      await markJobStarted(transaction, clipId, Date.now());
    });
    if (hasArrived) server.storedClipIds.add(clipId);

    services.uploadQueue.start();
    await advanceSeconds(1);

    expect((await getClip(clipId))?.backupState).toBe('backedUp');
    expect(store.uploads).toHaveLength(expectedUploadCount);
  },
);
