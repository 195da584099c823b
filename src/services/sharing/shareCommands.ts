import { intersection } from 'es-toolkit';

import { unwrapResponse, type ApiClient } from '@/src/api/client';
import { setClipsShared, setCollectionShared } from '@/src/db/repositories/sharingRepository';
import type { UploadQueue } from '@/src/services/backup/uploadQueue';
import { pullCommandResult, type CommandDependencies } from '@/src/services/sync/pullCommandResult';

interface SharingDependencies extends CommandDependencies {
  api: ApiClient;
  uploadQueue: Pick<UploadQueue, 'retryClips'>;
}

// Each command ends by storing its result, which queues or cancels the uploads.

/** Resolves to false if another device has deleted the clip. */
export async function shareClip(
  dependencies: SharingDependencies,
  clipId: string,
): Promise<boolean> {
  const { api, sync, uploadQueue } = dependencies;
  const [clip] = await sync.publishClips([clipId]);
  if (!clip) return false;
  const { id } = clip;
  unwrapResponse(await api.PUT('/clips/{id}/share', { params: { path: { id } } }));
  await pullCommandResult(dependencies, (transaction) => setClipsShared(transaction, [id], true));
  await uploadQueue.retryClips([id]);
  return true;
}

export async function unshareClip(dependencies: SharingDependencies, id: string): Promise<void> {
  unwrapResponse(await dependencies.api.DELETE('/clips/{id}/share', { params: { path: { id } } }));
  await pullCommandResult(dependencies, (transaction) => setClipsShared(transaction, [id], false));
}

/**
 * Shares the collection and its members in `confirmedClipIds`. Any other private member, such as one
 * that another device has just added, stays private.
 */
export async function shareCollection(
  dependencies: SharingDependencies,
  id: string,
  confirmedClipIds: readonly string[],
): Promise<void> {
  const { api, sync, uploadQueue } = dependencies;
  const clipIds = (await sync.publishClips(confirmedClipIds)).map((clip) => clip.id);
  await sync.publishCollection(id);
  const collection = unwrapResponse(
    await api.PUT('/collections/{id}/share', { params: { path: { id } }, body: { clipIds } }),
  );
  await pullCommandResult(dependencies, async (transaction) => {
    await setCollectionShared(transaction, id, true);
    await setClipsShared(transaction, intersection(clipIds, collection.clipIds), true);
  });
  await uploadQueue.retryClips(clipIds);
}

export async function unshareCollection(
  dependencies: SharingDependencies,
  id: string,
): Promise<void> {
  const { api } = dependencies;
  unwrapResponse(await api.DELETE('/collections/{id}/share', { params: { path: { id } } }));
  await pullCommandResult(dependencies, (transaction) =>
    setCollectionShared(transaction, id, false),
  );
}
