import { clamp, round } from 'es-toolkit';

import type { ClipDetails } from '@/src/types/library';
import type { TimeRange } from '@/src/types/playback';

const MIN_TRIM_DURATION_SEC = 1;
const TRIM_DECIMALS = 2;

export type TrimBound = keyof TimeRange;

/** Moves one bound toward `timeSec`, within the video and no closer to the other than the minimum. */
export function moveTrimBound(
  range: TimeRange,
  bound: TrimBound,
  timeSec: number,
  durationSec: number,
): TimeRange {
  const limitedSec =
    bound === 'startSec'
      ? Math.min(timeSec, range.endSec - MIN_TRIM_DURATION_SEC)
      : Math.max(timeSec, range.startSec + MIN_TRIM_DURATION_SEC);
  // The end of the video stays exact, so that dragging back to it removes the trim.
  const roundedSec = limitedSec >= durationSec ? durationSec : round(limitedSec, TRIM_DECIMALS);
  return { ...range, [bound]: clamp(roundedSec, 0, durationSec) };
}

export function isWholeVideo(range: TimeRange, durationSec: number): boolean {
  return range.startSec <= 0 && range.endSec >= durationSec;
}

export function toTrimFields(
  range: TimeRange,
  durationSec: number,
): Pick<ClipDetails, 'trimStartSec' | 'trimEndSec'> {
  return isWholeVideo(range, durationSec)
    ? { trimStartSec: null, trimEndSec: null }
    : { trimStartSec: range.startSec, trimEndSec: range.endSec };
}
