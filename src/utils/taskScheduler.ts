import { computeBackoffDelayMs } from '@/src/utils/backoff';

const MIN_INTERVAL_MS = 300;
const MAX_RETRY_DELAY_MS = 60_000;

export interface TaskScheduler {
  requestRun(): void;
  stop(): void;
}

/**
 * Runs `task` on request, never concurrently. Requests during a run, or in the short interval after
 * it, cause one more run. A failed run is retried with backoff, or sooner on request.
 */
export function createTaskScheduler(
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): TaskScheduler {
  let state: 'idle' | 'busy' | 'stopped' = 'idle';
  let isRunRequested = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runTask(): Promise<void> {
    try {
      await task();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      // Sign-out closes the database under a run in progress.
      if (state !== 'stopped') onError(error);
    }
    if (state !== 'stopped') timer = setTimeout(scheduleNextRun, MIN_INTERVAL_MS);
  }

  function scheduleNextRun(): void {
    state = 'idle';
    if (isRunRequested) requestRun();
    else if (failureCount > 0) {
      timer = setTimeout(requestRun, computeBackoffDelayMs(failureCount - 1, MAX_RETRY_DELAY_MS));
    }
  }

  function requestRun(): void {
    isRunRequested = state === 'busy';
    if (state !== 'idle') return;
    state = 'busy';
    clearTimeout(timer);
    void runTask();
  }

  return {
    requestRun,
    stop() {
      state = 'stopped';
      clearTimeout(timer);
    },
  };
}
