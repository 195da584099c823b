import { findDueJob, findJobByClipId } from '@/src/db/repositories/uploadJobRepository';
import type { UploadJob } from '@/src/types/backup';
import { coalesceCalls } from '@/src/utils/coalesceCalls';

import type { UploadDependencies } from './uploadDependencies';
import {
  getJobFilter,
  getSessionType,
  isJobAllowed,
  type SessionType,
  subscribeToUploadConditions,
} from './uploadPolicy';

interface AttemptMonitor {
  sessionType: SessionType;
  /** Aborts when the attempt must stop. */
  signal: AbortSignal;
  /** Whether a failure is explained by an abort or a suspension, and so uses no attempt. */
  wasInterrupted(): boolean;
  stop(): void;
}

/** `runSignal` aborts when the system ends a background run. */
export function startAttemptMonitor(
  dependencies: UploadDependencies,
  startedJob: UploadJob,
  runSignal?: AbortSignal,
): AttemptMonitor {
  const { appStateStore, database, device } = dependencies;
  const controller = new AbortController();
  const abortAttempt = (): void => controller.abort();
  const sessionType = getSessionType(dependencies, startedJob);
  let wasSuspended = false;

  function isStillAllowed(job: UploadJob): boolean {
    const isSessionAllowed =
      sessionType === 'foreground' || getSessionType(dependencies, job) === 'background';
    return isSessionAllowed && isJobAllowed(dependencies, job);
  }

  async function isPreemptedBySharedClip(job: UploadJob): Promise<boolean> {
    const filter = getJobFilter(dependencies);
    if (job.isShared || !filter) return false;
    const sharedFilter = { ...filter, includesUnshared: false };
    const sharedJob = await findDueJob(database, sharedFilter, Date.now());
    return sharedJob !== null && sharedJob.clipId !== job.clipId;
  }

  const checkJob = coalesceCalls(async () => {
    // Checked without the database, which account deletion closes.
    if (!getJobFilter(dependencies)) return abortAttempt();
    const job = await findJobByClipId(database, startedJob.clipId);
    if (!job || !isStillAllowed(job) || (await isPreemptedBySharedClip(job))) abortAttempt();
  });

  const unsubscribeFromConditions = subscribeToUploadConditions(dependencies, () => {
    checkJob().catch((error: unknown) => device.crashReporter.reportError(error));
  });
  const unsubscribeFromAppState = appStateStore.subscribe(({ isForeground }) => {
    wasSuspended ||= !isForeground;
  });
  // A background session continues after the run, and its result is collected later.
  if (sessionType === 'foreground') runSignal?.addEventListener('abort', abortAttempt);

  return {
    sessionType,
    signal: controller.signal,
    wasInterrupted: () => controller.signal.aborted || wasSuspended || !getJobFilter(dependencies),
    stop() {
      unsubscribeFromConditions();
      unsubscribeFromAppState();
      runSignal?.removeEventListener('abort', abortAttempt);
    },
  };
}
