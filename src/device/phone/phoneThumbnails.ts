import { withTimeout } from 'es-toolkit';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoThumbnail } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';

import { exportAsset, getVideoUri } from '@/src/device/phone/phoneAssets';
import { deleteIfExists, moveToStorage, toVideoError } from '@/src/device/phone/phoneFiles';
import type { PlaybackCopyCache } from '@/src/device/phone/phonePlaybackCopies';
import type { ThumbnailRequest } from '@/src/device/photoLibrary';

const MAX_SIDE_PX = 640;
const JPEG_QUALITY = 0.7;
const PLAYER_READY_TIMEOUT_MS = 10_000;

async function saveThumbnail(
  source: string | VideoThumbnail,
  { width, height }: { width: number; height: number },
  destinationPath: string,
): Promise<void> {
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(width, height));
  const context = ImageManipulator.manipulate(source).resize({ width: Math.round(width * scale) });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A large import would otherwise hold its bitmaps until the next garbage collection.
  image.release();
  context.release();
  await moveToStorage(uri, destinationPath);
}

async function createFromUri(uri: string, request: ThumbnailRequest): Promise<void> {
  const frame = await getThumbnailAsync(uri, { time: Math.round(request.timeSec * 1000) });
  try {
    await saveThumbnail(frame.uri, frame, request.destinationPath);
  } finally {
    deleteIfExists(new File(frame.uri));
  }
}

/** expo-video is the only module that decodes a `ph://` asset without copying it. */
async function decodeAssetFrame(assetId: string, timeSec: number): Promise<VideoThumbnail | null> {
  const player = createVideoPlayer(null);
  player.audioMixingMode = 'mixWithOthers';
  // `replaceAsync` resolves before the item is attached, and until then there are no thumbnails.
  const isSettled = new Promise<void>((resolve) => {
    player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay' || status === 'error') resolve();
    });
  });
  try {
    await player.replaceAsync(assetId);
    await withTimeout(() => isSettled, PLAYER_READY_TIMEOUT_MS);
    const size = { maxWidth: MAX_SIDE_PX, maxHeight: MAX_SIDE_PX };
    const [frame] = await player.generateThumbnailsAsync([timeSec], size);
    return frame ?? null;
  } catch {
    // The player rejects slow-motion assets. An export either succeeds or reports the real cause.
    return null;
  } finally {
    player.release();
  }
}

async function createFromIosAsset(assetId: string, request: ThumbnailRequest): Promise<void> {
  const frame = await decodeAssetFrame(assetId, request.timeSec);
  if (frame) {
    return saveThumbnail(frame, frame, request.destinationPath).finally(() => frame.release());
  }

  const file = await exportAsset(assetId);
  try {
    await createFromUri(file.uri, request);
  } finally {
    deleteIfExists(file);
  }
}

export async function createThumbnail(
  request: ThumbnailRequest,
  playbackCopies: PlaybackCopyCache,
): Promise<void> {
  const { video } = request;
  try {
    if (video.kind === 'asset' && Platform.OS === 'ios') {
      // A filmstrip would otherwise export a slow-motion asset once for each frame.
      const copyUri = playbackCopies.findUri(video.assetId);
      await (copyUri
        ? createFromUri(copyUri, request)
        : createFromIosAsset(video.assetId, request));
    } else {
      await createFromUri(video.kind === 'remote' ? video.url : getVideoUri(video), request);
    }
  } catch (cause) {
    throw toVideoError(cause);
  }
}
