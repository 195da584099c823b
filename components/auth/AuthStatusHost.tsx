import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useConfirmedErase } from '@/components/auth/useConfirmedErase';
import { Banner } from '@/components/ui/Banner';
import { useAuthStatus } from '@/src/hooks/auth/useAuthStatus';
import { sizes, spacing } from '@/src/theme';

/** Says what to do next while the server rejects this device's tokens. */
export function AuthStatusHost(): ReactElement | null {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const status = useAuthStatus();
  const confirmErase = useConfirmedErase();

  if (status === 'expired') {
    return (
      <Banner
        icon="lock-closed"
        tone="gold"
        title={t('expired.title')}
        message={t('expired.bannerMessage')}
        action={{
          label: t('expired.action'),
          onPress: () => navigation.navigate('Reauthentication'),
        }}
        style={styles.banner}
      />
    );
  }
  if (status === 'deleted') {
    return (
      <Banner
        icon="person-remove"
        tone="danger"
        title={t('deleted.title')}
        message={t('deleted.bannerMessage')}
        action={{ label: t('deleted.action'), onPress: () => void confirmErase() }}
        style={styles.banner}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: sizes.screenPadding, marginVertical: spacing.sm },
});
