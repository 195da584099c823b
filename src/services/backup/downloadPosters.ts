import { compact } from 'es-toolkit';

import { type ApiClient, unwrapResponse } from '@/src/api/client';
import { NetworkError } from '@/src/api/errors';
import type { Schemas } from '@/src/api/types';
import type { Database, Transaction } from '@/src/db/connection';
import { updateLocalClipFields } from '@/src/db/repositories/clipRepository';
import { findLinkByClipId, setThumbnailStale } from '@/src/db/repositories/localVideoRepository';
import type { DeviceAdapters } from '@/src/device/adapters';
import { getThumbnailPath } from '@/src/device/storagePaths';
import { deleteOrphanedFiles } from '@/src/services/library/deleteOrphanedFiles';

type Poster = Schemas['PosterUrl'] & { path: string };

export interface PosterDependencies {
  userId: string;
  api: ApiClient;
  database: Database;
  device: DeviceAdapters;
}

async function downloadPoster(
  { device, userId }: PosterDependencies,
  poster: Schemas['PosterUrl'],
): Promise<Poster> {
  const timeSec = ((poster.trimStartSec ?? 0) + (poster.trimEndSec ?? 0)) / 2;
  const path = getThumbnailPath(userId, poster.clipId, timeSec);
  await device.fileTransfer.downloadFile({ url: poster.url, destinationPath: path });
  return { ...poster, path };
}

/** Returns the path of the file that is no longer needed, if there is one. */
async function saveAsThumbnail(transaction: Transaction, poster: Poster): Promise<string | null> {
  const clip = await findLinkByClipId(transaction, poster.clipId);
  if (!clip) return poster.path;
  const isStale =
    clip.trimStartSec !== poster.trimStartSec || clip.trimEndSec !== poster.trimEndSec;
  await updateLocalClipFields(transaction, [clip.id], { thumbnailPath: poster.path });
  await setThumbnailStale(transaction, clip.id, isStale);
  return clip.thumbnailPath === poster.path ? null : clip.thumbnailPath;
}

/** Makes one API request and one transaction. If a download fails, it saves the others and rejects. */
export async function downloadPosters(
  dependencies: PosterDependencies,
  clipIds: string[],
): Promise<void> {
  const { api, database, device } = dependencies;
  const { results } = unwrapResponse(await api.POST('/poster-urls', { body: { clipIds } }));
  const downloads = await Promise.allSettled(
    results.map((poster) => downloadPoster(dependencies, poster)),
  );
  const successes = downloads.filter((download) => download.status === 'fulfilled');

  const unusedPaths = await database.runTransaction(async (transaction) => {
    const paths = [];
    for (const { value } of successes) paths.push(await saveAsThumbnail(transaction, value));
    return compact(paths);
  });
  await deleteOrphanedFiles(device, unusedPaths);

  const failure = downloads.find((download) => download.status === 'rejected');
  if (failure) throw new NetworkError('Poster download failed', { cause: failure.reason });
}
