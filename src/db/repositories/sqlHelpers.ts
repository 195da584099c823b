import { chunk } from 'es-toolkit';

import type { Queryable, SqlValue, Transaction } from '@/src/db/connection';

export type ColumnValues = Record<string, SqlValue>;

/** The right side of `IN`, bound to `JSON.stringify(values)`. It has no length limit. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

// Keeps the widest table under SQLite's limit of 32,766 parameters.
const ROWS_PER_INSERT = 250;

/** Returns the `id` column of each row that `sql` selects. */
export async function selectIds(
  queryable: Queryable,
  sql: string,
  parameters?: SqlValue[],
): Promise<string[]> {
  const rows = await queryable.getAll<{ id: string }>(sql, parameters);
  return rows.map((row) => row.id);
}

/** Returns the one row of an aggregate query without GROUP BY. */
export async function selectAggregates<Row>(
  queryable: Queryable,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const row = await queryable.getFirst<Row>(sql, parameters);
  if (!row) throw new Error('Aggregate query returned no row');
  return row;
}

/** Counts the rows of `table` that satisfy the SQL expression `condition`. */
export async function countRows(
  queryable: Queryable,
  table: string,
  condition: string,
): Promise<number> {
  const sql = `SELECT count(*) AS rowCount FROM ${table} WHERE ${condition}`;
  return (await selectAggregates<{ rowCount: number }>(queryable, sql)).rowCount;
}

/**
 * Inserts `rows`, which all have the same columns. With `isUpsert`, a row whose id exists is
 * updated in those columns instead.
 */
export async function insertRows(
  transaction: Transaction,
  table: string,
  rows: readonly ColumnValues[],
  { isUpsert = false } = {},
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  const conflictClause = isUpsert ? `ON CONFLICT (id) DO UPDATE SET ${assignments.join()}` : '';

  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    await transaction.run(
      `INSERT INTO ${table} (${columns.join()})
       VALUES ${batch.map(() => placeholders).join()} ${conflictClause}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}

/** Skips rows that already hold `values`, so that a write without effect notifies no subscriber. */
export async function updateRows(
  transaction: Transaction,
  table: string,
  ids: readonly string[],
  values: ColumnValues,
): Promise<void> {
  const parameters = Object.values(values);
  if (parameters.length === 0 || ids.length === 0) return;
  const columns = `(${Object.keys(values).join()})`;
  const placeholders = `(${parameters.map(() => '?').join()})`;
  await transaction.run(
    `UPDATE ${table} SET ${columns} = ${placeholders}
     WHERE id IN ${JSON_LIST} AND ${columns} IS NOT ${placeholders}`,
    [...parameters, JSON.stringify(ids), ...parameters],
  );
}
