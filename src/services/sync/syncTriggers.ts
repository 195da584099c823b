import type { RealtimeClient } from '@/src/api/realtimeClient';
import type { Database } from '@/src/db/connection';
import { getSyncState } from '@/src/db/repositories/sync/syncStateRepository';
import type { CrashReporter } from '@/src/device/crashReporter';
import { reportUnexpectedError } from '@/src/services/reportUnexpectedError';
import type { AppStateStore } from '@/src/store/appStateStore';
import type { ConnectivityStore } from '@/src/store/connectivityStore';
import type { PreferencesStore } from '@/src/store/preferencesStore';
import type { ProfileStore } from '@/src/store/profileStore';
import { combineCleanups } from '@/src/utils/combineCleanups';
import { createTaskScheduler } from '@/src/utils/taskScheduler';

/** Bounds the delay that a lost `sync` event or an unavailable WebSocket can cause. */
const POLL_INTERVAL_MS = 60_000;

export interface SyncTriggerSources {
  database: Database;
  realtime: Pick<RealtimeClient, 'subscribe'>;
  appStateStore: AppStateStore;
  connectivityStore: ConnectivityStore;
  preferencesStore: PreferencesStore;
  profileStore: ProfileStore;
  crashReporter: CrashReporter;
}

interface SyncActions {
  syncAccount(): Promise<void>;
  syncLibrary(): Promise<void>;
  syncProfile(): Promise<void>;
  hasUnsentChanges(): Promise<boolean>;
}

/** Syncs at once, and then whenever either side may have changed. Returns the stop function. */
export function startSyncTriggers(sources: SyncTriggerSources, actions: SyncActions): () => void {
  const { database, realtime, appStateStore, connectivityStore, profileStore } = sources;
  // Counters instead of flags: a request survives a failed run, and one made during a run.
  let requestedRefreshCount = 0;
  let completedRefreshCount = 0;
  let announcedRevision = 0;

  async function hasUnpulledChanges(): Promise<boolean> {
    return announcedRevision > (await getSyncState(database)).cursor;
  }

  async function syncStaleData(): Promise<void> {
    if (!connectivityStore.getState().isOnline) return;
    const refreshCount = requestedRefreshCount;
    if (refreshCount > completedRefreshCount) {
      await actions.syncAccount();
      completedRefreshCount = refreshCount;
    } else if ((await hasUnpulledChanges()) || (await actions.hasUnsentChanges())) {
      await actions.syncLibrary();
    }
    if (await actions.hasUnsentChanges()) requestRun();
  }

  const reportError = (error: unknown): void => reportUnexpectedError(sources.crashReporter, error);
  const { requestRun, stop } = createTaskScheduler(syncStaleData, reportError);
  // A separate scheduler, so that a long push stops as soon as another device turns backup off.
  const profileScheduler = createTaskScheduler(actions.syncProfile, reportError);

  function requestRefresh(): void {
    requestedRefreshCount += 1;
    requestRun();
  }

  function requestRefreshInForeground(): void {
    if (appStateStore.getState().isForeground) requestRefresh();
  }

  const pollTimer = setInterval(requestRefreshInForeground, POLL_INTERVAL_MS);
  requestRefresh();
  return combineCleanups([
    appStateStore.subscribe(requestRefreshInForeground),
    connectivityStore.subscribe(requestRefresh),
    realtime.subscribe('ready', requestRefresh),
    realtime.subscribe('accountChanged', profileScheduler.requestRun),
    realtime.subscribe('sync', ({ revision }) => {
      announcedRevision = Math.max(announcedRevision, revision);
      requestRun();
    }),
    database.subscribe(requestRun),
    profileStore.subscribe((state, previousState) => {
      if (state.profile.backupEnabled !== previousState.profile.backupEnabled) requestRun();
    }),
    sources.preferencesStore.subscribe(requestRun),
    () => clearInterval(pollTimer),
    stop,
    profileScheduler.stop,
  ]);
}
