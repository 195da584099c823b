export interface FingerprintInput {
  /** Milliseconds since the Unix epoch, or null when the video has no recording time. */
  recordedAtMs: number | null;
  /** Read only when `recordedAtMs` is null. */
  sizeBytes: number | null;
  durationSec: number;
  width: number;
  height: number;
}

const ORDINAL_SEPARATOR = '_';

/**
 * Identifies a video by metadata that survives a change of phone. Times are reduced to seconds and
 * dimensions are sorted, because platforms differ in precision and in whether they apply rotation.
 */
export function computeFingerprint(video: FingerprintInput): string {
  const origin =
    video.recordedAtMs === null
      ? `b${video.sizeBytes ?? 0}`
      : `t${Math.floor(video.recordedAtMs / 1000)}`;
  const shortSide = Math.min(video.width, video.height);
  const longSide = Math.max(video.width, video.height);
  return `${origin}-d${Math.round(video.durationSec)}-${shortSide}x${longSide}`;
}

/**
 * Returns `baseFingerprint`, or its first variant with an ordinal that is not in `usedFingerprints`.
 * Two assets with equal metadata, such as a duplicate made in Photos, are two clips.
 */
export function createUniqueFingerprint(
  baseFingerprint: string,
  usedFingerprints: readonly string[],
): string {
  let fingerprint = baseFingerprint;
  for (let ordinal = 2; usedFingerprints.includes(fingerprint); ordinal += 1) {
    fingerprint = `${baseFingerprint}${ORDINAL_SEPARATOR}${ordinal}`;
  }
  return fingerprint;
}

/** Removes the ordinal that `createUniqueFingerprint` appends. */
export function getBaseFingerprint(fingerprint: string): string {
  const separatorIndex = fingerprint.indexOf(ORDINAL_SEPARATOR);
  return separatorIndex === -1 ? fingerprint : fingerprint.slice(0, separatorIndex);
}

/** Returns false when `fingerprint` was computed from the byte size. */
export function hasRecordingTime(fingerprint: string): boolean {
  return !fingerprint.startsWith('b');
}
