import { noop } from 'es-toolkit';

/**
 * Runs `task` one call at a time. All calls made during a run share the next run, so each caller's
 * promise belongs to a run that started after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let previousRun = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= previousRun.then(() => {
      queuedRun = null;
      return task();
    });
    // The callers of a failed run receive its error; the next run only waits for it.
    previousRun = queuedRun.catch(noop);
    return queuedRun;
  };
}
