import { Mutex } from 'async-mutex';

import { findLatestUnlinkedClipId } from '@/src/db/repositories/localVideoRepository';
import { checkAvailability } from '@/src/services/import/availabilityCheck';
import { refreshStaleThumbnails } from '@/src/services/import/clipThumbnails';
import type { ImportDependencies } from '@/src/services/import/importDependencies';

/** Lets the first screens load before the whole library is checked. */
const LAUNCH_DELAY_MS = 3000;
const COALESCING_DELAY_MS = 200;

/** Returns a trigger for `run`. Runs never overlap, and triggers before a run starts share it. */
function createCoalescedTrigger(
  run: () => Promise<void>,
  signal: AbortSignal,
  onError: (error: unknown) => void,
): () => void {
  const mutex = new Mutex();
  let pendingTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(pendingTimer));

  async function runPending(): Promise<void> {
    pendingTimer = undefined;
    if (!signal.aborted) await run();
  }
  return () => {
    pendingTimer ??= setTimeout(
      () => mutex.runExclusive(runPending).catch(onError),
      COALESCING_DELAY_MS,
    );
  };
}

/** Watches the photo library and the database, and returns the function that stops watching. */
export function startLocalVideoMonitor(
  dependencies: ImportDependencies,
  linkMutex: Mutex,
): () => void {
  const { database, device } = dependencies;
  const abortController = new AbortController();
  const { signal } = abortController;
  const reportError = (error: unknown): void => device.crashReporter.reportError(error);
  const failedThumbnailClipIds = new Set<string>();
  // Undefined until the launch check, which covers every clip that is unlinked by then.
  let checkedUnlinkedClipId: string | null | undefined;

  async function checkLibrary(): Promise<void> {
    checkedUnlinkedClipId = await findLatestUnlinkedClipId(database);
    await checkAvailability(dependencies, linkMutex, signal);
    failedThumbnailClipIds.clear();
    triggerChangeCheck();
  }

  async function checkDatabaseChanges(): Promise<void> {
    const unlinkedClipId = await findLatestUnlinkedClipId(database);
    const hasNewUnlinkedClip = unlinkedClipId !== null && unlinkedClipId !== checkedUnlinkedClipId;
    if (hasNewUnlinkedClip && checkedUnlinkedClipId !== undefined) triggerLibraryCheck();
    await refreshStaleThumbnails(dependencies, failedThumbnailClipIds, signal);
  }

  const triggerLibraryCheck = createCoalescedTrigger(checkLibrary, signal, reportError);
  const triggerChangeCheck = createCoalescedTrigger(checkDatabaseChanges, signal, reportError);
  const launchTimer = setTimeout(triggerLibraryCheck, LAUNCH_DELAY_MS);
  const unsubscribeFromPhotoLibrary = device.photoLibrary.subscribe(triggerLibraryCheck);
  const unsubscribeFromDatabase = database.subscribe(triggerChangeCheck);

  return () => {
    abortController.abort();
    clearTimeout(launchTimer);
    unsubscribeFromPhotoLibrary();
    unsubscribeFromDatabase();
  };
}
