import { type ApiClient, unwrapResponse } from '@/src/api/client';
import { NetworkError } from '@/src/api/errors';
import type { Database } from '@/src/db/connection';
import { updateLocalClipFields } from '@/src/db/repositories/clipRepository';
import { setThumbnailStale } from '@/src/db/repositories/localVideoRepository';
import type { DeviceAdapters } from '@/src/device/adapters';
import { StorageFullError } from '@/src/device/errors';
import { getTemporaryPath } from '@/src/device/storagePaths';
import { deleteOrphanedFiles } from '@/src/services/clipRemoval';

interface SaveDependencies {
  api: ApiClient;
  database: Database;
  device: DeviceAdapters;
}

/** Adds the clip's original to the photo library and links the clip to the new asset. */
export async function saveToPhotos(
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
