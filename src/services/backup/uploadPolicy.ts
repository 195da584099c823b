import type { UploadRequest } from '@/src/device/fileTransfer';
import { isBackupActive } from '@/src/services/sync/isBackupActive';
import type { UploadJob, UploadJobFilter } from '@/src/types/backup';
import { combineCleanups } from '@/src/utils/combineCleanups';

import type { UploadDependencies } from './uploadDependencies';

export type SessionType = UploadRequest['sessionType'];

/** Returns null while no job may run. */
export function getJobFilter(dependencies: UploadDependencies): UploadJobFilter | null {
  const { user, status } = dependencies.authStore.getState();
  const { isOnline, isUnmetered } = dependencies.connectivityStore.getState();
  if (!isOnline || status !== 'signedIn' || user?.id !== dependencies.userId) return null;
  const { backupWifiOnly } = dependencies.profileStore.getState().profile;
  return {
    includesUnshared: isBackupActive(dependencies),
    requiresMobileDataConsent: backupWifiOnly && !isUnmetered,
  };
}

export function isJobAllowed(dependencies: UploadDependencies, job: UploadJob): boolean {
  const filter = getJobFilter(dependencies);
  return (
    filter !== null &&
    (filter.includesUnshared || job.isShared) &&
    (!filter.requiresMobileDataConsent || job.allowsMobileData)
  );
}

/** iOS's background session cannot exclude mobile data, so a Wi-Fi-only job does not use it. */
export function getSessionType({ profileStore }: UploadDependencies, job: UploadJob): SessionType {
  const isWifiOnly = profileStore.getState().profile.backupWifiOnly && !job.allowsMobileData;
  return isWifiOnly ? 'foreground' : 'background';
}

/** Calls `listener` whenever the set of runnable jobs may have changed. */
export function subscribeToUploadConditions(
  dependencies: UploadDependencies,
  listener: () => void,
): () => void {
  const sources = [
    dependencies.database,
    dependencies.appStateStore,
    dependencies.authStore,
    dependencies.connectivityStore,
    dependencies.preferencesStore,
    dependencies.profileStore,
  ];
  return combineCleanups(sources.map((source) => source.subscribe(listener)));
}
