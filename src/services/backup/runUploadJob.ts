import { minutesToMilliseconds } from 'date-fns';

import {
  completeJob,
  failJob,
  markJobQueued,
  rescheduleJob,
} from '@/src/db/repositories/uploadJobRepository';
import type { TransferProgress } from '@/src/device/fileTransfer';
import type { UploadJob } from '@/src/types/backup';

import { startAttemptMonitor } from './attemptMonitor';
import { uploadClip } from './uploadClip';
import type { UploadDependencies } from './uploadDependencies';
import { getFailureCode, isApiUnreachable, isPermanentRejection } from './uploadErrors';

const RETRY_DELAYS_MS = [1, 5, 30].map(minutesToMilliseconds);

function recordFailure(
  { database, device }: UploadDependencies,
  { clipId, attemptCount }: UploadJob,
  error: unknown,
): Promise<void> {
  const failureCode = getFailureCode(error);
  if (failureCode === null) device.crashReporter.reportError(error);
  const delayMs = isPermanentRejection(error) ? undefined : RETRY_DELAYS_MS[attemptCount];
  const failedJob = { clipId, attemptCount: attemptCount + 1 };
  return database.runTransaction((transaction) =>
    delayMs === undefined
      ? failJob(transaction, clipId, failureCode ?? 'upload_failed')
      : rescheduleJob(transaction, failedJob, Date.now() + delayMs),
  );
}

/**
 * Makes one attempt, records its outcome, and returns whether the server now has the video. Rejects
 * if the API is unreachable, which leaves the job as it was.
 */
export async function runUploadJob(
  dependencies: UploadDependencies,
  job: UploadJob,
  onProgress: (progress: TransferProgress) => void,
  runSignal?: AbortSignal,
): Promise<boolean> {
  const { database } = dependencies;
  const monitor = startAttemptMonitor(dependencies, job, runSignal);
  const { sessionType, signal } = monitor;
  try {
    const cloudState = await uploadClip(dependencies, job, { sessionType, signal, onProgress });
    if (cloudState === null) return false;
    await database.runTransaction((transaction) =>
      completeJob(transaction, job.clipId, cloudState),
    );
    return true;
  } catch (error) {
    if (isApiUnreachable(error) || monitor.wasInterrupted()) {
      await database.runTransaction((transaction) => markJobQueued(transaction, job.clipId));
    } else {
      await recordFailure(dependencies, job, error);
    }
    if (isApiUnreachable(error)) throw error;
    return false;
  } finally {
    monitor.stop();
  }
}
