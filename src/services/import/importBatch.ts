import { StorageFullError, VideoUnavailableError } from '@/src/device/errors';
import { isStorageFull } from '@/src/device/fileStorage';
import type { ImportDependencies } from '@/src/services/import/importDependencies';
import type { ImportOutcome } from '@/src/services/import/importVideo';

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

export interface ImportResult {
  importedClipIds: string[];
  alreadyImportedCount: number;
  failedCount: number;
  /** The total size of the videos that resolved to no asset and were kept as app-owned copies. */
  copiedBytes: number;
  /** Why the batch ended before its last video, if it did. */
  interruption: 'canceled' | 'storageFull' | 'pickerFailed' | null;
}

export type ImportTask = () => Promise<ImportOutcome>;

interface BatchOptions {
  signal: AbortSignal;
  onProgress(progress: ImportProgress): void;
}

export function createEmptyResult(): ImportResult {
  return {
    importedClipIds: [],
    alreadyImportedCount: 0,
    failedCount: 0,
    copiedBytes: 0,
    interruption: null,
  };
}

/** Runs `tasks` in order. A failed video is counted, and only a full disk ends the batch. */
export async function runImportBatch(
  { fileStorage, crashReporter }: ImportDependencies['device'],
  tasks: ImportTask[],
  { signal, onProgress }: BatchOptions,
): Promise<ImportResult> {
  const result = createEmptyResult();
  for (const [index, runTask] of tasks.entries()) {
    if (signal.aborted) return { ...result, interruption: 'canceled' };
    onProgress({ completedCount: index, totalCount: tasks.length });
    try {
      const { newClipId, copiedBytes } = await runTask();
      result.copiedBytes += copiedBytes;
      if (newClipId === null) result.alreadyImportedCount += 1;
      else result.importedClipIds.push(newClipId);
    } catch (error) {
      // SQLite's error text differs by platform, so its full-disk error is recognized by free space.
      if (error instanceof StorageFullError || isStorageFull(fileStorage.getAvailableBytes())) {
        return { ...result, interruption: 'storageFull' };
      }
      if (!(error instanceof VideoUnavailableError)) crashReporter.reportError(error);
      result.failedCount += 1;
    }
  }
  return result;
}
