import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useAuthStatus } from '@/src/hooks/auth/useAuthStatus';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { sizes, spacing } from '@/src/theme';

interface ConnectionBannerProps {
  /** The query whose cached data the screen shows. */
  query: Pick<UseQueryResult, 'isRefetchError'> & { refetch: () => unknown };
}

/** Says that the screen shows cached data, and why. Renders nothing while the data is current. */
export function ConnectionBanner({ query }: ConnectionBannerProps): ReactElement | null {
  const { t } = useTranslation(['feed', 'common']);
  const isOnline = useIsOnline();
  // Rejected tokens have a banner of their own, above the tab bar.
  const hasValidTokens = useAuthStatus() === 'signedIn';
  if (isOnline && !(query.isRefetchError && hasValidTokens)) return null;

  return (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      title={t(isOnline ? 'unreachable.title' : 'common:offline')}
      message={t(isOnline ? 'unreachable.message' : 'offline.banner')}
      action={isOnline ? { label: t('common:retry'), onPress: () => query.refetch() } : undefined}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: sizes.screenPadding, marginBottom: spacing.sm },
});
