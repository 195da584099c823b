import { difference, uniq } from 'es-toolkit';

import { filterClipIdsNeedingPoster } from '@/src/db/repositories/backupRepository';
import { reportUnexpectedError } from '@/src/services/reportUnexpectedError';
import type { ConnectivityStore } from '@/src/store/connectivityStore';
import { combineCleanups } from '@/src/utils/combineCleanups';
import { createTaskScheduler, type TaskScheduler } from '@/src/utils/taskScheduler';

import { downloadPosters, type PosterDependencies } from './downloadPosters';

/**
 * Stores the server's poster as the thumbnail of each cloud-only clip that is on screen. A new phone
 * with a large library thus downloads only the posters that its user scrolls to.
 */
export interface PosterService {
  /** Downloads posters until the returned function is called. */
  start(): () => void;
  /** Keeps the thumbnail of `clipId` current until the returned function is called. */
  watchClip(clipId: string): () => void;
}

interface PosterServiceDependencies extends PosterDependencies {
  connectivityStore: ConnectivityStore;
}

/** About one screen of tiles. */
const BATCH_SIZE = 12;

export function createPosterService(dependencies: PosterServiceDependencies): PosterService {
  const { connectivityStore, database, device } = dependencies;
  const subscriptions = new Set<{ clipId: string }>();
  let scheduler: TaskScheduler | null = null;

  /** Selects in mount order from the current subscriptions, so tiles scrolled past are skipped. */
  async function selectBatch(excludedIds: string[]): Promise<string[]> {
    const watchedIds = uniq([...subscriptions].map(({ clipId }) => clipId));
    const clipIds = difference(watchedIds, excludedIds);
    if (clipIds.length === 0 || !connectivityStore.getState().isOnline) return [];
    return (await filterClipIdsNeedingPoster(database, clipIds)).slice(0, BATCH_SIZE);
  }

  async function downloadMissingPosters(): Promise<void> {
    const requestedIds: string[] = [];
    let batch = await selectBatch(requestedIds);
    while (batch.length > 0) {
      await downloadPosters(dependencies, batch);
      requestedIds.push(...batch);
      batch = await selectBatch(requestedIds);
    }
  }

  return {
    start() {
      scheduler = createTaskScheduler(downloadMissingPosters, (error) =>
        reportUnexpectedError(device.crashReporter, error),
      );
      scheduler.requestRun();
      return combineCleanups([
        database.subscribe(scheduler.requestRun),
        connectivityStore.subscribe(scheduler.requestRun),
        scheduler.stop,
      ]);
    },
    watchClip(clipId) {
      const subscription = { clipId };
      subscriptions.add(subscription);
      // Deferred, so that the tiles of one render share a run.
      setTimeout(() => scheduler?.requestRun(), 0);
      return () => subscriptions.delete(subscription);
    },
  };
}
