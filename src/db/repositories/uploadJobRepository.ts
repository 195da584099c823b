import type { Queryable, Transaction } from '@/src/db/connection';
import { JSON_LIST } from '@/src/db/repositories/sqlHelpers';
import type { BackupFailureCode, UploadJob, UploadJobFilter } from '@/src/types/backup';
import type { CloudState } from '@/src/types/library';

interface UploadJobRow {
  clip_id: string;
  priority: number;
  attempt_count: number;
  next_attempt_at: number;
  allows_mobile_data: number;
}

// A pull deletes the job when the server has the video; a slower attempt must not undo that state.
export const HAS_JOB = 'EXISTS (SELECT 1 FROM upload_jobs WHERE clip_id = clips.id)';

export async function deleteJobs(
  transaction: Transaction,
  clipIds: readonly string[],
): Promise<void> {
  await transaction.run(`DELETE FROM upload_jobs WHERE clip_id IN ${JSON_LIST}`, [
    JSON.stringify(clipIds),
  ]);
}

export async function allowMobileData(
  transaction: Transaction,
  clipIds: readonly string[],
): Promise<void> {
  await transaction.run(
    `UPDATE upload_jobs SET allows_mobile_data = 1 WHERE clip_id IN ${JSON_LIST}`,
    [JSON.stringify(clipIds)],
  );
}

/** Returns shared clips first, then interrupted and retried ones, then the latest in the queue. */
export async function findDueJob(
  queryable: Queryable,
  filter: UploadJobFilter,
  nowMs: number,
): Promise<UploadJob | null> {
  const row = await queryable.getFirst<UploadJobRow>(
    `SELECT * FROM upload_jobs
     WHERE next_attempt_at <= ? AND (? OR priority = 1) AND (NOT ? OR allows_mobile_data = 1)
     ORDER BY priority DESC, next_attempt_at DESC, rowid DESC LIMIT 1`,
    [nowMs, Number(filter.includesUnshared), Number(filter.requiresMobileDataConsent)],
  );
  return row && mapUploadJobRow(row);
}

export async function findJobByClipId(
  queryable: Queryable,
  clipId: string,
): Promise<UploadJob | null> {
  const sql = 'SELECT * FROM upload_jobs WHERE clip_id = ?';
  const row = await queryable.getFirst<UploadJobRow>(sql, [clipId]);
  return row && mapUploadJobRow(row);
}

/** Returns the earliest attempt time after `afterMs`. */
export async function findNextAttemptTime(
  queryable: Queryable,
  afterMs: number,
): Promise<number | null> {
  const row = await queryable.getFirst<{ timeMs: number | null }>(
    'SELECT min(next_attempt_at) AS timeMs FROM upload_jobs WHERE next_attempt_at > ?',
    [afterMs],
  );
  return row?.timeMs ?? null;
}

/** Also clears a failed `cloud_state`, as the server does when it issues an upload URL. */
export async function markJobStarted(
  transaction: Transaction,
  clipId: string,
  nowMs: number,
): Promise<void> {
  await transaction.run('UPDATE upload_jobs SET next_attempt_at = ? WHERE clip_id = ?', [
    nowMs,
    clipId,
  ]);
  await transaction.run(
    `UPDATE clips SET backup_state = 'uploading', cloud_state = 'none' WHERE id = ? AND ${HAS_JOB}`,
    [clipId],
  );
}

export async function rescheduleJob(
  transaction: Transaction,
  { clipId, attemptCount }: Pick<UploadJob, 'clipId' | 'attemptCount'>,
  nextAttemptAtMs: number,
): Promise<void> {
  await transaction.run(
    'UPDATE upload_jobs SET attempt_count = ?, next_attempt_at = ? WHERE clip_id = ?',
    [attemptCount, nextAttemptAtMs, clipId],
  );
  await markJobQueued(transaction, clipId);
}

export async function markJobQueued(transaction: Transaction, clipId: string): Promise<void> {
  await transaction.run(
    `UPDATE clips SET backup_state = 'queued' WHERE id = ? AND backup_state != 'queued' AND ${HAS_JOB}`,
    [clipId],
  );
}

export async function failJob(
  transaction: Transaction,
  clipId: string,
  failureCode: BackupFailureCode,
): Promise<void> {
  await transaction.run(
    `UPDATE clips SET backup_state = 'failed', backup_failure_code = ? WHERE id = ? AND ${HAS_JOB}`,
    [failureCode, clipId],
  );
  await deleteJobs(transaction, [clipId]);
}

/** The clip stays `uploading` until a pull reports the result of the server's processing. */
export async function completeJob(
  transaction: Transaction,
  clipId: string,
  cloudState: CloudState,
): Promise<void> {
  await transaction.run(
    `UPDATE clips SET cloud_state = ?, backup_state = ? WHERE id = ? AND ${HAS_JOB}`,
    [cloudState, cloudState === 'backedUp' ? 'backedUp' : 'uploading', clipId],
  );
  await deleteJobs(transaction, [clipId]);
}

function mapUploadJobRow(row: UploadJobRow): UploadJob {
  return {
    clipId: row.clip_id,
    isShared: row.priority === 1,
    attemptCount: row.attempt_count,
    wasStarted: row.next_attempt_at > 0,
    allowsMobileData: row.allows_mobile_data === 1,
  };
}
