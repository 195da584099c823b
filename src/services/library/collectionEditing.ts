import { isEqual, union } from 'es-toolkit';

import type { Transaction } from '@/src/db/connection';
import { createCollection, updateCollection } from '@/src/db/repositories/collectionRepository';
import { sortClipIdsByDate } from '@/src/db/repositories/collectionSummaryRepository';
import type { Collection, NewCollection } from '@/src/types/library';

/** A highlight keeps the order in which its clips were picked; a transformation sorts by date. */
export async function createOrderedCollection(
  transaction: Transaction,
  collection: NewCollection,
): Promise<void> {
  const clipIds =
    collection.kind === 'transformation'
      ? await sortClipIdsByDate(transaction, collection.clipIds)
      : collection.clipIds;
  await createCollection(transaction, { ...collection, clipIds });
}

/** Appends the clips, except that a transformation stays in date order until the user reorders it. */
export async function addClipsToCollection(
  transaction: Transaction,
  { id, kind, clipIds }: Collection,
  addClipIds: string[],
): Promise<void> {
  const isSortedByDate =
    kind === 'transformation' && isEqual(clipIds, await sortClipIdsByDate(transaction, clipIds));
  const clipOrder = isSortedByDate
    ? await sortClipIdsByDate(transaction, union(clipIds, addClipIds))
    : undefined;
  await updateCollection(transaction, id, { addClipIds, clipOrder });
}
