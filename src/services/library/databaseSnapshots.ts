import type { RecoverableDatabase } from '@/src/db/recovery';
import type { CrashReporter } from '@/src/device/crashReporter';
import type { AppStateStore } from '@/src/store/appStateStore';
import { combineCleanups } from '@/src/utils/combineCleanups';

interface SnapshotDependencies {
  database: Pick<RecoverableDatabase, 'saveSnapshot' | 'subscribe'>;
  appStateStore: AppStateStore;
  crashReporter: Pick<CrashReporter, 'reportError'>;
}

const FOREGROUND_DELAY_MS = 5 * 60_000;

/**
 * Saves a snapshot of a changed database when the app leaves the foreground. A crash skips that, so
 * it also saves five minutes after a change; no sooner, because a snapshot blocks other queries.
 */
export function startDatabaseSnapshots({
  database,
  appStateStore,
  crashReporter,
}: SnapshotDependencies): () => void {
  let isSnapshotStale = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function markSnapshotStale(): void {
    isSnapshotStale = true;
    timer ??= setTimeout(saveSnapshot, FOREGROUND_DELAY_MS);
  }

  function saveSnapshot(): void {
    clearTimeout(timer);
    timer = undefined;
    isSnapshotStale = false;
    database.saveSnapshot().catch((error: unknown) => {
      isSnapshotStale = true;
      crashReporter.reportError(error);
    });
  }

  // The previous process may have been killed before its snapshot.
  markSnapshotStale();
  return combineCleanups([
    database.subscribe(markSnapshotStale),
    appStateStore.subscribe(({ isForeground }) => {
      if (!isForeground && isSnapshotStale) saveSnapshot();
    }),
    () => clearTimeout(timer),
  ]);
}
