import type { Transaction } from '@/src/db/connection';
import { JSON_LIST, selectIds, updateRows } from '@/src/db/repositories/sqlHelpers';
import { deleteJobs, HAS_JOB } from '@/src/db/repositories/uploadJobRepository';

const IS_NOT_UPLOADED = `cloud_state IN ('none', 'failed')`;

/** Inserts the oldest recording first, because the job with the highest rowid runs first. */
async function enqueueClips(
  transaction: Transaction,
  clipIds: readonly string[],
  nextAttemptAtMs: number,
): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO upload_jobs (clip_id, priority, next_attempt_at)
     SELECT id, shared, ? FROM clips WHERE id IN ${JSON_LIST} ORDER BY recorded_at`,
    [nextAttemptAtMs, JSON.stringify(clipIds)],
  );
  await updateRows(transaction, 'clips', clipIds, {
    backup_state: 'queued',
    backup_failure_code: null,
  });
}

/** While backup is active, a partial index spares this the scan of a long queue. */
async function removeObsoleteJobs(
  transaction: Transaction,
  isBackupActive: boolean,
): Promise<void> {
  const isObsolete = `(local_availability != 'available' ${isBackupActive ? '' : 'OR shared = 0'})`;
  const clipIds = await selectIds(
    transaction,
    `SELECT id FROM clips WHERE backup_state = 'queued' AND ${isObsolete}
     UNION ALL SELECT id FROM clips WHERE backup_state = 'failed' AND ${isObsolete}
     UNION ALL SELECT id FROM clips
     WHERE backup_state = 'uploading' AND ${IS_NOT_UPLOADED} AND (${isObsolete} OR NOT ${HAS_JOB})`,
  );
  await deleteJobs(transaction, clipIds);
  await updateRows(transaction, 'clips', clipIds, {
    backup_state: 'local',
    backup_failure_code: null,
  });
}

async function addMissingJobs(transaction: Transaction, isBackupActive: boolean): Promise<void> {
  // The unary plus keeps the planner off the availability index, which matches nearly every row.
  const clipIds = await selectIds(
    transaction,
    `SELECT id FROM clips WHERE backup_state = 'local' AND ${IS_NOT_UPLOADED}
       AND +local_availability = 'available' ${isBackupActive ? '' : 'AND shared = 1'}`,
  );
  await enqueueClips(transaction, clipIds, 0);
}

async function updatePriorities(transaction: Transaction): Promise<void> {
  const sharedIds = '(SELECT id FROM clips WHERE shared = 1)';
  await transaction.run(
    `UPDATE upload_jobs SET priority = 1 WHERE clip_id IN ${sharedIds} AND priority != 1`,
  );
  await transaction.run(
    `UPDATE upload_jobs SET priority = 0 WHERE priority = 1 AND clip_id NOT IN ${sharedIds}`,
  );
}

/**
 * Makes the queue hold exactly the local videos that the cloud needs and lacks: all of them while
 * backup is active, otherwise the shared ones. A failed clip stays out until it is retried.
 */
export async function reconcileUploadJobs(
  transaction: Transaction,
  isBackupActive: boolean,
): Promise<void> {
  await removeObsoleteJobs(transaction, isBackupActive);
  await addMissingJobs(transaction, isBackupActive);
  await updatePriorities(transaction);
}

export async function requeueFailedClips(
  transaction: Transaction,
  clipIds: readonly string[],
  nowMs: number,
): Promise<void> {
  const failedIds = await selectIds(
    transaction,
    `SELECT id FROM clips WHERE id IN ${JSON_LIST} AND backup_state = 'failed'`,
    [JSON.stringify(clipIds)],
  );
  await enqueueClips(transaction, failedIds, nowMs);
}
