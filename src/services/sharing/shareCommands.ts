import { unwrapResponse, type ApiClient } from '@/src/api/client';
import { UploadQueue } from '@/src/services/backup/uploadQueue';
import type { SyncService } from '@/src/services/sync/syncService';

export interface SharingDependencies {
  api: ApiClient;
  sync: Pick<SyncService, 'publishClips' | 'publishCollection' | 'pullChanges'>;
  uploadQueue: Pick<UploadQueue, 'retryClips'>;
}

// Each command ends with a pull, which stores the result and so queues or cancels the uploads.

/** Resolves to false if another device has deleted the clip. */
export async function shareClip(
  { api, sync, uploadQueue }: SharingDependencies,
  clipId: string,
): Promise<boolean> {
  const [clip] = await sync.publishClips([clipId]);
  if (!clip) return false;
  unwrapResponse(await api.PUT('/clips/{id}/share', { params: { path: { id: clip.id } } }));
  await sync.pullChanges();
  await uploadQueue.retryClips([clip.id]);
  return true;
}

export async function unshareClip({ api, sync }: SharingDependencies, id: string): Promise<void> {
  unwrapResponse(await api.DELETE('/clips/{id}/share', { params: { path: { id } } }));
  await sync.pullChanges();
}

/**
 * Shares the collection and its members in `confirmedClipIds`. Any other private member, such as one
 * that another device has just added, stays private.
 */
export async function shareCollection(
  { api, sync, uploadQueue }: SharingDependencies,
  id: string,
  confirmedClipIds: readonly string[],
): Promise<void> {
  const clipIds = (await sync.publishClips(confirmedClipIds)).map((clip) => clip.id);
  await sync.publishCollection(id);
  unwrapResponse(
    await api.PUT('/collections/{id}/share', { params: { path: { id } }, body: { clipIds } }),
  );
  await sync.pullChanges();
  await uploadQueue.retryClips(clipIds);
}

export async function unshareCollection(
  { api, sync }: SharingDependencies,
  id: string,
): Promise<void> {
  unwrapResponse(await api.DELETE('/collections/{id}/share', { params: { path: { id } } }));
  await sync.pullChanges();
}
