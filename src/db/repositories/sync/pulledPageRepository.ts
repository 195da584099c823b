import { difference } from 'es-toolkit';

import type { Schemas } from '@/src/api/types';
import type { Transaction } from '@/src/db/connection';
import { listClipFilePaths } from '@/src/db/repositories/clipRepository';
import {
  findCollectionById,
  replaceCollectionClips,
  updateCollection,
} from '@/src/db/repositories/collectionRepository';
import { filterServerIds, purgeEntities } from '@/src/db/repositories/outboxRepository';
import { insertRows } from '@/src/db/repositories/sqlHelpers';
import { applyPendingEdits } from '@/src/db/repositories/sync/pendingEdits';
import { savePulledClips } from '@/src/db/repositories/sync/pulledClipRepository';
import { mapTagNameToColumns } from '@/src/db/repositories/tagRepository';
import type { OutboxEntry } from '@/src/types/outbox';
import { applyMembershipChanges, insertLocalOnlyMembers } from '@/src/utils/collectionOrder';

type ServerTag = Schemas['Tag'];
type ServerCollection = Schemas['Collection'];
type Tombstone = Schemas['Tombstone'];

function applyTagEdit(tag: ServerTag, entry: OutboxEntry): ServerTag {
  if (entry.entityType !== 'tag' || entry.operation !== 'update') return tag;
  return { ...tag, ...entry.payload };
}

function applyCollectionEdit(collection: ServerCollection, entry: OutboxEntry): ServerCollection {
  if (entry.entityType !== 'collection' || entry.operation !== 'update') return collection;
  return {
    ...collection,
    name: entry.payload.name ?? collection.name,
    clipIds: applyMembershipChanges(collection.clipIds, entry.payload),
  };
}

async function saveTags(transaction: Transaction, tags: ServerTag[]): Promise<void> {
  const rows = tags.map(({ id, name }) => ({
    id,
    ...mapTagNameToColumns(name),
    exists_on_server: 1,
  }));
  await insertRows(transaction, 'tags', rows, { isUpsert: true });
}

async function saveCollection(
  transaction: Transaction,
  { id, name, kind, shared, updatedAt, clipIds }: ServerCollection,
): Promise<void> {
  const localCollection = await findCollectionById(transaction, id);
  const localIds = localCollection?.clipIds ?? [];
  const localOnlyIds = difference(localIds, await filterServerIds(transaction, 'clip', localIds));
  const row = {
    id,
    name,
    kind,
    shared: Number(shared),
    updated_at: new Date(updatedAt).toISOString(),
    exists_on_server: 1,
  };
  await insertRows(transaction, 'collections', [row], { isUpsert: true });
  const memberIds = insertLocalOnlyMembers(clipIds, localIds, new Set(localOnlyIds));
  await replaceCollectionClips(transaction, id, memberIds);

  // Additions to a local-only collection, as after a new epoch, have no outbox entries.
  const addClipIds = difference(localIds, memberIds);
  if (localCollection?.existsOnServer === false && addClipIds.length > 0) {
    await updateCollection(transaction, id, { addClipIds });
  }
}

/** Stores a page's rows. The server includes every row that they reference. */
export async function savePulledRows(
  transaction: Transaction,
  page: Schemas['SyncPage'],
): Promise<void> {
  await saveTags(transaction, await applyPendingEdits(transaction, page.tags, applyTagEdit));
  await savePulledClips(transaction, page.clips);
  const collections = await applyPendingEdits(transaction, page.collections, applyCollectionEdit);
  for (const collection of collections) await saveCollection(transaction, collection);
}

/** Deletes rows with their pending edits, and returns the paths of the clips' files. */
export async function applyTombstones(
  transaction: Transaction,
  tombstones: readonly Tombstone[],
): Promise<string[]> {
  const listIds = (type: Tombstone['type']): string[] =>
    tombstones.filter((tombstone) => tombstone.type === type).map((tombstone) => tombstone.id);

  const filePaths = await listClipFilePaths(transaction, listIds('clip'));
  for (const type of ['collection', 'clip', 'tag'] as const) {
    await purgeEntities(transaction, type, listIds(type));
  }
  return filePaths;
}
