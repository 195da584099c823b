import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Timeline, TimelineState } from '@/src/services/playback/playbackState';
import { getRangeProgress } from '@/src/utils/playback';

/** Follows the played fraction of the clip, from 0 to 1, without rendering on each time update. */
export function usePlaybackProgress(store: Timeline['store'] | null): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!store) return;
    function updateProgress({ positionSec, range }: TimelineState): void {
      progress.set(getRangeProgress(positionSec, range));
    }
    updateProgress(store.getState());
    return store.subscribe(updateProgress);
  }, [store, progress]);

  return progress;
}
