import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useClipUpload, type ClipUpload } from '@/src/hooks/backup/useClipUpload';
import { useAccountServices } from '@/src/hooks/useServices';
import type { IconName } from '@/src/types/icons';
import type { Clip } from '@/src/types/library';
import { getUnavailableReason } from '@/src/utils/clipStatus';

interface ShareProgress {
  icon: IconName;
  text: string;
  isFailed: boolean;
  /** The uploaded fraction of the clip that `text` describes, or null if it has not started. */
  fraction: number | null;
  action?: { label: string; onPress: () => void };
}

const STATUS_ICONS: Record<ClipUpload['status'], IconName> = {
  local: 'time-outline',
  queued: 'time-outline',
  offline: 'cloud-offline-outline',
  retrying: 'refresh',
  waitingForWifi: 'wifi',
  uploading: 'cloud-upload-outline',
  processing: 'hourglass-outline',
  backedUp: 'hourglass-outline',
  failed: 'alert-circle',
};

/** Describes the upload of `clip`. The action applies to every clip in `pendingClips`. */
export function useShareProgress(
  clip: Clip,
  pendingClips: readonly Clip[] = [clip],
): ShareProgress {
  const { t } = useTranslation(['sharing', 'common']);
  const { uploadQueue } = useAccountServices();
  const upload = useClipUpload(clip);
  const clipIds = pendingClips.map(({ id }) => id);
  const retry = useMutation({ mutationFn: () => uploadQueue.retryClips(clipIds) });
  const mobileData = useMutation({ mutationFn: () => uploadQueue.allowMobileData(clipIds) });
  const base = {
    icon: STATUS_ICONS[upload.status],
    isFailed: upload.status === 'failed',
    fraction: null,
  };

  switch (upload.status) {
    case 'uploading':
      return {
        ...base,
        text: t('progress.uploading', { percent: Math.round(upload.progress * 100) }),
        fraction: upload.progress,
      };
    case 'processing':
    case 'backedUp':
      return { ...base, text: t('progress.processing'), fraction: 1 };
    case 'waitingForWifi':
      return {
        ...base,
        text: t('progress.waitingForWifi'),
        action: { label: t('progress.uploadNow'), onPress: () => mobileData.mutate() },
      };
    case 'failed':
      return {
        ...base,
        text: upload.message,
        action: { label: t('common:retry'), onPress: () => retry.mutate() },
      };
    case 'local':
    case 'queued':
      return { ...base, text: t(`progress.${getUnavailableReason(clip) ?? 'queued'}`) };
    default:
      return { ...base, text: t(`progress.${upload.status}`) };
  }
}
