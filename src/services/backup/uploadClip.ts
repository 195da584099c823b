import { type ApiClient, unwrapResponse } from '@/src/api/client';
import { markJobStarted } from '@/src/db/repositories/uploadJobRepository';
import { VideoUnavailableError } from '@/src/device/errors';
import type { StagedVideo, UploadRequest } from '@/src/device/fileTransfer';
import { getLocalVideo } from '@/src/device/localVideo';
import type { UploadJob } from '@/src/types/backup';
import type { CloudState } from '@/src/types/library';
import { isUploaded } from '@/src/utils/clipStatus';

import { transferVideo } from './transferVideo';
import type { UploadDependencies } from './uploadDependencies';
import { TransferError } from './uploadErrors';

type TransferOptions = Omit<UploadRequest, 'url' | 'headers'>;

/** An earlier transfer may have finished after the app was killed, or lost only its confirmation. */
async function confirmEarlierUpload(api: ApiClient, id: string): Promise<CloudState> {
  const result = await api.POST('/clips/{id}/uploaded', { params: { path: { id } } });
  return result.response.status === 409 ? 'none' : unwrapResponse(result).cloudState;
}

async function sendVideo(
  { api, database }: UploadDependencies,
  id: string,
  video: StagedVideo,
  options: TransferOptions,
): Promise<CloudState> {
  const params = { path: { id } };
  const body = { sizeBytes: video.sizeBytes, contentType: video.contentType };
  const result = await api.POST('/clips/{id}/upload-url', { params, body });
  if (result.error?.code !== 'already_uploaded') {
    const { url, headers } = unwrapResponse(result);
    await database.runTransaction((transaction) => markJobStarted(transaction, id, Date.now()));
    await transferVideo(video, { ...options, url, headers });
  }
  return unwrapResponse(await api.POST('/clips/{id}/uploaded', { params })).cloudState;
}

/**
 * Makes one attempt and returns the clip's state on the server. Returns null if the job is obsolete:
 * the clip was deleted or merged into a duplicate, or backup was turned off.
 */
export async function uploadClip(
  dependencies: UploadDependencies,
  job: UploadJob,
  options: TransferOptions,
): Promise<CloudState | null> {
  const { api, device, sync } = dependencies;
  const clip = await sync.publishClipForUpload(job.clipId);
  if (clip?.id !== job.clipId) return null;
  const cloudState = job.wasStarted ? await confirmEarlierUpload(api, clip.id) : clip.cloudState;
  if (isUploaded(cloudState)) return cloudState;

  // Staging can download the video from iCloud, which must not start after Wi-Fi was lost.
  if (options.signal.aborted) throw new TransferError('Upload was aborted before staging');
  const localVideo = getLocalVideo(clip);
  if (!localVideo) throw new VideoUnavailableError(`Clip id=${clip.id} has no local video`);
  const video = await device.fileTransfer.stageVideo(localVideo);
  try {
    return await sendVideo(dependencies, clip.id, video, options);
  } finally {
    await video.release();
  }
}
