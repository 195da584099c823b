import type { Mutex } from 'async-mutex';
import { debounce } from 'es-toolkit';

import { findLatestUnlinkedClipId } from '@/src/db/repositories/localVideoRepository';
import { checkAvailability } from '@/src/services/import/availabilityCheck';
import { refreshStaleThumbnails } from '@/src/services/import/clipThumbnails';
import type { ImportDependencies } from '@/src/services/import/importDependencies';
import { coalesceCalls } from '@/src/utils/coalesceCalls';

/** Lets the first screens load before the whole library is checked. */
const LAUNCH_DELAY_MS = 3000;
const DEBOUNCE_MS = 200;

/** Watches the photo library and the database, and returns the function that stops watching. */
export function startLocalVideoMonitor(
  dependencies: ImportDependencies,
  linkMutex: Mutex,
): () => void {
  const { database, device } = dependencies;
  const abortController = new AbortController();
  const { signal } = abortController;
  const failedThumbnailClipIds = new Set<string>();
  // Undefined until the launch check, which covers every clip that is unlinked by then.
  let checkedUnlinkedClipId: string | null | undefined;

  function createTrigger(check: () => Promise<void>): () => void {
    const runCheck = coalesceCalls(() =>
      check().catch((error: unknown) => {
        // A check that outlives sign-out can find the database closed.
        if (!signal.aborted) device.crashReporter.reportError(error);
      }),
    );
    return debounce(runCheck, DEBOUNCE_MS, { signal });
  }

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

  const triggerLibraryCheck = createTrigger(checkLibrary);
  const triggerChangeCheck = createTrigger(checkDatabaseChanges);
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
