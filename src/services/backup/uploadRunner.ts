import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { findDueJob } from '@/src/db/repositories/uploadJobRepository';
import type { TransferProgress } from '@/src/device/fileTransfer';
import type { UploadJob, UploadProgress } from '@/src/types/backup';

import { runUploadJob } from './runUploadJob';
import type { UploadDependencies } from './uploadDependencies';
import { getJobFilter } from './uploadPolicy';

interface UploadRunner {
  progressStore: StoreApi<UploadProgress>;
  /** Runs until no job is due or `runSignal` aborts; without a signal, only in the foreground. */
  runDueJobs(runSignal?: AbortSignal): Promise<void>;
}

const IDLE_PROGRESS: UploadProgress = { activeClipId: null, fraction: 0, uploadedCount: 0 };

/** Runs one job at a time, also when a background run overlaps the foreground. */
export function createUploadRunner(dependencies: UploadDependencies): UploadRunner {
  const { appStateStore, database } = dependencies;
  const mutex = new Mutex();
  const progressStore = createStore(() => IDLE_PROGRESS);

  async function findNextJob(runSignal?: AbortSignal): Promise<UploadJob | null> {
    const canRun = runSignal ? !runSignal.aborted : appStateStore.getState().isForeground;
    const filter = getJobFilter(dependencies);
    return canRun && filter ? findDueJob(database, filter, Date.now()) : null;
  }

  function reportProgress({ transferredBytes, totalBytes }: TransferProgress): void {
    const fraction = totalBytes > 0 ? Math.floor((transferredBytes / totalBytes) * 100) / 100 : 0;
    if (fraction !== progressStore.getState().fraction) progressStore.setState({ fraction });
  }

  async function runJob(job: UploadJob, runSignal?: AbortSignal): Promise<void> {
    progressStore.setState({ activeClipId: job.clipId, fraction: 0 });
    const isUploaded = await runUploadJob(dependencies, job, reportProgress, runSignal);
    if (!isUploaded) return;
    progressStore.setState(({ uploadedCount }) => ({
      uploadedCount: uploadedCount + 1,
      fraction: 0,
    }));
  }

  async function drainQueue(runSignal?: AbortSignal): Promise<void> {
    try {
      let job = await findNextJob(runSignal);
      while (job) {
        await runJob(job, runSignal);
        job = await findNextJob(runSignal);
      }
    } finally {
      progressStore.setState(IDLE_PROGRESS, true);
    }
  }

  return {
    progressStore,
    runDueJobs: (runSignal) => mutex.runExclusive(() => drainQueue(runSignal)),
  };
}
