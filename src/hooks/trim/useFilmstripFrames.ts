import { type QueryFunctionContext, useQueries, useQueryClient } from '@tanstack/react-query';

import { useAccountServices } from '@/src/hooks/useServices';
import { extractFrame, getFrameTimes } from '@/src/services/playback/filmstrip';
import { createPlayUrlCache } from '@/src/services/playback/playUrlCache';
import type { Clip } from '@/src/types/library';

/** Returns the URIs of evenly spaced frames. A frame is null until it has been extracted. */
export function useFilmstripFrames(clip: Clip): (string | null)[] {
  const { api, device } = useAccountServices();
  const playUrls = createPlayUrlCache(api, useQueryClient());

  const results = useQueries({
    queries: getFrameTimes(clip.durationSec).map((timeSec, frameIndex) => ({
      queryKey: ['filmstripFrame', clip.id, clip.durationSec, frameIndex],
      queryFn: ({ signal }: QueryFunctionContext) =>
        extractFrame({ device, playUrls }, { clip, timeSec, signal }),
      networkMode: 'always' as const,
      staleTime: Infinity,
      // A frame that failed is tried again when the screen reopens.
      gcTime: 0,
    })),
  });
  return results.map((result) => result.data ?? null);
}
