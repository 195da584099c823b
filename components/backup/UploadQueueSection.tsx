import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadClipRow } from '@/components/backup/UploadClipRow';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Text } from '@/components/ui/Text';
import { useActiveUploadClip } from '@/src/hooks/backup/useActiveUploadClip';
import { useBackupStatus } from '@/src/hooks/backup/useBackupStatus';

export function UploadQueueSection(): ReactElement | null {
  const { t } = useTranslation('backup', { keyPrefix: 'queue' });
  const status = useBackupStatus();
  const activeClip = useActiveUploadClip();
  if (!status || status.queuedCount + status.processingCount === 0) return null;

  const waitingCount = status.queuedCount - (activeClip ? 1 : 0);
  return (
    <ListSection title={t('title')}>
      {activeClip && (
        <UploadClipRow
          clip={activeClip}
          subtitle={t('uploading')}
          trailing={
            <Text variant="label" color="accent" isTabular>
              {t('percent', { percent: Math.round(status.fraction * 100) })}
            </Text>
          }
        />
      )}
      {waitingCount > 0 && (
        <ListRow
          icon="time"
          tone="neutral"
          title={t('waitingCount', { count: waitingCount })}
          subtitle={t(`reason.${status.queuePhase}`)}
        />
      )}
      {status.processingCount > 0 && (
        <ListRow
          icon="cloud-done"
          tone="success"
          title={t('processingCount', { count: status.processingCount })}
          subtitle={t('processing')}
        />
      )}
    </ListSection>
  );
}
