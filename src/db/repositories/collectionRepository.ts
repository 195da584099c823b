import type { Queryable, Transaction } from '@/src/db/connection';
import {
  deleteEntities,
  enqueueMutations,
  filterServerIds,
} from '@/src/db/repositories/outboxRepository';
import { insertRows, JSON_LIST, updateRows } from '@/src/db/repositories/sqlHelpers';
import type { Collection, CollectionChanges, NewCollection } from '@/src/types/library';
import { applyMembershipChanges } from '@/src/utils/collectionOrder';

/** A row selected with `COLLECTION_COLUMNS`. */
interface CollectionRow extends Pick<Collection, 'id' | 'name' | 'kind' | 'updatedAt'> {
  clipIds: string;
  shared: number;
  existsOnServer: number;
}

/** The select list of a `CollectionRow`. The query must name the table `collections`. */
const COLLECTION_COLUMNS = `
  collections.id, collections.name, collections.kind, collections.shared,
  collections.updated_at AS updatedAt, collections.exists_on_server AS existsOnServer,
  (SELECT json_group_array(clip_id ORDER BY position, clip_id) FROM collection_clips
   WHERE collection_id = collections.id) AS clipIds`;

const CLIP_LIST_FIELDS = ['addClipIds', 'removeClipIds', 'clipOrder'] as const;

function mapCollectionRow(row: CollectionRow): Collection {
  return {
    ...row,
    clipIds: JSON.parse(row.clipIds) as string[],
    shared: row.shared === 1,
    existsOnServer: row.existsOnServer === 1,
  };
}

export async function findCollectionById(
  queryable: Queryable,
  collectionId: string,
): Promise<Collection | null> {
  const row = await queryable.getFirst<CollectionRow>(
    `SELECT ${COLLECTION_COLUMNS} FROM collections WHERE id = ?`,
    [collectionId],
  );
  return row && mapCollectionRow(row);
}

/** Lists the most recently changed collection first. */
export async function listCollections(queryable: Queryable): Promise<Collection[]> {
  const rows = await queryable.getAll<CollectionRow>(
    `SELECT ${COLLECTION_COLUMNS} FROM collections ORDER BY updated_at DESC, id`,
  );
  return rows.map(mapCollectionRow);
}

/** Lists the collections that contain any of `clipIds`. */
export async function listCollectionsWithClips(
  queryable: Queryable,
  clipIds: readonly string[],
): Promise<Collection[]> {
  const rows = await queryable.getAll<CollectionRow>(
    `SELECT ${COLLECTION_COLUMNS} FROM collections
     WHERE id IN (SELECT collection_id FROM collection_clips WHERE clip_id IN ${JSON_LIST})`,
    [JSON.stringify(clipIds)],
  );
  return rows.map(mapCollectionRow);
}

/** Stores `clipIds` as the collection's members, skipping unknown ids. Nothing enters the outbox. */
export async function replaceCollectionClips(
  transaction: Transaction,
  collectionId: string,
  clipIds: readonly string[],
): Promise<void> {
  await transaction.run('DELETE FROM collection_clips WHERE collection_id = ?', [collectionId]);
  await transaction.run(
    `INSERT OR IGNORE INTO collection_clips (collection_id, clip_id, position)
     SELECT ?, clips.id, member.key FROM json_each(?) AS member
     CROSS JOIN clips ON clips.id = member.value`,
    [collectionId, JSON.stringify(clipIds)],
  );
}

/** Enqueues `changes` without the clips that the server lacks, whose ids must not leave the device. */
export async function enqueueCollectionUpdate(
  transaction: Transaction,
  collectionId: string,
  changes: CollectionChanges,
): Promise<void> {
  const payload: CollectionChanges = changes.name === undefined ? {} : { name: changes.name };
  for (const field of CLIP_LIST_FIELDS) {
    const clipIds = changes[field] && (await filterServerIds(transaction, 'clip', changes[field]));
    if (clipIds?.length) payload[field] = clipIds;
  }
  if (Object.keys(payload).length === 0) return;
  await enqueueMutations(transaction, [
    { entityType: 'collection', entityId: collectionId, operation: 'update', payload },
  ]);
}

export async function createCollection(
  transaction: Transaction,
  { id, name, kind, clipIds }: NewCollection,
): Promise<void> {
  await insertRows(transaction, 'collections', [
    { id, name, kind, updated_at: new Date().toISOString() },
  ]);
  await replaceCollectionClips(transaction, id, clipIds);
}

/** Renames a collection, or adds, removes or reorders its clips. Does nothing for an unknown id. */
export async function updateCollection(
  transaction: Transaction,
  collectionId: string,
  changes: CollectionChanges,
): Promise<void> {
  const collection = await findCollectionById(transaction, collectionId);
  if (!collection) return;
  await updateRows(transaction, 'collections', [collectionId], {
    name: changes.name ?? collection.name,
    updated_at: new Date().toISOString(),
  });
  const clipIds = applyMembershipChanges(collection.clipIds, changes);
  await replaceCollectionClips(transaction, collectionId, clipIds);
  if (collection.existsOnServer) await enqueueCollectionUpdate(transaction, collectionId, changes);
}

/** The collection's clips stay in the library. */
export function deleteCollection(transaction: Transaction, collectionId: string): Promise<void> {
  return deleteEntities(transaction, 'collection', [collectionId]);
}
