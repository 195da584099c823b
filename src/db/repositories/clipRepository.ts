import { uniq } from 'es-toolkit';

import type { Queryable, Transaction } from '@/src/db/connection';
import {
  CLIP_COLUMNS,
  type ClipFields,
  type ClipRow,
  mapClipFieldsToColumns,
  mapClipRow,
} from '@/src/db/repositories/clipRows';
import { deleteEntities, enqueueMutations } from '@/src/db/repositories/outboxRepository';
import { insertRows, JSON_LIST, updateRows } from '@/src/db/repositories/sqlHelpers';
import { enqueueTagCreations, markTagsUsed } from '@/src/db/repositories/tagRepository';
import type { Clip, ClipChanges, ClipLocalFields, NewClip } from '@/src/types/library';
import { DEFAULT_CLIP_DETAILS, diffClipChanges } from '@/src/utils/clipChanges';

export const NEW_CLIP_DEFAULTS: Omit<
  ClipFields,
  'id' | 'recordedAt' | 'sessionDate' | 'durationSec'
> = {
  ...DEFAULT_CLIP_DETAILS,
  fingerprint: null,
  width: null,
  height: null,
  isDateEstimated: false,
  localAssetId: null,
  localFilePath: null,
  localAvailability: 'available',
  thumbnailPath: null,
  backupState: 'local',
  backupFailureCode: null,
  existsOnServer: false,
  cloudState: 'none',
  shared: false,
  isSharedDirectly: false,
  sharedAt: null,
  moderationState: 'visible',
};

/** Returns the clips in the order of `clipIds`, and skips unknown ids. */
export async function findClipsByIds(
  queryable: Queryable,
  clipIds: readonly string[],
): Promise<Clip[]> {
  const rows = await queryable.getAll<ClipRow>(
    `SELECT ${CLIP_COLUMNS} FROM json_each(?) AS requested
     CROSS JOIN clips ON clips.id = requested.value ORDER BY requested.key`,
    [JSON.stringify(clipIds)],
  );
  return rows.map(mapClipRow);
}

export async function findClipById(queryable: Queryable, clipId: string): Promise<Clip | null> {
  const [clip] = await findClipsByIds(queryable, [clipId]);
  return clip ?? null;
}

export async function insertClips(
  transaction: Transaction,
  clips: readonly NewClip[],
): Promise<void> {
  const defaultValues = mapClipFieldsToColumns(NEW_CLIP_DEFAULTS);
  const clipRows = clips.map((clip) => ({ ...defaultValues, ...mapClipFieldsToColumns(clip) }));
  const tagRows = clips.flatMap(({ id, tagIds = [] }) =>
    tagIds.map((tagId) => ({ clip_id: id, tag_id: tagId })),
  );
  await insertRows(transaction, 'clips', clipRows);
  await insertRows(transaction, 'clip_tags', tagRows);
}

async function enqueueClipUpdates(
  transaction: Transaction,
  clipIds: readonly string[],
  changes: ClipChanges,
): Promise<void> {
  const rows = await transaction.getAll<ClipRow>(
    `SELECT ${CLIP_COLUMNS} FROM clips WHERE id IN ${JSON_LIST} AND exists_on_server = 1`,
    [JSON.stringify(clipIds)],
  );
  const updates = rows
    .map((row) => ({ entityId: row.id, payload: diffClipChanges(mapClipRow(row), changes) }))
    .filter(({ payload }) => Object.keys(payload).length > 0);

  // The server ignores unknown tag ids, so a new tag must precede its first use.
  await enqueueTagCreations(
    transaction,
    uniq(updates.flatMap(({ payload }) => payload.addTagIds ?? [])),
  );
  await enqueueMutations(
    transaction,
    updates.map((update) => ({ ...update, entityType: 'clip', operation: 'update' })),
  );
}

async function updateClipTags(
  transaction: Transaction,
  clipIds: readonly string[],
  { addTagIds = [], removeTagIds = [] }: ClipChanges,
): Promise<void> {
  if (removeTagIds.length > 0) {
    await transaction.run(
      `DELETE FROM clip_tags WHERE clip_id IN ${JSON_LIST} AND tag_id IN ${JSON_LIST}`,
      [JSON.stringify(clipIds), JSON.stringify(removeTagIds)],
    );
  }
  if (addTagIds.length > 0) {
    await transaction.run(
      `INSERT OR IGNORE INTO clip_tags (clip_id, tag_id)
       SELECT clips.id, tags.id FROM clips, tags
       WHERE clips.id IN ${JSON_LIST} AND tags.id IN ${JSON_LIST}`,
      [JSON.stringify(clipIds), JSON.stringify(addTagIds)],
    );
    await markTagsUsed(transaction, addTagIds);
  }
}

/**
 * Applies one edit to each clip. Only values that differ reach the outbox, so a form can pass all
 * its fields. A tag in both lists stays: pass the old tags as removals to replace them.
 */
export async function updateClips(
  transaction: Transaction,
  clipIds: readonly string[],
  requestedChanges: ClipChanges,
): Promise<void> {
  const changes = {
    ...requestedChanges,
    ...(requestedChanges.weight === null && { weightUnit: null }),
  };
  await enqueueClipUpdates(transaction, clipIds, changes);
  await updateRows(transaction, 'clips', clipIds, mapClipFieldsToColumns(changes));
  await updateClipTags(transaction, clipIds, changes);
}

/** Writes fields that stay on this device. Nothing enters the outbox. */
export function updateLocalClipFields(
  transaction: Transaction,
  clipIds: readonly string[],
  fields: Partial<ClipLocalFields & Pick<Clip, 'cloudState'>>,
): Promise<void> {
  return updateRows(transaction, 'clips', clipIds, mapClipFieldsToColumns(fields));
}

/** Returns the relative paths of the clips' thumbnails and app-owned video copies. */
export async function listClipFilePaths(
  queryable: Queryable,
  clipIds: readonly string[],
): Promise<string[]> {
  const rows = await queryable.getAll<Pick<Clip, 'thumbnailPath' | 'localFilePath'>>(
    `SELECT thumbnail_path AS thumbnailPath, local_file_path AS localFilePath
     FROM clips WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(clipIds)],
  );
  return rows
    .flatMap((row) => [row.thumbnailPath, row.localFilePath])
    .filter((path) => path !== null);
}

/** Returns the paths of the files to delete once the transaction has committed. */
export async function deleteClips(
  transaction: Transaction,
  clipIds: readonly string[],
): Promise<string[]> {
  const filePaths = await listClipFilePaths(transaction, clipIds);
  await deleteEntities(transaction, 'clip', clipIds);
  return filePaths;
}
