import { updateLocalClipFields } from '@/src/db/repositories/clipRepository';
import {
  type ClipVideoLink,
  findLinkByClipId,
  findLinkWithStaleThumbnail,
  setThumbnailStale,
} from '@/src/db/repositories/localVideoRepository';
import { StorageFullError, VideoUnavailableError } from '@/src/device/errors';
import { getLocalVideo, type LocalVideo } from '@/src/device/localVideo';
import { getThumbnailPath } from '@/src/device/storagePaths';
import type { ImportDependencies } from '@/src/services/import/importDependencies';
import { deleteOrphanedFiles } from '@/src/services/library/deleteOrphanedFiles';

type ThumbnailClip = Pick<ClipVideoLink, 'id' | 'durationSec'> &
  Partial<Pick<ClipVideoLink, 'trimStartSec' | 'trimEndSec'>>;

/** The middle of a clip shows the lift; its first frame shows the walk to the bar. */
function getThumbnailTime(clip: ThumbnailClip): number {
  return ((clip.trimStartSec ?? 0) + (clip.trimEndSec ?? clip.durationSec)) / 2;
}

/** Returns the path of the new file. */
export async function createClipThumbnail(
  { userId, device }: ImportDependencies,
  clip: ThumbnailClip,
  video: LocalVideo,
): Promise<string> {
  const timeSec = getThumbnailTime(clip);
  const destinationPath = getThumbnailPath(userId, clip.id, timeSec);
  await device.photoLibrary.createThumbnail({ video, timeSec, destinationPath });
  return destinationPath;
}

async function refreshThumbnail(
  dependencies: ImportDependencies,
  clip: ClipVideoLink,
): Promise<void> {
  const video = getLocalVideo(clip);
  if (!video) throw new VideoUnavailableError(`Clip id=${clip.id} has no local video`);
  const thumbnailPath = await createClipThumbnail(dependencies, clip, video);

  const unusedPath = await dependencies.database.runTransaction(async (transaction) => {
    // The clip may have been removed or trimmed again while the frame was decoded.
    const current = await findLinkByClipId(transaction, clip.id);
    if (!current) return thumbnailPath;
    const isStale = getThumbnailTime(current) !== getThumbnailTime(clip);
    await updateLocalClipFields(transaction, [clip.id], { thumbnailPath });
    await setThumbnailStale(transaction, clip.id, isStale);
    return current.thumbnailPath === thumbnailPath ? null : current.thumbnailPath;
  });
  if (unusedPath !== null) await deleteOrphanedFiles(dependencies.device, [unusedPath]);
}

/**
 * Regenerates the thumbnails of local clips whose trim changed. A clip that fails is added to
 * `failedClipIds` and skipped for as long as it stays there.
 */
export async function refreshStaleThumbnails(
  dependencies: ImportDependencies,
  failedClipIds: Set<string>,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const clip = await findLinkWithStaleThumbnail(dependencies.database, [...failedClipIds]);
    if (!clip) return;
    try {
      await refreshThumbnail(dependencies, clip);
    } catch (error) {
      failedClipIds.add(clip.id);
      if (!(error instanceof VideoUnavailableError || error instanceof StorageFullError))
        throw error;
    }
  }
}
