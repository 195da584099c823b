import { compact, difference } from 'es-toolkit';

import type { Transaction } from '@/src/db/connection';
import type { LocalVideo } from '@/src/device/localVideo';
import { getVideoCopyPath } from '@/src/device/storagePaths';
import { createClipThumbnail } from '@/src/services/import/clipThumbnails';
import type { ImportCandidate } from '@/src/services/import/importCandidate';
import type { ImportDependencies } from '@/src/services/import/importDependencies';
import { deleteOrphanedFiles } from '@/src/services/library/deleteOrphanedFiles';
import type { ClipLocalFields, NewClip } from '@/src/types/library';

async function storeVideo(
  { userId, device }: ImportDependencies,
  clipId: string,
  source: ImportCandidate['source'],
): Promise<LocalVideo> {
  if (source.kind === 'asset') return source;
  const path = getVideoCopyPath(userId, clipId, source.video.fileExtension);
  await device.photoLibrary.keepPickedVideo(source.video, path);
  return { kind: 'file', path };
}

/**
 * Writes the files of `clip`, then commits `writeRow`, and returns the size of the video copy that
 * it kept. If any step fails, no row changes and no new file remains. Creating the thumbnail also
 * proves that the video decodes. The commit is silent: the batch notifies the database's subscribers.
 */
export async function attachVideo(
  dependencies: ImportDependencies,
  clip: NewClip,
  { source }: ImportCandidate,
  writeRow: (transaction: Transaction, fields: Partial<ClipLocalFields>) => Promise<void>,
): Promise<number> {
  const { database, device } = dependencies;
  const video = await storeVideo(dependencies, clip.id, source);
  const localAssetId = video.kind === 'asset' ? video.assetId : null;
  const localFilePath = video.kind === 'file' ? video.path : null;
  const oldPaths = compact([clip.thumbnailPath, clip.localFilePath]);
  const newPaths = compact([localFilePath]);

  try {
    const thumbnailPath = await createClipThumbnail(dependencies, clip, video);
    newPaths.push(thumbnailPath);
    const fields = { localAssetId, localFilePath, thumbnailPath };
    await database.runTransaction(
      (transaction) => writeRow(transaction, { ...fields, localAvailability: 'available' }),
      { isSilent: true },
    );
  } catch (error) {
    await deleteOrphanedFiles(device, difference(newPaths, oldPaths));
    throw error;
  }
  await deleteOrphanedFiles(device, difference(oldPaths, newPaths));
  return source.kind === 'picked' ? source.video.sizeBytes : 0;
}
