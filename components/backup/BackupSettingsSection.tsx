import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Switch } from '@/components/ui/Switch';
import { useBackupSettings } from '@/src/hooks/backup/useBackupSettings';
import { useBackupStatus } from '@/src/hooks/backup/useBackupStatus';
import { spacing } from '@/src/theme';
import { joinDetails } from '@/src/utils/formatList';

interface BackupSettingsSectionProps {
  title?: string;
  footnote?: string;
  /** Follows the status in the first row's subtitle. */
  statusDetail?: string;
  /** Rows after the two switches. */
  children?: ReactNode;
}

export function BackupSettingsSection({
  title,
  footnote,
  statusDetail,
  children,
}: BackupSettingsSectionProps): ReactElement {
  const { t } = useTranslation('backup');
  const { isEnabled, isWifiOnly, setEnabled, setWifiOnly } = useBackupSettings();
  const status = useBackupStatus();
  const total = status ? status.uploadedCount + status.queuedCount : 0;
  const statusText =
    status &&
    t(`status.${status.phase}`, {
      position: status.uploadedCount + 1,
      total,
      count: status.failedCount,
    });

  return (
    <ListSection title={title} footnote={footnote}>
      <View>
        <ListRow
          icon={status?.phase === 'failed' ? 'alert-circle' : 'cloud-upload'}
          tone={status?.phase === 'failed' ? 'gold' : 'accent'}
          title={t('cloudBackup')}
          subtitle={joinDetails([statusText, statusDetail])}
          trailing={
            <Switch label={t('cloudBackup')} value={isEnabled} onValueChange={setEnabled} />
          }
        />
        {status?.phase === 'uploading' && (
          <ProgressBar
            label={t('progress')}
            progress={(status.uploadedCount + status.fraction) / total}
            style={styles.progress}
          />
        )}
      </View>
      <ListRow
        icon="wifi"
        title={t('wifiOnly')}
        trailing={<Switch label={t('wifiOnly')} value={isWifiOnly} onValueChange={setWifiOnly} />}
      />
      {children}
    </ListSection>
  );
}

/** Aligns the bar with the row's text. */
const ROW_TEXT_INSET = 68;

const styles = StyleSheet.create({
  progress: { marginLeft: ROW_TEXT_INSET, marginRight: spacing.lg, marginBottom: spacing.md },
});
