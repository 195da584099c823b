import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSettingsSection } from '@/components/backup/BackupSettingsSection';
import { ListRow } from '@/components/ui/ListRow';
import { useStorageUsage } from '@/src/hooks/backup/useStorageUsage';
import { formatBytes } from '@/src/utils/formatBytes';

export function BackupSettingsCard(): ReactElement {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const usedBytes = useStorageUsage().data?.usedBytes;
  return (
    <BackupSettingsSection
      title={t('title')}
      statusDetail={usedBytes ? t('storage.used', { size: formatBytes(usedBytes) }) : undefined}
    >
      <ListRow icon="pie-chart" title={t('manage')} onPress={() => navigation.navigate('Backup')} />
    </BackupSettingsSection>
  );
}
