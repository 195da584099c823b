import { unwrapResponse } from '@/src/api/client';
import type { Schemas } from '@/src/api/types';
import type { Transaction } from '@/src/db/connection';
import {
  type DuplicatePair,
  findDuplicateClips,
  findDuplicateTags,
  mergeClips,
  mergeTags,
} from '@/src/db/repositories/sync/mergeRepository';
import { applyTombstones, savePulledRows } from '@/src/db/repositories/sync/pulledPageRepository';
import {
  detachLibraryFromServer,
  getSyncState,
  saveSyncState,
} from '@/src/db/repositories/sync/syncStateRepository';
import { deleteOrphanedFiles } from '@/src/services/library/deleteOrphanedFiles';

import type { SyncContext } from './syncContext';

interface PageResult {
  mergedClips: DuplicatePair[];
  orphanedFilePaths: string[];
}

async function applyPage(
  transaction: Transaction,
  page: Schemas['SyncPage'],
  requestedCursor: number,
): Promise<PageResult> {
  const { cursor, hasCompletedPull } = await getSyncState(transaction);
  // A snapshot that was restored during the request lacks the changes before this page.
  if (cursor !== requestedCursor) {
    throw new Error(`Sync cursor changed from ${requestedCursor} to ${cursor} during a pull`);
  }
  await savePulledRows(transaction, page);
  const orphanedFilePaths = await applyTombstones(transaction, page.tombstones);

  const tagIds = page.tags.map((tag) => tag.id);
  for (const pair of await findDuplicateTags(transaction, tagIds)) {
    await mergeTags(transaction, pair);
  }
  const clipIds = page.clips.map((clip) => clip.id);
  const mergedClips = await findDuplicateClips(transaction, clipIds);
  for (const pair of mergedClips) orphanedFilePaths.push(...(await mergeClips(transaction, pair)));

  await saveSyncState(transaction, {
    cursor: page.cursor,
    epoch: page.syncEpoch,
    hasCompletedPull: hasCompletedPull || !page.hasMore,
  });
  return { mergedClips, orphanedFilePaths };
}

async function startEpoch({ database, profile }: SyncContext, epoch: number): Promise<void> {
  // The removal also turned backup off. With a stale profile, everything would be uploaded again.
  await profile.syncProfile();
  await database.runTransaction(async (transaction) => {
    await detachLibraryFromServer(transaction);
    await saveSyncState(transaction, { cursor: 0, epoch, hasCompletedPull: true });
  });
}

async function pullPage(context: SyncContext): Promise<{ hasMore: boolean }> {
  const { api, database, device } = context;
  const { cursor, epoch } = await getSyncState(database);
  const page = unwrapResponse(await api.GET('/sync', { params: { query: { cursor } } }));
  if (epoch !== null && epoch !== page.syncEpoch) {
    await startEpoch(context, page.syncEpoch);
    return { hasMore: true };
  }
  if (epoch !== null && cursor === page.cursor) return page;

  const result = await database.runTransaction((transaction) =>
    applyPage(transaction, page, cursor),
  );
  for (const pair of result.mergedClips)
    context.mergedClipIds.set(pair.duplicateId, pair.existingId);
  await deleteOrphanedFiles(device, result.orphanedFilePaths);
  return page;
}

/** Applies the server's changes. Each page commits with its cursor, so an interrupted pull resumes. */
export async function pullChanges(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) ({ hasMore } = await pullPage(context));
}
