import { Mutex } from 'async-mutex';
import { range } from 'es-toolkit';

import { StorageFullError, VideoUnavailableError } from '@/src/device/errors';
import type { FileStorage } from '@/src/device/fileStorage';
import { getLocalVideo } from '@/src/device/localVideo';
import type { PhotoLibrary, ThumbnailSource } from '@/src/device/photoLibrary';
import { getTemporaryPath } from '@/src/device/storagePaths';
import type { PlayUrlCache } from '@/src/services/playback/playUrlCache';
import type { Clip } from '@/src/types/library';

const FRAME_COUNT = 8;

interface FilmstripDependencies {
  device: { photoLibrary: PhotoLibrary; fileStorage: FileStorage };
  playUrls: Pick<PlayUrlCache, 'getUrl'>;
}

interface FrameRequest {
  clip: Pick<Clip, 'id' | 'localAssetId' | 'localFilePath' | 'localAvailability'>;
  timeSec: number;
  signal: AbortSignal;
}

/** Each extraction takes a hardware decoder, so they run one at a time. */
const extractionMutex = new Mutex();

/** Returns the middle of each of the filmstrip's equal parts. */
export function getFrameTimes(durationSec: number): number[] {
  return range(FRAME_COUNT).map((index) => ((index + 0.5) / FRAME_COUNT) * durationSec);
}

async function resolveVideo(
  { playUrls }: FilmstripDependencies,
  clip: FrameRequest['clip'],
): Promise<ThumbnailSource> {
  const localVideo = clip.localAvailability === 'available' ? getLocalVideo(clip) : null;
  return localVideo ?? { kind: 'remote', url: (await playUrls.getUrl(clip.id)).url };
}

/** Returns the frame's URI, or null if it cannot be extracted or `signal` aborts while it is queued. */
export function extractFrame(
  dependencies: FilmstripDependencies,
  { clip, timeSec, signal }: FrameRequest,
): Promise<string | null> {
  const { photoLibrary, fileStorage } = dependencies.device;
  const destinationPath = getTemporaryPath(`frame-${clip.id}-${Math.round(timeSec * 1000)}.jpg`);
  return extractionMutex.runExclusive(async () => {
    if (signal.aborted) return null;
    try {
      const video = await resolveVideo(dependencies, clip);
      await photoLibrary.createThumbnail({ video, timeSec, destinationPath });
      return fileStorage.getUri(destinationPath);
    } catch (error) {
      if (error instanceof VideoUnavailableError || error instanceof StorageFullError) return null;
      throw error;
    }
  });
}
