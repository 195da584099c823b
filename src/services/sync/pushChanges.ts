import { ApiError } from '@/src/api/errors';
import { findOldestEntry } from '@/src/db/repositories/outboxRepository';
import type { OutboxEntry } from '@/src/types/outbox';

import { pushEntry } from './pushEntry';
import type { DeferredRow, SyncContext } from './syncContext';

/** With this many failing rows, the fault is taken to be the server's as a whole. */
const MAX_DEFERRED_ROW_COUNT = 20;

/** The server ignores ids that it lacks, and a tag can take the name that another tag gives up. */
function dependsOnRow(entry: OutboxEntry, row: DeferredRow): boolean {
  const areBothTags = entry.entityType === 'tag' && row.entityType === 'tag';
  return areBothTags || JSON.stringify(entry.payload).includes(row.entityId);
}

async function pushOrDeferEntry(context: SyncContext, entry: OutboxEntry): Promise<void> {
  const { deferredRows } = context;
  const { entityType, entityId } = entry;
  const dependency = deferredRows.find((row) => dependsOnRow(entry, row));
  if (dependency) {
    deferredRows.push({ entityType, entityId, error: dependency.error });
    return;
  }
  try {
    await pushEntry(context, entry);
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== 500) throw error;
    deferredRows.push({ entityType, entityId, error });
    if (deferredRows.length >= MAX_DEFERRED_ROW_COUNT) throw error;
  }
}

export function findNextEntry({
  database,
  deferredRows,
}: SyncContext): Promise<OutboxEntry | null> {
  const deferredIds = deferredRows.map(({ entityId }) => entityId);
  return findOldestEntry(database, deferredIds);
}

/**
 * Sends the outbox in order. Status 500 defers the entries of one row; any other transient failure
 * rejects and keeps all the remaining entries.
 */
export async function pushChanges(context: SyncContext): Promise<void> {
  let entry = await findNextEntry(context);
  while (entry) {
    await pushOrDeferEntry(context, entry);
    entry = await findNextEntry(context);
  }
}
