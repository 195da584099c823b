import type { BackupState, Clip, CloudState, LocalAvailability } from '@/src/types/library';

export type UnavailableReason = Exclude<LocalAvailability, 'available'>;

export type CloudStatus = Exclude<BackupState, 'local'> | 'shared' | 'underReview';

/** Whether the server has the complete original. */
export function isUploaded(cloudState: CloudState): cloudState is 'processing' | 'backedUp' {
  return cloudState === 'processing' || cloudState === 'backedUp';
}

export function isClipBackedUp(clip: Pick<Clip, 'backupState' | 'cloudState'>): boolean {
  return clip.backupState === 'backedUp' || clip.cloudState === 'backedUp';
}

/** Returns true if the cloud has the video and this device cannot read it. */
export function isClipCloudOnly(clip: Pick<Clip, 'cloudState' | 'localAvailability'>): boolean {
  return clip.cloudState === 'backedUp' && clip.localAvailability !== 'available';
}

/** Returns why the video cannot play, or null if this device or the cloud has it. */
export function getUnavailableReason(
  clip: Pick<Clip, 'localAvailability' | 'backupState' | 'cloudState'>,
): UnavailableReason | null {
  const canStream = isClipBackedUp(clip);
  return clip.localAvailability === 'available' || canStream ? null : clip.localAvailability;
}

/** Returns the one state that a tile shows. An unfinished upload outranks sharing, which needs it. */
export function getCloudStatus({
  backupState,
  moderationState,
  shared,
}: Pick<Clip, 'backupState' | 'moderationState' | 'shared'>): CloudStatus | null {
  if (backupState !== 'local' && backupState !== 'backedUp') return backupState;
  if (moderationState === 'underReview') return 'underReview';
  if (shared) return 'shared';
  return backupState === 'backedUp' ? backupState : null;
}
