import type { ClipVideoLink } from '@/src/db/repositories/localVideoRepository';
import type { VideoProperties } from '@/src/device/photoLibrary';
import { hasRecordingTime } from '@/src/utils/fingerprint';

const DURATION_TOLERANCE_SEC = 0.1;
/** More than two phones' measurements of one video can differ. */
const MIN_SHORTENING_SEC = 1;

/** Returns null when the clip's `recordedAt` is an estimate. */
export function getTrueRecordingTime(clip: ClipVideoLink): number | null {
  const isEstimate = clip.fingerprint !== null && !hasRecordingTime(clip.fingerprint);
  return isEstimate ? null : Date.parse(clip.recordedAt);
}

export function hasSameRecordingTime(clip: ClipVideoLink, recordedAtMs: number | null): boolean {
  const clipTimeMs = getTrueRecordingTime(clip);
  if (clipTimeMs === null || recordedAtMs === null) return clipTimeMs === recordedAtMs;
  return Math.abs(clipTimeMs - recordedAtMs) < 1000;
}

export function hasSameProperties(clip: ClipVideoLink, video: VideoProperties): boolean {
  return (
    Math.abs(clip.durationSec - video.durationSec) <= DURATION_TOLERANCE_SEC &&
    (clip.width ?? 0) === video.width &&
    (clip.height ?? 0) === video.height
  );
}

/** A longer video does not count, so two phones with different edits cannot overwrite each other forever. */
export function isShortened(clip: ClipVideoLink, video: VideoProperties): boolean {
  return video.durationSec > 0 && clip.durationSec - video.durationSec >= MIN_SHORTENING_SEC;
}
