import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatUploadTitle, UploadClipRow } from '@/components/backup/UploadClipRow';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { TextButton } from '@/components/ui/TextButton';
import { useFailedUploads } from '@/src/hooks/backup/useFailedUploads';
import { getBackupFailureMessage } from '@/src/services/backup/getBackupFailureMessage';

export function FailedUploadsSection(): ReactElement | null {
  const { t } = useTranslation('backup', { keyPrefix: 'failed' });
  const { clips, totalCount, loadMore, retryClip, retryAll } = useFailedUploads();
  if (totalCount === 0) return null;

  return (
    <>
      <ListSection title={t('title')} footnote={t('footnote', { count: totalCount })}>
        {clips.map((clip) => (
          <UploadClipRow
            key={clip.id}
            clip={clip}
            subtitle={getBackupFailureMessage(clip.backupFailureCode)}
            trailing={
              <TextButton
                label={t('retry')}
                aria-label={t('retryClip', { name: formatUploadTitle(clip) })}
                onPress={() => retryClip(clip.id)}
              />
            }
          />
        ))}
        {clips.length < totalCount && (
          <TextButton label={t('showMore')} onPress={loadMore} style={styles.showMore} />
        )}
      </ListSection>
      {totalCount > 1 && (
        <Button
          label={t('retryAll', { count: totalCount })}
          icon="refresh"
          variant="secondary"
          size="medium"
          onPress={retryAll}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  showMore: { alignSelf: 'center' },
});
