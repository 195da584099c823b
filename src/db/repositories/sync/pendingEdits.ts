import { groupBy } from 'es-toolkit';

import type { Queryable } from '@/src/db/connection';
import { listEntriesForEntities } from '@/src/db/repositories/outboxRepository';
import type { OutboxEntry } from '@/src/types/outbox';

/**
 * Returns `rows` as the server will have them once the outbox is sent, so that a pull neither
 * reverts a pending edit nor restores a row whose deletion is pending.
 */
export async function applyPendingEdits<Row extends { id: string }>(
  queryable: Queryable,
  rows: readonly Row[],
  applyEdit: (row: Row, entry: OutboxEntry) => Row,
): Promise<Row[]> {
  if (rows.length === 0) return [];
  const rowIds = rows.map((row) => row.id);
  const pendingEntries = await listEntriesForEntities(queryable, rowIds);
  const entriesById = groupBy(pendingEntries, (entry) => entry.entityId);
  return rows.flatMap((row) => {
    const entries = entriesById[row.id] ?? [];
    const isDeleted = entries.some((entry) => entry.operation === 'delete');
    return isDeleted ? [] : [entries.reduce(applyEdit, row)];
  });
}
