import { difference, pick } from 'es-toolkit';

import type { Queryable, Transaction } from '@/src/db/connection';
import {
  findClipsByIds,
  listClipFilePaths,
  updateClips,
  updateLocalClipFields,
} from '@/src/db/repositories/clipRepository';
import {
  listCollectionsWithClips,
  updateCollection,
} from '@/src/db/repositories/collectionRepository';
import { deleteEntities } from '@/src/db/repositories/outboxRepository';
import { JSON_LIST, selectIds } from '@/src/db/repositories/sqlHelpers';
import type { Clip } from '@/src/types/library';
import { getEditedDetails } from '@/src/utils/clipChanges';

/** Two rows for one tag name or video. The server knows it as `existingId`. */
export interface DuplicatePair {
  duplicateId: string;
  existingId: string;
}

function findLocalOnlyDuplicates(
  queryable: Queryable,
  [table, keyColumn]: ['tags', 'name_key'] | ['clips', 'fingerprint'],
  serverIds: readonly string[],
): Promise<DuplicatePair[]> {
  return queryable.getAll<DuplicatePair>(
    `SELECT duplicate.id AS duplicateId, existing.id AS existingId
     FROM ${table} AS existing CROSS JOIN ${table} AS duplicate USING (${keyColumn})
     WHERE existing.id IN ${JSON_LIST} AND duplicate.exists_on_server = 0
     GROUP BY duplicate.id`,
    [JSON.stringify(serverIds)],
  );
}

export function findDuplicateTags(
  queryable: Queryable,
  serverTagIds: readonly string[],
): Promise<DuplicatePair[]> {
  return findLocalOnlyDuplicates(queryable, ['tags', 'name_key'], serverTagIds);
}

export function findDuplicateClips(
  queryable: Queryable,
  serverClipIds: readonly string[],
): Promise<DuplicatePair[]> {
  return findLocalOnlyDuplicates(queryable, ['clips', 'fingerprint'], serverClipIds);
}

/** Moves the duplicate's clips to the existing tag, then deletes the duplicate. */
export async function mergeTags(
  transaction: Transaction,
  { duplicateId, existingId }: DuplicatePair,
): Promise<void> {
  const clipIds = await selectIds(
    transaction,
    'SELECT clip_id AS id FROM clip_tags WHERE tag_id = ?',
    [duplicateId],
  );
  await updateClips(transaction, clipIds, { addTagIds: [existingId] });
  await deleteEntities(transaction, 'tag', [duplicateId]);
}

async function moveLocalVideo(
  transaction: Transaction,
  duplicate: Clip,
  existing: Clip,
): Promise<void> {
  if (existing.localAvailability === 'available') return;
  await updateLocalClipFields(transaction, [existing.id], {
    ...pick(duplicate, ['localAssetId', 'localFilePath', 'localAvailability']),
    thumbnailPath: duplicate.thumbnailPath ?? existing.thumbnailPath,
  });
}

async function moveUploadJob(
  transaction: Transaction,
  duplicate: Clip,
  existing: Clip,
): Promise<void> {
  if (existing.backupState !== 'local') return;
  const movedJobCount = await transaction.run(
    'UPDATE OR IGNORE upload_jobs SET clip_id = ? WHERE clip_id = ?',
    [existing.id, duplicate.id],
  );
  if (movedJobCount === 0) return;
  await updateLocalClipFields(transaction, [existing.id], { backupState: 'queued' });
}

async function moveMemberships(
  transaction: Transaction,
  { duplicateId, existingId }: DuplicatePair,
): Promise<void> {
  for (const collection of await listCollectionsWithClips(transaction, [duplicateId])) {
    await updateCollection(transaction, collection.id, {
      addClipIds: [existingId],
      clipOrder: collection.clipIds.map((id) => (id === duplicateId ? existingId : id)),
    });
  }
}

/**
 * Moves the duplicate's edits, video and memberships to the existing clip, then deletes the
 * duplicate. Returns the paths of the files that no clip references any longer.
 */
export async function mergeClips(transaction: Transaction, pair: DuplicatePair): Promise<string[]> {
  const clipIds = [pair.duplicateId, pair.existingId];
  const [duplicate, existing] = await findClipsByIds(transaction, clipIds);
  if (!duplicate || !existing) return [];
  const filePaths = await listClipFilePaths(transaction, clipIds);

  await updateClips(transaction, [existing.id], {
    ...getEditedDetails(duplicate),
    addTagIds: duplicate.tags.map((tag) => tag.id),
  });
  await moveLocalVideo(transaction, duplicate, existing);
  await moveUploadJob(transaction, duplicate, existing);
  await moveMemberships(transaction, pair);
  await deleteEntities(transaction, 'clip', [duplicate.id]);
  return difference(filePaths, await listClipFilePaths(transaction, [existing.id]));
}
