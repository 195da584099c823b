import type { Queryable, Transaction } from '@/src/db/connection';
import { IntegrityCheckError } from '@/src/db/corruption';

export interface RecoveryNotice {
  /** When the restored snapshot was taken, or null if there was none to restore. */
  snapshotAt: string | null;
}

/** Reads the whole file, so it must not run at launch. */
export async function assertIntegrity(queryable: Queryable): Promise<void> {
  const row = await queryable.getFirst<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (row?.quick_check !== 'ok') throw new IntegrityCheckError(`quick_check: ${row?.quick_check}`);
}

export async function hasLibraryContent(queryable: Queryable): Promise<boolean> {
  const hasSchema = await queryable.getFirst("SELECT 1 FROM sqlite_schema WHERE name = 'clips'");
  if (!hasSchema) return false;
  const row = await queryable.getFirst(
    `SELECT 1 FROM clips UNION ALL SELECT 1 FROM collections
     UNION ALL SELECT 1 FROM tags WHERE built_in = 0 LIMIT 1`,
  );
  return row !== null;
}

/** Writes a consistent copy to `path`, which must not exist. Not possible inside a transaction. */
export async function copyDatabase(queryable: Queryable, path: string): Promise<void> {
  await queryable.getAll('VACUUM INTO ?', [path]);
}

export async function recordSnapshotTime(transaction: Transaction, time: Date): Promise<void> {
  await transaction.run('UPDATE recovery_state SET snapshot_at = ?', [time.toISOString()]);
}

export async function setRecoveryNoticePending(
  transaction: Transaction,
  isPending: boolean,
): Promise<void> {
  await transaction.run('UPDATE recovery_state SET has_pending_notice = ?', [Number(isPending)]);
}

export function findRecoveryNotice(queryable: Queryable): Promise<RecoveryNotice | null> {
  return queryable.getFirst<RecoveryNotice>(
    'SELECT snapshot_at AS snapshotAt FROM recovery_state WHERE has_pending_notice = 1',
  );
}
