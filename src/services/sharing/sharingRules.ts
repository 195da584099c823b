import type { BackupState, Clip, LocalAvailability } from '@/src/types/library';
import { getUnavailableReason } from '@/src/utils/clipStatus';

type SharingRestriction = Exclude<LocalAvailability, 'available'> | 'removed';

/** Returns why `clip` cannot become shared, or null if it can. */
export function getSharingRestriction(clip: Clip): SharingRestriction | null {
  if (clip.moderationState === 'removed') return 'removed';
  return clip.cloudState === 'processing' ? null : getUnavailableReason(clip);
}

/** Returns the ids of the private clips in `clips` that can become shared. */
export function listShareableClipIds(clips: readonly Clip[]): string[] {
  return clips.filter((clip) => !clip.shared && !getSharingRestriction(clip)).map(({ id }) => id);
}

/** True from the share command until friends can play the clip. */
export function isSharePending(clip: Clip): boolean {
  return clip.shared && clip.sharedAt === null;
}

/** Selects the clip whose state best explains why `pendingClips` are not ready. */
export function selectCurrentUpload(pendingClips: readonly Clip[]): Clip | undefined {
  const unsentClips = pendingClips.filter(({ cloudState }) => cloudState !== 'processing');
  const findClip = (state: BackupState): Clip | undefined =>
    unsentClips.find(({ backupState }) => backupState === state);
  return findClip('uploading') ?? findClip('queued') ?? findClip('failed') ?? pendingClips[0];
}
