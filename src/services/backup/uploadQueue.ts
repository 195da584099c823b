import type { StoreApi } from 'zustand';

import { allowMobileData, findNextAttemptTime } from '@/src/db/repositories/uploadJobRepository';
import {
  reconcileUploadJobs,
  requeueFailedClips,
} from '@/src/db/repositories/uploadQueueRepository';
import { reportUnexpectedError } from '@/src/services/reportUnexpectedError';
import { isBackupActive } from '@/src/services/sync/isBackupActive';
import type { UploadProgress } from '@/src/types/backup';
import { combineCleanups } from '@/src/utils/combineCleanups';
import { createTaskScheduler } from '@/src/utils/taskScheduler';

import type { UploadDependencies } from './uploadDependencies';
import { subscribeToUploadConditions } from './uploadPolicy';
import { createUploadRunner } from './uploadRunner';

/**
 * Uploads, one at a time, the local videos that backup or sharing needs. Nothing enqueues a clip
 * explicitly: the jobs follow from the clips' rows and the backup settings.
 */
export interface UploadQueue {
  progressStore: StoreApi<UploadProgress>;
  /** Uploads while the app is in the foreground, until the returned function is called. */
  start(): () => void;
  /** Uploads until no job is due or `signal` aborts. */
  runInBackground(signal: AbortSignal): Promise<void>;
  /** Gives each failed clip of `clipIds` a new set of attempts. */
  retryClips(clipIds: readonly string[]): Promise<void>;
  /** Exempts the queued clips of `clipIds` from Wi-Fi-only. */
  allowMobileData(clipIds: readonly string[]): Promise<void>;
}

export function createUploadQueue(dependencies: UploadDependencies): UploadQueue {
  const { database, device } = dependencies;
  const { progressStore, runDueJobs } = createUploadRunner(dependencies);
  const reportError = (error: unknown): void => reportUnexpectedError(device.crashReporter, error);

  function reconcileJobs(): Promise<void> {
    return database.runTransaction((transaction) =>
      reconcileUploadJobs(transaction, isBackupActive(dependencies)),
    );
  }

  function start(): () => void {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const uploader = createTaskScheduler(async () => {
      const startedAtMs = Date.now();
      await runDueJobs();
      const attemptAtMs = await findNextAttemptTime(database, startedAtMs);
      clearTimeout(retryTimer);
      if (attemptAtMs === null) return;
      retryTimer = setTimeout(uploader.requestRun, attemptAtMs - Date.now());
    }, reportError);
    // A separate scheduler, so that new clips are queued while a long upload runs.
    const reconciler = createTaskScheduler(async () => {
      await reconcileJobs();
      uploader.requestRun();
    }, reportError);

    reconciler.requestRun();
    device.backgroundTask.register().catch(reportError);
    return combineCleanups([
      subscribeToUploadConditions(dependencies, reconciler.requestRun),
      reconciler.stop,
      uploader.stop,
      () => clearTimeout(retryTimer),
    ]);
  }

  return {
    progressStore,
    start,
    async runInBackground(signal) {
      await reconcileJobs();
      await runDueJobs(signal);
    },
    retryClips: (clipIds) =>
      database.runTransaction((transaction) =>
        requeueFailedClips(transaction, clipIds, Date.now()),
      ),
    async allowMobileData(clipIds) {
      await reconcileJobs();
      await database.runTransaction((transaction) => allowMobileData(transaction, clipIds));
    },
  };
}
