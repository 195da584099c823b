import { useStore } from 'zustand';

import { findJobByClipId } from '@/src/db/repositories/uploadJobRepository';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useLibraryQuery } from '@/src/hooks/useLibraryQuery';
import { useAccountServices } from '@/src/hooks/useServices';
import { getBackupFailureMessage } from '@/src/services/backup/getBackupFailureMessage';
import type { Clip } from '@/src/types/library';
import { isUploaded } from '@/src/utils/clipStatus';

import { useIsWaitingForWifi } from './useIsWaitingForWifi';

export type ClipUpload =
  | {
      status:
        'local' | 'queued' | 'offline' | 'waitingForWifi' | 'retrying' | 'processing' | 'backedUp';
    }
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; message: string };

/** Describes where one clip's video is on its way to the cloud. */
export function useClipUpload(
  clip: Pick<Clip, 'id' | 'backupState' | 'backupFailureCode' | 'cloudState'>,
): ClipUpload {
  const { uploadQueue } = useAccountServices();
  const isOnline = useIsOnline();
  const isWaitingForWifi = useIsWaitingForWifi();
  const progress = useStore(uploadQueue.progressStore, ({ activeClipId, fraction }) =>
    activeClipId === clip.id ? fraction : null,
  );
  const { data: job } = useLibraryQuery(
    ['uploadJob', clip.id],
    (database) => findJobByClipId(database, clip.id),
    { enabled: clip.backupState === 'queued' },
  );

  if (isUploaded(clip.cloudState)) return { status: clip.cloudState };
  if (progress !== null) return { status: 'uploading', progress };
  if (clip.backupState === 'local') return { status: 'local' };
  if (clip.backupState === 'failed') {
    return { status: 'failed', message: getBackupFailureMessage(clip.backupFailureCode) };
  }
  if (!isOnline) return { status: 'offline' };
  if (isWaitingForWifi && !job?.allowsMobileData) return { status: 'waitingForWifi' };
  return { status: job && job.attemptCount > 0 ? 'retrying' : 'queued' };
}
