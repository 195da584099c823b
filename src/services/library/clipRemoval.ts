import type { Database } from '@/src/db/connection';
import { deleteClips } from '@/src/db/repositories/clipRepository';

import { deleteOrphanedFiles, type FileCleanupDevice } from './deleteOrphanedFiles';

interface ClipRemovalDependencies {
  database: Database;
  device: FileCleanupDevice;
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
