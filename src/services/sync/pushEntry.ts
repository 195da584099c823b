import { ApiError, isTransientError } from '@/src/api/errors';
import {
  deleteEntry,
  filterServerIds,
  listEntriesForEntities,
  markLocalOnly,
  squashEntries,
} from '@/src/db/repositories/outboxRepository';
import { mergeClips, mergeTags } from '@/src/db/repositories/sync/mergeRepository';
import { applyTombstones } from '@/src/db/repositories/sync/pulledPageRepository';
import { getSyncState } from '@/src/db/repositories/sync/syncStateRepository';
import { deleteOrphanedFiles } from '@/src/services/library/deleteOrphanedFiles';
import type { OutboxEntry } from '@/src/types/outbox';

import { pullChanges } from './pullChanges';
import { sendMutation } from './sendMutation';
import type { SyncContext } from './syncContext';

function removeEntry({ database }: SyncContext, entry: OutboxEntry): Promise<void> {
  return database.runTransaction((transaction) => deleteEntry(transaction, entry.sequence), {
    isSilent: true,
  });
}

async function deleteLocalRow(
  { database, device }: SyncContext,
  entry: OutboxEntry,
): Promise<void> {
  const filePaths = await database.runTransaction((transaction) =>
    applyTombstones(transaction, [{ type: entry.entityType, id: entry.entityId }]),
  );
  await deleteOrphanedFiles(device, filePaths);
}

async function mergeIntoExisting(
  { database, device, mergedClipIds }: SyncContext,
  entry: OutboxEntry,
  existingId: string,
): Promise<void> {
  const pair = { duplicateId: entry.entityId, existingId };
  if (entry.entityType === 'clip') {
    const filePaths = await database.runTransaction((transaction) => mergeClips(transaction, pair));
    mergedClipIds.set(entry.entityId, existingId);
    return deleteOrphanedFiles(device, filePaths);
  }
  await database.runTransaction(async (transaction) => {
    // A tag that has been renamed since is no duplicate: skip ahead to its next name.
    const [, nextRename] = await listEntriesForEntities(transaction, [entry.entityId]);
    if (nextRename) await squashEntries(transaction, entry, nextRename);
    else await mergeTags(transaction, pair);
  });
}

/** Handles status 409: the row `existingId` has the tag name or fingerprint that `entry` sends. */
async function resolveDuplicate(
  context: SyncContext,
  entry: OutboxEntry,
  existingId: string,
): Promise<boolean> {
  await pullChanges(context);
  const [pendingEntry] = await listEntriesForEntities(context.database, [existingId]);
  if (pendingEntry?.operation === 'delete') {
    await pushEntry(context, pendingEntry);
    return true;
  }
  const [localId] = await filterServerIds(context.database, entry.entityType, [existingId]);
  if (localId) await mergeIntoExisting(context, entry, existingId);
  return localId !== undefined;
}

/** Gives up on `entry` and keeps the local row as it is. */
async function discardEntry(
  context: SyncContext,
  entry: OutboxEntry,
  error: ApiError,
): Promise<void> {
  const { database, device, rejectedCreations } = context;
  if (error.status !== 404) device.crashReporter.reportError(error);
  if (entry.operation === 'create') rejectedCreations.set(entry.entityId, error);

  if (entry.operation === 'create' || error.status === 404) {
    await database.runTransaction((transaction) => markLocalOnly(transaction, entry));
  } else {
    await removeEntry(context, entry);
  }
}

/** Sends `entry` and applies the outcome. A transient failure rejects and keeps the entry. */
export async function pushEntry(context: SyncContext, entry: OutboxEntry): Promise<void> {
  const { epoch } = await getSyncState(context.database);
  try {
    await sendMutation(context.api, entry, epoch);
  } catch (error) {
    if (!(error instanceof ApiError) || isTransientError(error)) throw error;
    if (error.code === 'sync_epoch_changed') return pullChanges(context);
    if (error.status === 410) return deleteLocalRow(context, entry);
    if (!error.existingId) return discardEntry(context, entry, error);
    const isResolved = await resolveDuplicate(context, entry, error.existingId);
    // Another device has just deleted the existing row, so the next run's attempt succeeds.
    if (!isResolved) throw error;
    return;
  }
  await removeEntry(context, entry);
}
