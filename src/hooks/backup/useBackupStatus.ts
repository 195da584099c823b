import { useStore } from 'zustand';

import { getBackupCounts } from '@/src/db/repositories/backupRepository';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import { usePreference } from '@/src/hooks/usePreference';
import { useAccountServices } from '@/src/hooks/useServices';
import type { BackupCounts, UploadProgress } from '@/src/types/backup';

import { useIsWaitingForWifi } from './useIsWaitingForWifi';

type QueuePhase = 'uploading' | 'offline' | 'waitingForWifi' | 'retrying' | 'queued';
type IdlePhase = 'processing' | 'failed' | 'off' | 'offOnThisDevice' | 'upToDate';

interface BackupStatus extends BackupCounts, UploadProgress {
  phase: QueuePhase | IdlePhase;
  /** What the queued clips are doing or waiting for. */
  queuePhase: QueuePhase;
}

/** Returns null until the counts have loaded. */
export function useBackupStatus(): BackupStatus | null {
  const progress = useStore(useAccountServices().uploadQueue.progressStore);
  const { data: counts } = useLibraryQuery(['backupCounts'], getBackupCounts);
  const { backupEnabled } = useAccountProfile();
  const [uploadConsent] = usePreference('uploadConsent');
  const isOnline = useIsOnline();
  const isWaitingForWifi = useIsWaitingForWifi();

  function getQueuePhase({ queuedCount, retryingCount }: BackupCounts): QueuePhase {
    if (progress.activeClipId !== null) return 'uploading';
    if (!isOnline) return 'offline';
    if (isWaitingForWifi) return 'waitingForWifi';
    return retryingCount === queuedCount ? 'retrying' : 'queued';
  }

  function getIdlePhase({ processingCount, failedCount }: BackupCounts): IdlePhase {
    if (failedCount > 0) return 'failed';
    if (processingCount > 0) return 'processing';
    if (!backupEnabled) return 'off';
    // An undecided device has nothing to send: it is asked as soon as it does.
    return uploadConsent === 'declined' ? 'offOnThisDevice' : 'upToDate';
  }

  if (!counts) return null;
  const queuePhase = getQueuePhase(counts);
  const phase = counts.queuedCount > 0 ? queuePhase : getIdlePhase(counts);
  return { ...counts, ...progress, phase, queuePhase };
}
