import type { RecoverableDatabase } from '@/src/db/recovery';
import type { CrashReporter } from '@/src/device/crashReporter';
import type { AppStateStore } from '@/src/store/appStateStore';

interface SnapshotDependencies {
  database: Pick<RecoverableDatabase, 'saveSnapshot' | 'subscribe'>;
  appStateStore: AppStateStore;
  crashReporter: Pick<CrashReporter, 'reportError'>;
}

/**
 * Saves a snapshot when the app leaves the foreground with changes, since no screen is waiting for
 * the database then. Returns the stop function.
 */
export function startDatabaseSnapshots({
  database,
  appStateStore,
  crashReporter,
}: SnapshotDependencies): () => void {
  // The previous process may have been killed before its snapshot.
  let isSnapshotStale = true;

  const unsubscribeFunctions = [
    database.subscribe(() => {
      isSnapshotStale = true;
    }),
    appStateStore.subscribe(({ isForeground }) => {
      if (isForeground || !isSnapshotStale) return;
      isSnapshotStale = false;
      database.saveSnapshot().catch((error: unknown) => {
        isSnapshotStale = true;
        crashReporter.reportError(error);
      });
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
