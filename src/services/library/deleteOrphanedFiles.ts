import type { CrashReporter } from '@/src/device/crashReporter';
import type { FileStorage } from '@/src/device/fileStorage';

export interface FileCleanupDevice {
  fileStorage: Pick<FileStorage, 'deleteFile'>;
  crashReporter: Pick<CrashReporter, 'reportError'>;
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
