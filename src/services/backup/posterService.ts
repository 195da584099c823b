import { compact, difference, uniq } from 'es-toolkit';

import { type ApiClient, unwrapResponse } from '@/src/api/client';
import { NetworkError } from '@/src/api/errors';
import type { Schemas } from '@/src/api/types';
import type { Database, Transaction } from '@/src/db/connection';
import { filterClipIdsNeedingPoster } from '@/src/db/repositories/backupRepository';
import { updateLocalClipFields } from '@/src/db/repositories/clipRepository';
import { findLinkByClipId, setThumbnailStale } from '@/src/db/repositories/localVideoRepository';
import type { DeviceAdapters } from '@/src/device/adapters';
import { getThumbnailPath } from '@/src/device/storagePaths';
import { deleteOrphanedFiles } from '@/src/services/clipRemoval';
import { reportUnexpectedError } from '@/src/services/reportUnexpectedError';
import { createSyncScheduler, type SyncScheduler } from '@/src/services/sync/syncScheduler';
import type { ConnectivityStore } from '@/src/store/connectivityStore';

type Poster = Schemas['PosterUrl'] & { path: string };

interface PosterDependencies {
  userId: string;
  api: ApiClient;
  database: Database;
  device: DeviceAdapters;
  connectivityStore: ConnectivityStore;
}

/** About one screen of tiles. Each batch is one request and one transaction. */
const BATCH_SIZE = 12;

/** Returns the path of the file that is no longer needed, if there is one. */
async function adoptPoster(transaction: Transaction, poster: Poster): Promise<string | null> {
  const clip = await findLinkByClipId(transaction, poster.clipId);
  if (!clip) return poster.path;
  const isStale =
    clip.trimStartSec !== poster.trimStartSec || clip.trimEndSec !== poster.trimEndSec;
  await updateLocalClipFields(transaction, [clip.id], { thumbnailPath: poster.path });
  await setThumbnailStale(transaction, clip.id, isStale);
  return clip.thumbnailPath === poster.path ? null : clip.thumbnailPath;
}

/**
 * Stores the server's poster as the thumbnail of each cloud-only clip that is on screen. A new phone
 * with a large library thus downloads only the posters that its user scrolls to.
 */
export class PosterService {
  private readonly subscriptions = new Set<{ clipId: string }>();
  private scheduler: SyncScheduler | null = null;

  constructor(private readonly dependencies: PosterDependencies) {}

  /** Downloads posters until the returned function is called. */
  start(): () => void {
    const { connectivityStore, database, device } = this.dependencies;
    const scheduler = createSyncScheduler(
      () => this.downloadMissingPosters(),
      (error) => reportUnexpectedError(device.crashReporter, error),
    );
    const stopFunctions = [
      database.subscribe(scheduler.requestRun),
      connectivityStore.subscribe(scheduler.requestRun),
      scheduler.stop,
    ];
    this.scheduler = scheduler;
    scheduler.requestRun();
    return () => stopFunctions.forEach((stop) => stop());
  }

  /** Keeps the thumbnail of `clipId` current until the returned function is called. */
  watchClip(clipId: string): () => void {
    const subscription = { clipId };
    this.subscriptions.add(subscription);
    // Deferred, so that the tiles of one render share a run.
    setTimeout(() => this.scheduler?.requestRun(), 0);
    return () => this.subscriptions.delete(subscription);
  }

  private async downloadMissingPosters(): Promise<void> {
    const requestedIds: string[] = [];
    let batch = await this.selectBatch(requestedIds);
    while (batch.length > 0) {
      await this.downloadBatch(batch);
      requestedIds.push(...batch);
      batch = await this.selectBatch(requestedIds);
    }
  }

  /** Selects in mount order from the current subscriptions, so tiles scrolled past are skipped. */
  private async selectBatch(excludedIds: string[]): Promise<string[]> {
    const { connectivityStore, database } = this.dependencies;
    const watchedIds = uniq([...this.subscriptions].map(({ clipId }) => clipId));
    const clipIds = difference(watchedIds, excludedIds);
    if (clipIds.length === 0 || !connectivityStore.getState().isOnline) return [];
    return (await filterClipIdsNeedingPoster(database, clipIds)).slice(0, BATCH_SIZE);
  }

  private async downloadBatch(clipIds: string[]): Promise<void> {
    const { api, database, device } = this.dependencies;
    const { results } = unwrapResponse(await api.POST('/poster-urls', { body: { clipIds } }));
    const downloads = await Promise.allSettled(results.map((url) => this.downloadPoster(url)));

    const unusedPaths = await database.runTransaction(async (transaction) => {
      const paths = [];
      for (const download of downloads) {
        if (download.status === 'fulfilled')
          paths.push(await adoptPoster(transaction, download.value));
      }
      return compact(paths);
    });
    await deleteOrphanedFiles(device, unusedPaths);

    const failure = downloads.find((download) => download.status === 'rejected');
    if (failure) throw new NetworkError('Poster download failed', { cause: failure.reason });
  }

  private async downloadPoster(poster: Schemas['PosterUrl']): Promise<Poster> {
    const { device, userId } = this.dependencies;
    const timeSec = ((poster.trimStartSec ?? 0) + (poster.trimEndSec ?? 0)) / 2;
    const path = getThumbnailPath(userId, poster.clipId, timeSec);
    await device.fileTransfer.downloadFile({ url: poster.url, destinationPath: path });
    return { ...poster, path };
  }
}
