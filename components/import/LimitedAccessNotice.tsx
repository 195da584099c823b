import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { usePhotoAccessRequest } from '@/src/hooks/import/usePhotoAccess';
import { useAppServices } from '@/src/hooks/useServices';
import { sizes, spacing } from '@/src/theme';

export function LimitedAccessNotice(): ReactElement {
  const { t } = useTranslation('import');
  const { device } = useAppServices();
  const requestAccess = usePhotoAccessRequest();
  return (
    <Card style={styles.card}>
      <Text variant="row">{t('browse.limited.title')}</Text>
      <Text variant="caption" color="textMuted">
        {t('browse.limited.message')}
      </Text>
      <View style={styles.actions}>
        <TextButton label={t('browse.limited.action')} onPress={requestAccess} />
        <TextButton label={t('browse.limited.allowAll')} onPress={device.openSystemSettings} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: sizes.screenPadding,
    marginVertical: spacing.xs,
    paddingBottom: spacing.xs,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
