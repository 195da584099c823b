import type { StagedVideo, UploadRequest } from '@/src/device/fileTransfer';

import { TransferError } from './uploadErrors';

const STALL_TIMEOUT_SEC = 60;
/** The object exists: the system repeated a PUT whose response was lost. */
const PRECONDITION_FAILED_STATUS = 412;

/** Sends one PUT, and rejects with `TransferError` if it fails or makes no progress. */
export async function transferVideo(video: StagedVideo, request: UploadRequest): Promise<void> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  if (request.signal.aborted) throw new TransferError('PUT was aborted before it started');
  request.signal.addEventListener('abort', abortTransfer);

  // Counts ticks instead of reading the clock, so that time spent suspended is excluded.
  let idleSec = 0;
  const stallTimer = setInterval(() => {
    idleSec += 1;
    if (idleSec >= STALL_TIMEOUT_SEC) abortTransfer();
  }, 1000);

  const { status } = await video
    .upload({
      ...request,
      signal: controller.signal,
      onProgress(progress) {
        idleSec = 0;
        request.onProgress(progress);
      },
    })
    .catch((cause: unknown) => {
      throw new TransferError('PUT failed or stalled', { cause });
    })
    .finally(() => clearInterval(stallTimer));

  if (status >= 300 && status !== PRECONDITION_FAILED_STATUS) {
    throw new TransferError(`PUT returned status ${status}`);
  }
}
