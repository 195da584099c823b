import type { DownloadRequest, UploadRequest } from '@/src/device/fileTransfer';

import { fetchOrThrow, getOriginalUri, storeMediaFile } from '@/dev/browser/mediaClient';
import type { MediaFile } from '@/dev/photo-library-server/mediaFile';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export async function uploadFile(
  file: MediaFile,
  { url, headers, signal, onProgress }: UploadRequest,
): Promise<{ status: number }> {
  const body = await (await fetchOrThrow(getOriginalUri(file), { signal })).blob();
  signal.throwIfAborted();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) {
      // The browser sets this header itself, and logs an error if a script does.
      if (name.toLowerCase() !== 'content-length') request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress({ transferredBytes: loaded, totalBytes: total });
    request.onload = () => resolve({ status: request.status });
    request.onerror = () => reject(new Error('Upload connection failed'));
    request.onabort = () => reject(new Error('Upload aborted'));
    signal.addEventListener('abort', () => request.abort(), { once: true });
    request.send(body);
  });
}

export async function downloadFile(request: DownloadRequest): Promise<MediaFile> {
  const blob = await (await fetchOrThrow(request.url, { signal: request.signal })).blob();
  request.onProgress?.({ transferredBytes: blob.size, totalBytes: blob.size });
  const fileName = request.destinationPath.slice(request.destinationPath.lastIndexOf('/') + 1);
  return storeMediaFile(new File([blob], fileName));
}
