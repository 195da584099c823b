import { createStore, type StoreApi } from 'zustand';

import { getSyncState } from '@/src/db/repositories/sync/syncStateRepository';
import type { Clip } from '@/src/types/library';

import { isBackupActive } from './isBackupActive';
import type { SyncEngineDependencies } from './syncContext';
import { SyncEngine } from './syncEngine';
import { startSyncTriggers, type SyncTriggerSources } from './syncTriggers';

interface SyncStatus {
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
   * that were deleted are left out.
   */
  publishClips(clipIds: readonly string[]): Promise<Clip[]>;
  /** As `publishClips`, but creates the clip only if the server confirms that backup is still on. */
  publishClipForUpload(clipId: string): Promise<Clip | null>;
  /** As `publishClips`, for a collection. It creates none of the collection's clips. */
  publishCollection(collectionId: string): Promise<void>;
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

  async function publishClipForUpload(clipId: string): Promise<Clip | null> {
    await profile.syncProfile();
    const [clip] = await engine.publishClips([clipId], () => isBackupActive(dependencies));
    return clip ?? null;
  }

  return {
    statusStore,
    syncAccount,
    publishClipForUpload,
    pullChanges: () => engine.pullChanges(),
    publishClips: (clipIds) => engine.publishClips(clipIds),
    publishCollection: (collectionId) => engine.publishCollection(collectionId),
    start: () =>
      startSyncTriggers(dependencies, {
        syncAccount,
        syncLibrary,
        syncProfile: profile.syncProfile,
        hasUnsentChanges: () => engine.hasUnsentChanges(),
      }),
  };
}
