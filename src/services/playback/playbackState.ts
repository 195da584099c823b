import type { StoreApi } from 'zustand/vanilla';

import type { StepDirection, TimeRange, UnavailableReason } from '@/src/types/playback';

export interface TimelineState {
  range: TimeRange;
  /** Seconds from the beginning of the video file, within `range`. */
  positionSec: number;
}

export interface PlaybackState extends TimelineState {
  /** The player has accepted a source, so seeking and playing take effect. */
  isLoaded: boolean;
  isBuffering: boolean;
  /** False while the player's view is empty or still shows the previous clip. */
  hasFrame: boolean;
  /** A clip that does not loop has played to the end of `range`. */
  hasEnded: boolean;
  unavailableReason: UnavailableReason | null;
}

/** What a scrubber or a frame-step button operates on: one clip, or two in sync. */
export interface Timeline {
  store: Omit<StoreApi<TimelineState>, 'setState'>;
  seekTo(timeSec: number): void;
  stepFrame(direction: StepDirection): void;
  /** Suspends playback and optimizes the player for rapid seeks. */
  setScrubbing(isScrubbing: boolean): void;
}

export function createPlaybackState(range: TimeRange): PlaybackState {
  return {
    range,
    positionSec: range.startSec,
    isLoaded: false,
    isBuffering: true,
    hasFrame: false,
    hasEnded: false,
    unavailableReason: null,
  };
}
