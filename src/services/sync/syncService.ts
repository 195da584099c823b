import { createStore, type StoreApi } from 'zustand';

import { getSyncState } from '@/src/db/repositories/sync/syncStateRepository';
import type { Clip, Collection } from '@/src/types/library';

import { isBackupActive } from './isBackupActive';
import type { SyncEngineDependencies } from './syncContext';
import { SyncEngine } from './syncEngine';
import { startSyncTriggers, type SyncTriggerSources } from './syncTriggers';

export interface SyncStatus {
  /** True while this device downloads the account's library for the first time. */
  isRestoring: boolean;
}

/** Every method rejects with a `NetworkError` or an `ApiError` if the exchange fails. */
export interface SyncService {
  statusStore: StoreApi<SyncStatus>;
  /** Syncs the profile, pulls, then pushes. */
  syncAccount(): Promise<void>;
  /** Applies the server's changes, such as the result of a share command. */
  pullChanges(): Promise<void>;
  /**
   * Makes sure that the server has the clips, their tags and their pending edits, even with backup
   * off. Use the returned clips from then on: a duplicate takes the id that the server knows. Clips
   * that were deleted, or whose cloud copies were just removed, are left out.
   */
  publishClips(clipIds: readonly string[]): Promise<Clip[]>;
  /** As `publishClips`, for a collection with all its clips. */
  publishCollection(collectionId: string): Promise<Collection | null>;
  /** Syncs automatically until the returned function is called. */
  start(): () => void;
}

type SyncServiceDependencies = Omit<SyncEngineDependencies, 'isBackupActive'> & SyncTriggerSources;

export function createSyncService(dependencies: SyncServiceDependencies): SyncService {
  const { database, profile } = dependencies;
  const statusStore = createStore<SyncStatus>(() => ({ isRestoring: false }));
  const engine = new SyncEngine({
    ...dependencies,
    isBackupActive: () => isBackupActive(dependencies),
  });

  async function syncLibrary(): Promise<void> {
    await engine.pullChanges();
    await engine.pushChanges();
  }

  async function syncAccount(): Promise<void> {
    const { hasCompletedPull } = await getSyncState(database);
    statusStore.setState({ isRestoring: !hasCompletedPull });
    try {
      await Promise.all([profile.syncProfile(), engine.pullChanges()]);
    } finally {
      statusStore.setState({ isRestoring: false });
    }
    await engine.pushChanges();
  }

  return {
    statusStore,
    syncAccount,
    pullChanges: () => engine.pullChanges(),
    publishClips: (clipIds) => engine.publishClips(clipIds),
    publishCollection: (collectionId) => engine.publishCollection(collectionId),
    start: () =>
      startSyncTriggers(dependencies, {
        syncAccount,
        syncLibrary,
        hasUnsentChanges: () => engine.hasUnsentChanges(),
      }),
  };
}
