import type { Queryable, Transaction } from '@/src/db/connection';
import { insertRows, JSON_LIST, selectIds, updateRows } from '@/src/db/repositories/sqlHelpers';
import type { EntityReference, EntityType, OutboxEntry, OutboxMutation } from '@/src/types/outbox';

type OutboxRow = Omit<OutboxEntry, 'payload'> & { payload: string };

const TABLE_BY_ENTITY_TYPE: Record<EntityType, string> = {
  tag: 'tags',
  clip: 'clips',
  collection: 'collections',
};

const SELECT_ENTRIES = `
  SELECT sequence, entity_type AS entityType, entity_id AS entityId, operation, payload FROM outbox`;

function mapOutboxRow(row: OutboxRow): OutboxEntry {
  return { ...row, payload: JSON.parse(row.payload) as unknown } as OutboxEntry;
}

export async function enqueueMutations(
  transaction: Transaction,
  mutations: readonly OutboxMutation[],
): Promise<void> {
  const rows = mutations.map((mutation) => ({
    entity_type: mutation.entityType,
    entity_id: mutation.entityId,
    operation: mutation.operation,
    payload: JSON.stringify(mutation.payload),
  }));
  await insertRows(transaction, 'outbox', rows);
}

export async function findOldestEntry(
  queryable: Queryable,
  excludedEntityIds: readonly string[],
): Promise<OutboxEntry | null> {
  const row = await queryable.getFirst<OutboxRow>(
    `${SELECT_ENTRIES} WHERE entity_id NOT IN ${JSON_LIST} ORDER BY sequence LIMIT 1`,
    [JSON.stringify(excludedEntityIds)],
  );
  return row && mapOutboxRow(row);
}

/** Returns the pending entries of the given rows, oldest first. */
export async function listEntriesForEntities(
  queryable: Queryable,
  entityIds: readonly string[],
): Promise<OutboxEntry[]> {
  const rows = await queryable.getAll<OutboxRow>(
    `${SELECT_ENTRIES} WHERE entity_id IN ${JSON_LIST} ORDER BY sequence`,
    [JSON.stringify(entityIds)],
  );
  return rows.map(mapOutboxRow);
}

export async function deleteEntry(transaction: Transaction, sequence: number): Promise<void> {
  await transaction.run('DELETE FROM outbox WHERE sequence = ?', [sequence]);
}

/** Gives `entry` the payload of `laterEntry`, which it replaces. */
export async function squashEntries(
  transaction: Transaction,
  entry: OutboxEntry,
  laterEntry: OutboxEntry,
): Promise<void> {
  await transaction.run('UPDATE outbox SET payload = ? WHERE sequence = ?', [
    JSON.stringify(laterEntry.payload),
    entry.sequence,
  ]);
  await deleteEntry(transaction, laterEntry.sequence);
}

/** Returns the ids among `entityIds` whose rows exist on the server, in the given order. */
export function filterServerIds(
  queryable: Queryable,
  entityType: EntityType,
  entityIds: readonly string[],
): Promise<string[]> {
  return selectIds(
    queryable,
    `SELECT entity.id FROM json_each(?) AS requested
     CROSS JOIN ${TABLE_BY_ENTITY_TYPE[entityType]} AS entity ON entity.id = requested.value
     WHERE entity.exists_on_server = 1 ORDER BY requested.key`,
    [JSON.stringify(entityIds)],
  );
}

/**
 * A row counts as existing on the server from the moment that its creation is enqueued. If the
 * response to that request is lost, later edits are then already in the outbox behind it.
 */
export function setExistsOnServer(
  transaction: Transaction,
  entityType: EntityType,
  entityIds: readonly string[],
  existsOnServer: boolean,
): Promise<void> {
  return updateRows(transaction, TABLE_BY_ENTITY_TYPE[entityType], entityIds, {
    exists_on_server: Number(existsOnServer),
  });
}

/** Records that the server lacks a row, and drops the row's pending entries. */
export async function markLocalOnly(
  transaction: Transaction,
  { entityType, entityId }: EntityReference,
): Promise<void> {
  await transaction.run('DELETE FROM outbox WHERE entity_id = ?', [entityId]);
  await setExistsOnServer(transaction, entityType, [entityId], false);
}

/** Deletes rows and their pending entries from this device, without telling the server. */
export async function purgeEntities(
  transaction: Transaction,
  entityType: EntityType,
  entityIds: readonly string[],
): Promise<void> {
  if (entityIds.length === 0) return;
  const parameters = [JSON.stringify(entityIds)];
  await transaction.run(`DELETE FROM outbox WHERE entity_id IN ${JSON_LIST}`, parameters);
  await transaction.run(
    `DELETE FROM ${TABLE_BY_ENTITY_TYPE[entityType]} WHERE id IN ${JSON_LIST}`,
    parameters,
  );
}

/** Deletes rows, and enqueues the deletion of those that the server has. */
export async function deleteEntities(
  transaction: Transaction,
  entityType: EntityType,
  entityIds: readonly string[],
): Promise<void> {
  const serverIds = await filterServerIds(transaction, entityType, entityIds);
  await purgeEntities(transaction, entityType, entityIds);
  await enqueueMutations(
    transaction,
    serverIds.map((entityId) => ({ entityType, entityId, operation: 'delete', payload: null })),
  );
}
