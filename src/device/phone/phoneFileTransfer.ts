import { File } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';

import { VideoUnavailableError } from '@/src/device/errors';
import type {
  DownloadRequest,
  FileTransfer,
  StagedVideo,
  UploadRequest,
} from '@/src/device/fileTransfer';
import type { LocalVideo } from '@/src/device/localVideo';
import { exportAsset, getVideoUri } from '@/src/device/phone/phoneAssets';
import {
  deleteIfExists,
  detectStorageFull,
  moveToStorage,
  prepareTemporaryFile,
} from '@/src/device/phone/phoneFiles';
import { getVideoContentType } from '@/src/utils/videoFileType';

/** An upload task streams from disk; `fetch` would load the whole video into memory. */
async function uploadFile(file: File, request: UploadRequest): Promise<{ status: number }> {
  const task = file.createUploadTask(request.url, {
    httpMethod: 'PUT',
    headers: request.headers,
    sessionType: request.sessionType,
    signal: request.signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      request.onProgress({ transferredBytes: bytesSent, totalBytes }),
  });
  const { status } = await task.uploadAsync();
  return { status };
}

function describeFile(file: File, fileName: string): Omit<StagedVideo, 'release'> {
  return {
    sizeBytes: file.size,
    contentType: getVideoContentType(fileName),
    upload: (request) => uploadFile(file, request),
  };
}

async function stageVideo(video: LocalVideo): Promise<StagedVideo> {
  if (video.kind === 'asset' && Platform.OS === 'ios') {
    const file = await exportAsset(video.assetId);
    return { ...describeFile(file, file.uri), release: async () => deleteIfExists(file) };
  }

  try {
    const file = new File(getVideoUri(video));
    if (!file.exists) throw new Error('The file does not exist');
    const fileName =
      video.kind === 'file' ? video.path : await new Asset(video.assetId).getFilename();
    return { ...describeFile(file, fileName), release: () => Promise.resolve() };
  } catch (cause) {
    throw new VideoUnavailableError(`Cannot open the video of kind=${video.kind}`, { cause });
  }
}

/** Downloads to a temporary file first, because Android leaves a partial file after a failure. */
async function downloadFile(request: DownloadRequest): Promise<void> {
  const partialFile = prepareTemporaryFile('.partial');
  try {
    await File.downloadFileAsync(request.url, partialFile, {
      signal: request.signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        request.onProgress?.({ transferredBytes: bytesWritten, totalBytes }),
    });
    await moveToStorage(partialFile.uri, request.destinationPath);
  } catch (error) {
    throw detectStorageFull(error) ?? error;
  } finally {
    deleteIfExists(partialFile);
  }
}

export const phoneFileTransfer: FileTransfer = { stageVideo, downloadFile };
