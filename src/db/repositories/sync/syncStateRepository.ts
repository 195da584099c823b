import type { Queryable, Transaction } from '@/src/db/connection';

interface SyncState {
  /** The last server revision that this device has applied. */
  cursor: number;
  /** Null before the first pull. */
  epoch: number | null;
  hasCompletedPull: boolean;
}

type SyncStateRow = Omit<SyncState, 'hasCompletedPull'> & { hasCompletedPull: number };

export async function getSyncState(queryable: Queryable): Promise<SyncState> {
  const row = await queryable.getFirst<SyncStateRow>(
    'SELECT cursor, epoch, has_completed_pull AS hasCompletedPull FROM sync_state',
  );
  if (!row) throw new Error('Table sync_state is empty');
  return { ...row, hasCompletedPull: row.hasCompletedPull === 1 };
}

export async function saveSyncState(transaction: Transaction, state: SyncState): Promise<void> {
  await transaction.run(
    `UPDATE sync_state SET (cursor, epoch, has_completed_pull) = (?1, ?2, ?3)
     WHERE (cursor, epoch, has_completed_pull) IS NOT (?1, ?2, ?3)`,
    [state.cursor, state.epoch, Number(state.hasCompletedPull)],
  );
}

/** Keeps the whole library, and records that the server has none of it. */
export async function detachLibraryFromServer(transaction: Transaction): Promise<void> {
  await transaction.run('DELETE FROM outbox');
  await transaction.run('DELETE FROM upload_jobs');
  await transaction.run('UPDATE tags SET exists_on_server = 0 WHERE built_in = 0');
  await transaction.run('UPDATE collections SET exists_on_server = 0, shared = 0');
  await transaction.run(
    `UPDATE clips SET exists_on_server = 0, cloud_state = 'none', backup_state = 'local',
       backup_failure_code = NULL, shared = 0, is_shared_directly = 0, shared_at = NULL,
       moderation_state = 'visible'`,
  );
}
