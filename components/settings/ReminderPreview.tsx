import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import logoImage from '@/assets/logo.png';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';

export function ReminderPreview(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'reminder' });
  return (
    <ListSection title={t('preview')}>
      <ListRow
        leading={<Image aria-hidden source={logoImage} style={styles.logo} />}
        title={t('notificationTitle')}
        subtitle={t('notificationBody')}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  logo: { width: 48, height: 48 },
});
