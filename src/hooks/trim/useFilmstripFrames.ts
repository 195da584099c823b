import { useQueries, useQueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { range } from 'es-toolkit';

import { getLocalVideo } from '@/src/device/localVideo';
import type { ThumbnailRequest } from '@/src/device/photoLibrary';
import { getTemporaryPath } from '@/src/device/storagePaths';
import { useAccountServices } from '@/src/hooks/useServices';
import { createPlayUrlCache } from '@/src/services/playback/playUrlCache';
import type { Clip } from '@/src/types/library';

const FRAME_COUNT = 8;

/** Each extraction takes a hardware decoder, so they run one at a time. */
const extractionMutex = new Mutex();

/** Returns the URIs of evenly spaced frames. A frame is undefined until it has been extracted. */
export function useFilmstripFrames(clip: Clip): (string | undefined)[] {
  const { api, device } = useAccountServices();
  const playUrls = createPlayUrlCache(api, useQueryClient());

  async function resolveVideo(): Promise<ThumbnailRequest['video']> {
    const localVideo = clip.localAvailability === 'available' ? getLocalVideo(clip) : null;
    return localVideo ?? { kind: 'remote', url: (await playUrls.getUrl(clip.id)).url };
  }

  async function extractFrame(frameIndex: number): Promise<string> {
    const destinationPath = getTemporaryPath(`filmstrip-${clip.id}-${frameIndex}.jpg`);
    const timeSec = ((frameIndex + 0.5) / FRAME_COUNT) * clip.durationSec;
    await device.photoLibrary.createThumbnail({
      video: await resolveVideo(),
      timeSec,
      destinationPath,
    });
    return device.fileStorage.getUri(destinationPath);
  }

  const results = useQueries({
    queries: range(FRAME_COUNT).map((frameIndex) => ({
      queryKey: ['filmstripFrame', clip.id, frameIndex],
      queryFn: () => extractionMutex.runExclusive(() => extractFrame(frameIndex)),
      networkMode: 'always' as const,
      staleTime: Infinity,
    })),
  });
  return results.map((result) => result.data);
}
