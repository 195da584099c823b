import { type ApiClient, unwrapResponse } from '@/src/api/client';
import { NetworkError } from '@/src/api/errors';
import type { Database } from '@/src/db/connection';
import { updateLocalClipFields } from '@/src/db/repositories/clipRepository';
import { setThumbnailStale } from '@/src/db/repositories/localVideoRepository';
import type { DeviceAdapters } from '@/src/device/adapters';
import { StorageFullError } from '@/src/device/errors';
import { getTemporaryPath } from '@/src/device/storagePaths';
import { deleteOrphanedFiles } from '@/src/services/library/deleteOrphanedFiles';
import type { Clip } from '@/src/types/library';

interface SaveDependencies {
  api: ApiClient;
  database: Database;
  device: DeviceAdapters;
}

/** Downloads the original into the photo library and links the clip to the new asset. */
async function restoreFromCloud(
  { api, database, device }: SaveDependencies,
  clipId: string,
): Promise<void> {
  const { url, fileName, sizeBytes } = unwrapResponse(
    await api.GET('/clips/{id}/download-url', { params: { path: { id: clipId } } }),
  );
  // The download and the photo library's copy of it exist at the same time.
  if (device.fileStorage.getAvailableBytes() < 2 * sizeBytes) {
    throw new StorageFullError(`Not enough free space for sizeBytes=${sizeBytes}`);
  }

  const destinationPath = getTemporaryPath(fileName);
  await device.fileTransfer.downloadFile({ url, destinationPath }).catch((cause: unknown) => {
    throw cause instanceof StorageFullError
      ? cause
      : new NetworkError('Download failed', { cause });
  });
  try {
    const localAssetId = await device.photoLibrary.saveVideo(destinationPath);
    await database.runTransaction(async (transaction) => {
      const link = { localAssetId, localAvailability: 'available' } as const;
      await updateLocalClipFields(transaction, [clipId], link);
      await setThumbnailStale(transaction, clipId, true);
    });
  } finally {
    await deleteOrphanedFiles(device, [destinationPath]);
  }
}

/** Saves the app-owned copy if the clip has one, and otherwise the original in the cloud. */
export async function saveToPhotos(
  dependencies: SaveDependencies,
  { id, localFilePath }: Pick<Clip, 'id' | 'localFilePath'>,
): Promise<void> {
  if (localFilePath === null) await restoreFromCloud(dependencies, id);
  else await dependencies.device.photoLibrary.saveVideo(localFilePath);
}
