import { buildSyncPage } from '@/src/api/__tests__/support/apiFactories';
import { NetworkError } from '@/src/api/errors';
import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import { getSyncState, saveSyncState } from '@/src/db/repositories/sync/syncStateRepository';
import { pullChanges } from '@/src/services/sync/pullChanges';
import type { SyncContext } from '@/src/services/sync/syncContext';

function buildPageResult(cursor: number, hasMore: boolean) {
  return { response: { ok: true }, data: buildSyncPage({ cursor, hasMore }) };
}

/** Returns a context whose first pull failed after one page. */
async function interruptFirstPull() {
  const getPage = jest.fn();
  const database = await createTestDatabase();
  const context = { api: { GET: getPage }, database } as unknown as SyncContext;
  getPage.mockResolvedValueOnce(buildPageResult(500, true));
  getPage.mockRejectedValueOnce(new NetworkError('GET request failed'));
  await expect(pullChanges(context)).rejects.toThrow(NetworkError);
  return { context, database, getPage };
}

it('resumes an interrupted pull after its last page', async () => {
  const { context, database, getPage } = await interruptFirstPull();
  getPage.mockResolvedValueOnce(buildPageResult(700, false));

  await pullChanges(context);

  expect(getPage).toHaveBeenLastCalledWith('/sync', { params: { query: { cursor: 500 } } });
  expect(await getSyncState(database)).toEqual({ cursor: 700, epoch: 0, hasCompletedPull: true });
});

it('discards a page if a snapshot was restored during its request', async () => {
  const { context, database, getPage } = await interruptFirstPull();
  const snapshotState = { cursor: 100, epoch: 0, hasCompletedPull: true };
  getPage.mockImplementationOnce(async () => {
    await database.runTransaction((transaction) => saveSyncState(transaction, snapshotState));
    return buildPageResult(700, false);
  });

  await expect(pullChanges(context)).rejects.toThrow('cursor changed from 500 to 100');

  expect(await getSyncState(database)).toEqual(snapshotState);
});
