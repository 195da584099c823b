import { pick, uniq } from 'es-toolkit';

import type { Queryable, Transaction } from '@/src/db/connection';
import { findClipsByIds } from '@/src/db/repositories/clipRepository';
import {
  enqueueCollectionUpdate,
  findCollectionById,
  listCollectionsWithClips,
} from '@/src/db/repositories/collectionRepository';
import {
  enqueueMutations,
  filterServerIds,
  setExistsOnServer,
} from '@/src/db/repositories/outboxRepository';
import { enqueueTagCreations } from '@/src/db/repositories/tagRepository';
import type { EntityReference } from '@/src/types/outbox';
import { SYNCED_CLIP_FIELDS } from '@/src/utils/clipChanges';

/** Sends the memberships that were withheld while the clips existed only on this device. */
async function enqueueMemberships(transaction: Transaction, clipIds: string[]): Promise<void> {
  const createdIds = new Set(clipIds);
  for (const collection of await listCollectionsWithClips(transaction, clipIds)) {
    if (!collection.existsOnServer) continue;
    await enqueueCollectionUpdate(transaction, collection.id, {
      addClipIds: collection.clipIds.filter((clipId) => createdIds.has(clipId)),
      clipOrder: collection.clipIds,
    });
  }
}

/** Enqueues the creation of each clip that the server lacks, after that of its tags. */
export async function enqueueClipCreations(
  transaction: Transaction,
  clipIds: readonly string[],
): Promise<void> {
  const clips = await findClipsByIds(transaction, uniq(clipIds));
  const creations = clips
    .filter((clip) => !clip.existsOnServer)
    .map((clip) => ({
      entityType: 'clip' as const,
      entityId: clip.id,
      operation: 'create' as const,
      payload: { ...pick(clip, SYNCED_CLIP_FIELDS), tagIds: clip.tags.map((tag) => tag.id) },
    }));
  const createdIds = creations.map((creation) => creation.entityId);

  await enqueueTagCreations(transaction, uniq(creations.flatMap(({ payload }) => payload.tagIds)));
  await enqueueMutations(transaction, creations);
  await setExistsOnServer(transaction, 'clip', createdIds, true);
  await enqueueMemberships(transaction, createdIds);
}

/** Omits the members that the server lacks. Each one joins when its own creation is enqueued. */
export async function enqueueCollectionCreation(
  transaction: Transaction,
  collectionId: string,
): Promise<void> {
  const collection = await findCollectionById(transaction, collectionId);
  if (!collection || collection.existsOnServer) return;

  const clipIds = await filterServerIds(transaction, 'clip', collection.clipIds);
  const payload = { ...pick(collection, ['name', 'kind', 'updatedAt']), clipIds };
  await enqueueMutations(transaction, [
    { entityType: 'collection', entityId: collectionId, operation: 'create', payload },
  ]);
  await setExistsOnServer(transaction, 'collection', [collectionId], true);
}

export function enqueueCreation(
  transaction: Transaction,
  { entityType, entityId }: EntityReference,
): Promise<void> {
  switch (entityType) {
    case 'tag':
      return enqueueTagCreations(transaction, [entityId]);
    case 'clip':
      return enqueueClipCreations(transaction, [entityId]);
    case 'collection':
      return enqueueCollectionCreation(transaction, entityId);
  }
}

/** Returns one row that the server lacks: tags first, then clips from the newest, then collections. */
export function findLocalOnlyEntity(
  queryable: Queryable,
  excludedIds: readonly string[],
): Promise<EntityReference | null> {
  const condition = 'exists_on_server = 0 AND id NOT IN (SELECT value FROM json_each(?1))';
  return queryable.getFirst<EntityReference>(
    `SELECT 'tag' AS entityType, id AS entityId FROM tags WHERE ${condition}
     UNION ALL SELECT 'clip', id FROM (
       SELECT id FROM clips WHERE ${condition} ORDER BY recorded_at DESC LIMIT 1
     )
     UNION ALL SELECT 'collection', id FROM collections WHERE ${condition}
     LIMIT 1`,
    [JSON.stringify(excludedIds)],
  );
}
