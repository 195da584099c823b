import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import {
  allowMobileData,
  findDueJob,
  findNextAttemptTime,
  reconcileUploadJobs,
  requeueFailedClips,
} from '@/src/db/repositories/uploadJobRepository';
import type { TransferProgress } from '@/src/device/fileTransfer';
import { reportUnexpectedError } from '@/src/services/reportUnexpectedError';
import { isBackupActive } from '@/src/services/sync/isBackupActive';
import { createSyncScheduler } from '@/src/services/sync/syncScheduler';
import type { UploadJob } from '@/src/types/backup';

import { runUploadJob } from './runUploadJob';
import type { UploadDependencies } from './uploadDependencies';
import { getJobFilter, subscribeToUploadConditions } from './uploadPolicy';

export interface UploadProgress {
  activeClipId: string | null;
  /** The sent share of the active clip, from 0 to 1 in steps of 0.01. */
  fraction: number;
  /** The clips uploaded since the queue was last idle. */
  uploadedCount: number;
}

const IDLE_PROGRESS: UploadProgress = { activeClipId: null, fraction: 0, uploadedCount: 0 };

/**
 * Uploads, one at a time, the local videos that backup or sharing needs. Nothing enqueues a clip
 * explicitly: the jobs follow from the clips' rows and the backup settings.
 */
export class UploadQueue {
  readonly progressStore = createStore(() => IDLE_PROGRESS);
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: UploadDependencies) {}

  /** Uploads while the app is in the foreground, until the returned function is called. */
  start(): () => void {
    const { database, device } = this.dependencies;
    const reportError = (error: unknown): void =>
      reportUnexpectedError(device.crashReporter, error);
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const uploader = createSyncScheduler(async () => {
      const startedAtMs = Date.now();
      await this.runDueJobs();
      const attemptAtMs = await findNextAttemptTime(database, startedAtMs);
      clearTimeout(retryTimer);
      if (attemptAtMs !== null)
        retryTimer = setTimeout(uploader.requestRun, attemptAtMs - Date.now());
    }, reportError);
    // A separate scheduler, so that new clips are queued while a long upload runs.
    const reconciler = createSyncScheduler(async () => {
      await this.reconcileJobs();
      uploader.requestRun();
    }, reportError);

    const unsubscribe = subscribeToUploadConditions(this.dependencies, reconciler.requestRun);
    reconciler.requestRun();
    device.backgroundTask.register().catch(reportError);
    return () => {
      unsubscribe();
      reconciler.stop();
      uploader.stop();
      clearTimeout(retryTimer);
    };
  }

  /** Uploads until no job is due or `signal` aborts. */
  async runInBackground(signal: AbortSignal): Promise<void> {
    await this.reconcileJobs();
    await this.runDueJobs(signal);
  }

  /** Gives each failed clip of `clipIds` a new set of attempts. */
  retryClips(clipIds: readonly string[]): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) =>
      requeueFailedClips(transaction, clipIds, Date.now()),
    );
  }

  /** Exempts the queued clips of `clipIds` from Wi-Fi-only. */
  async allowMobileData(clipIds: readonly string[]): Promise<void> {
    await this.reconcileJobs();
    await this.dependencies.database.runTransaction((transaction) =>
      allowMobileData(transaction, clipIds),
    );
  }

  private reconcileJobs(): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) =>
      reconcileUploadJobs(transaction, isBackupActive(this.dependencies)),
    );
  }

  private runDueJobs(runSignal?: AbortSignal): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        let job = await this.findNextJob(runSignal);
        while (job) {
          await this.runJob(job, runSignal);
          job = await this.findNextJob(runSignal);
        }
      } finally {
        this.progressStore.setState(IDLE_PROGRESS, true);
      }
    });
  }

  private async findNextJob(runSignal?: AbortSignal): Promise<UploadJob | null> {
    const { appStateStore, database } = this.dependencies;
    const canRun = runSignal ? !runSignal.aborted : appStateStore.getState().isForeground;
    const filter = getJobFilter(this.dependencies);
    return canRun && filter ? findDueJob(database, filter, Date.now()) : null;
  }

  private async runJob(job: UploadJob, runSignal?: AbortSignal): Promise<void> {
    const { getState, setState } = this.progressStore;
    const reportProgress = ({ transferredBytes, totalBytes }: TransferProgress): void => {
      const fraction = totalBytes > 0 ? Math.floor((transferredBytes / totalBytes) * 100) / 100 : 0;
      if (fraction !== getState().fraction) setState({ fraction });
    };
    setState({ activeClipId: job.clipId, fraction: 0 });
    const isUploaded = await runUploadJob(this.dependencies, job, reportProgress, runSignal);
    if (isUploaded) setState({ uploadedCount: getState().uploadedCount + 1, fraction: 0 });
  }
}
