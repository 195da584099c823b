import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackupSettingsSection } from '@/components/backup/BackupSettingsSection';
import { FailedUploadsSection } from '@/components/backup/FailedUploadsSection';
import { RemoveCloudCopiesCard } from '@/components/backup/RemoveCloudCopiesCard';
import { StorageCard } from '@/components/backup/StorageCard';
import { UploadQueueSection } from '@/components/backup/UploadQueueSection';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useHasCloudData } from '@/src/hooks/backup/useHasCloudData';
import { useAccountProfile } from '@/src/hooks/useAccountProfile';
import { usePreference } from '@/src/hooks/usePreference';
import type { RootScreenProps } from '@/src/types/navigation';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactElement {
  const { t } = useTranslation('backup');
  const { backupEnabled } = useAccountProfile();
  const [uploadConsent, setUploadConsent] = usePreference('uploadConsent');
  const hasCloudData = useHasCloudData();

  return (
    <ScrollScreen header={<NavigationHeader title={t('title')} onBack={navigation.goBack} />}>
      {backupEnabled || hasCloudData !== false ? (
        <StorageCard />
      ) : (
        <View>
          <EmptyState
            isCompact
            icon="cloud-upload"
            title={t('introduction.title')}
            message={t('introduction.message')}
          />
        </View>
      )}
      {backupEnabled && uploadConsent === 'declined' && (
        <Banner
          icon="phone-portrait"
          tone="gold"
          title={t('consent.declinedTitle')}
          message={t('consent.declinedMessage')}
          action={{ label: t('consent.turnOn'), onPress: () => setUploadConsent('granted') }}
        />
      )}
      <BackupSettingsSection footnote={t(backupEnabled ? 'footnote.on' : 'footnote.off')} />
      <UploadQueueSection />
      <FailedUploadsSection />
      {hasCloudData && <RemoveCloudCopiesCard />}
    </ScrollScreen>
  );
}
