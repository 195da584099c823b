import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { TIME_UPDATE_INTERVAL_SEC } from '@/src/services/playback/playbackController';
import type { Timeline, TimelineState } from '@/src/services/playback/playbackState';
import { getRangeProgress } from '@/src/utils/playback';

const INTERPOLATION = {
  duration: TIME_UPDATE_INTERVAL_SEC * 1000,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Follows the played fraction of the clip, from 0 to 1, without rendering on each time update. */
export function usePlaybackProgress(store: Timeline['store'] | null): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!store) return;
    const getProgress = (state: TimelineState): number =>
      getRangeProgress(state.positionSec, state.range);
    progress.set(getProgress(store.getState()));
    return store.subscribe((state, previousState) => {
      const isAdvancing = state.positionSec > previousState.positionSec;
      progress.set(
        isAdvancing ? withTiming(getProgress(state), INTERPOLATION) : getProgress(state),
      );
    });
  }, [store, progress]);

  return progress;
}
