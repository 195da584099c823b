import type { Queryable } from '@/src/db/connection';

/** Returns each pending entry as `['<operation> <entity type> <id>', payload]`, oldest first. */
export async function readOutbox(queryable: Queryable): Promise<[string, unknown][]> {
  const rows = await queryable.getAll<{ summary: string; payload: string }>(
    `SELECT concat_ws(' ', operation, entity_type, entity_id) AS summary, payload
     FROM outbox ORDER BY sequence`,
  );
  return rows.map((row) => [row.summary, JSON.parse(row.payload)]);
}
