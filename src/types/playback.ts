import type { ImageSource } from 'expo-image';

import type { ClipLocalFields } from '@/src/types/library';

/** Seconds from the beginning of the video file. */
export interface TimeRange {
  startSec: number;
  endSec: number;
}

export interface LibraryOrigin extends Pick<
  ClipLocalFields,
  'localAssetId' | 'localFilePath' | 'localAvailability'
> {
  kind: 'library';
  isBackedUp: boolean;
}

/** Where a clip's video can come from. A friend's clip always streams. */
export type PlaybackOrigin = LibraryOrigin | { kind: 'friend' };

/** What playback needs to know about a clip of any origin. */
export interface PlayableClip {
  id: string;
  origin: PlaybackOrigin;
  durationSec: number;
  /** Null plays the whole video. A friend's rendition is already cut. */
  trim: TimeRange | null;
  width: number | null;
  height: number | null;
  poster: ImageSource | null;
}

/**
 * - `notReady`: the server is still making the rendition.
 * - `revoked`: the server no longer has the clip, or no longer lets this user see it.
 */
export type UnavailableReason =
  | 'offline'
  | 'missing'
  | 'accessRequired'
  | 'otherDevice'
  | 'notReady'
  | 'revoked'
  | 'serverUnreachable'
  | 'playbackError';

export type ContentFit = 'cover' | 'contain';

export type PlaybackRate = 0.25 | 0.5 | 1;

/** Backward or forward by one frame or one page. */
export type StepDirection = -1 | 1;
