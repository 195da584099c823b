import { createDatabase, type Database } from '@/src/db/connection';
import { indicatesCorruptFile } from '@/src/db/corruption';
import type { DatabaseFiles } from '@/src/db/databaseFiles';
import {
  assertIntegrity,
  copyDatabase,
  hasLibraryContent,
  recordSnapshotTime,
} from '@/src/db/repositories/recoveryRepository';

/** Snapshots alternate between two names, so the old one outlives an interrupted write. */
function getSnapshotNames(fileName: string): [string, string] {
  return [`${fileName}.1.bak`, `${fileName}.2.bak`];
}

async function readSnapshot<Result>(
  files: DatabaseFiles,
  snapshotName: string,
  operation: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  const snapshot = createDatabase(await files.openFile(snapshotName));
  try {
    return await operation(snapshot);
  } finally {
    await snapshot.close();
  }
}

async function isUsableSnapshot(snapshot: Database): Promise<boolean> {
  try {
    await assertIntegrity(snapshot);
    return await hasLibraryContent(snapshot);
  } catch (error) {
    if (indicatesCorruptFile(error)) return false;
    throw error;
  }
}

/** Returns the name of the intact snapshot, and deletes the unusable files that it examines. */
export async function findSnapshot(files: DatabaseFiles, fileName: string): Promise<string | null> {
  for (const snapshotName of getSnapshotNames(fileName)) {
    if (await readSnapshot(files, snapshotName, isUsableSnapshot)) return snapshotName;
    await files.deleteFile(snapshotName);
  }
  return null;
}

/** Replaces the snapshot of `fileName`, unless `database` is empty. Rejects if it is corrupt. */
export async function saveSnapshot(
  files: DatabaseFiles,
  fileName: string,
  database: Database,
): Promise<void> {
  await database.runTransaction(assertIntegrity);
  if (!(await hasLibraryContent(database))) return;

  const [firstName, secondName] = getSnapshotNames(fileName);
  const isFirstInUse = (await findSnapshot(files, fileName)) === firstName;
  const [oldName, newName] = isFirstInUse ? [firstName, secondName] : [secondName, firstName];

  await files.deleteFile(newName);
  await database.runTransaction((transaction) => recordSnapshotTime(transaction, new Date()), {
    isSilent: true,
  });
  await copyDatabase(database, files.getPath(newName));
  await files.deleteFile(oldName);
}

/** Deletes `fileName`, which must be closed, and replaces it with its snapshot if there is one. */
export async function restoreSnapshot(files: DatabaseFiles, fileName: string): Promise<void> {
  const snapshotName = await findSnapshot(files, fileName);
  await files.deleteFile(fileName);
  if (!snapshotName) return;
  await readSnapshot(files, snapshotName, (snapshot) =>
    copyDatabase(snapshot, files.getPath(fileName)),
  );
}

export async function deleteSnapshots(files: DatabaseFiles, fileName: string): Promise<void> {
  for (const snapshotName of getSnapshotNames(fileName)) await files.deleteFile(snapshotName);
}
