import type { PlayableClip } from '@/src/types/playback';

import type { SharedClip } from './types';

export function toPlayableClip(clip: SharedClip): PlayableClip {
  return {
    id: clip.id,
    origin: { kind: 'friend' },
    durationSec: clip.durationSec,
    trim: null,
    width: clip.width,
    height: clip.height,
    poster: { uri: clip.posterUrl, cacheKey: clip.posterCacheKey },
  };
}
