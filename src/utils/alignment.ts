import { clamp } from 'es-toolkit';

import type { TimeRange } from '@/src/types/playback';
import { getRangeDuration } from '@/src/utils/playback';

const MIN_OVERLAP_SEC = 0.5;

export interface Alignment {
  offsetSec: number;
  /** Added to a time in the leader's file, it gives the simultaneous time in the follower's. */
  shiftSec: number;
  /** The part of the leader during which the follower also has video. */
  range: TimeRange;
}

/** Limits `requestedOffsetSec` so that the two clips still overlap. */
export function computeAlignment(
  leaderRange: TimeRange,
  followerRange: TimeRange,
  requestedOffsetSec: number,
): Alignment {
  const offsetSec = clamp(
    requestedOffsetSec,
    Math.min(MIN_OVERLAP_SEC - getRangeDuration(leaderRange), 0),
    Math.max(getRangeDuration(followerRange) - MIN_OVERLAP_SEC, 0),
  );
  const shiftSec = followerRange.startSec - leaderRange.startSec + offsetSec;
  const range = {
    startSec: Math.max(leaderRange.startSec, followerRange.startSec - shiftSec),
    endSec: Math.min(leaderRange.endSec, followerRange.endSec - shiftSec),
  };
  return { offsetSec, shiftSec, range };
}

/** "+0.40" or "−1.25". */
export function formatOffset(offsetSec: number): string {
  return `${offsetSec < 0 ? '−' : '+'}${Math.abs(offsetSec).toFixed(2)}`;
}
