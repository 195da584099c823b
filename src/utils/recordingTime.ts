interface VideoTimes {
  recordedAtMs: number | null;
  modifiedAtMs: number | null;
}

/** Earlier times are the zero of a file format's epoch (1904, 1970), shifted by a time zone. */
const MIN_VALID_TIME_MS = Date.UTC(1970, 0, 3);
const MAX_VALID_TIME_MS = Date.UTC(2100, 0, 1);

/** Returns null for a time that stands for "unknown" or comes from corrupt metadata. */
export function normalizeVideoTime(timeMs: number | null): number | null {
  return timeMs !== null && timeMs >= MIN_VALID_TIME_MS && timeMs < MAX_VALID_TIME_MS
    ? timeMs
    : null;
}

/** Returns the recording time, else the modification time, else `now`. */
export function estimateRecordingTime(video: VideoTimes, now: Date): Date {
  return new Date(
    normalizeVideoTime(video.recordedAtMs) ?? normalizeVideoTime(video.modifiedAtMs) ?? now,
  );
}
