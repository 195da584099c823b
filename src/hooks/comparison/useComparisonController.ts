import { useLayoutEffect, useMemo } from 'react';

import {
  createComparisonController,
  type ComparisonController,
} from '@/src/services/playback/comparisonController';
import type { PlaybackController } from '@/src/services/playback/playbackController';

export function useComparisonController(
  leader: PlaybackController,
  follower: PlaybackController,
): ComparisonController {
  const comparison = useMemo(
    () => createComparisonController(leader, follower),
    [leader, follower],
  );
  useLayoutEffect(() => comparison.start(), [comparison]);
  return comparison;
}
