import type { Clip } from '@/src/types/library';
import type {
  ContentFit,
  PlayableClip,
  PlaybackRate,
  StepDirection,
  TimeRange,
} from '@/src/types/playback';

const DEFAULT_FRAME_RATE = 30;
const NEXT_PLAYBACK_RATE: Record<PlaybackRate, PlaybackRate> = { 1: 0.5, 0.5: 0.25, 0.25: 1 };

export function getTrimRange({ trimStartSec, trimEndSec }: Clip): TimeRange | null {
  return trimStartSec === null || trimEndSec === null
    ? null
    : { startSec: trimStartSec, endSec: trimEndSec };
}

export function getPlaybackRange(clip: Pick<PlayableClip, 'trim' | 'durationSec'>): TimeRange {
  return clip.trim ?? { startSec: 0, endSec: clip.durationSec };
}

export function getRangeDuration(range: TimeRange): number {
  return range.endSec - range.startSec;
}

export function clampToRange(timeSec: number, range: TimeRange): number {
  return Math.min(Math.max(timeSec, range.startSec), range.endSec);
}

/** Returns the fraction of `range` before `timeSec`, from 0 to 1. */
export function getRangeProgress(timeSec: number, range: TimeRange): number {
  const durationSec = getRangeDuration(range);
  return durationSec > 0 ? (clampToRange(timeSec, range) - range.startSec) / durationSec : 0;
}

/**
 * Returns the middle of the adjacent frame. Android truncates a seek to milliseconds, so a seek to
 * the frame's first instant can land on the frame before it.
 */
export function getAdjacentFrameTime(
  timeSec: number,
  direction: StepDirection,
  frameRate?: number | null,
): number {
  const framesPerSecond = frameRate && frameRate > 0 ? frameRate : DEFAULT_FRAME_RATE;
  const frameIndex = Math.floor(timeSec * framesPerSecond);
  return (frameIndex + direction + 0.5) / framesPerSecond;
}

export function getNextPlaybackRate(rate: PlaybackRate): PlaybackRate {
  return NEXT_PLAYBACK_RATE[rate];
}

export function isPortrait({ width, height }: Pick<PlayableClip, 'width' | 'height'>): boolean {
  return width !== null && height !== null && height > width;
}

/** Only a portrait clip fills the screen: cropping any other would cut off the bar. */
export function getContentFit(clip: Pick<PlayableClip, 'width' | 'height'>): ContentFit {
  return isPortrait(clip) ? 'cover' : 'contain';
}
