import type { Database } from '@/src/db/connection';
import { deleteClips } from '@/src/db/repositories/clipRepository';
import type { CrashReporter } from '@/src/device/crashReporter';
import type { FileStorage } from '@/src/device/fileStorage';

export interface FileCleanupDevice {
  fileStorage: Pick<FileStorage, 'deleteFile'>;
  crashReporter: Pick<CrashReporter, 'reportError'>;
}

interface ClipRemovalDependencies {
  database: Database;
  device: FileCleanupDevice;
}

/** Reports a failure instead of rejecting, because the rows that owned the files are already gone. */
export async function deleteOrphanedFiles(
  device: FileCleanupDevice,
  filePaths: readonly string[],
): Promise<void> {
  for (const filePath of filePaths) {
    try {
      await device.fileStorage.deleteFile(filePath);
    } catch (error) {
      device.crashReporter.reportError(error);
    }
  }
}

/** Removes clips with their thumbnails and app-owned copies. It never touches the photo library. */
export async function removeClips(
  { database, device }: ClipRemovalDependencies,
  clipIds: readonly string[],
): Promise<void> {
  const filePaths = await database.runTransaction((transaction) =>
    deleteClips(transaction, clipIds),
  );
  await deleteOrphanedFiles(device, filePaths);
}
