import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { CardSkeletons } from '@/components/ui/CardSkeletons';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/src/api/types';
import { useStorageUsage } from '@/src/hooks/backup/useStorageUsage';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { getErrorMessage } from '@/src/services/getErrorMessage';
import { spacing } from '@/src/theme';
import { formatBytes } from '@/src/utils/formatBytes';

const NEARLY_FULL_FRACTION = 0.9;
/** Keeps a small library visible in the bar. */
const MIN_VISIBLE_FRACTION = 0.02;

export function StorageCard(): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const { data: usage, error, refetch } = useStorageUsage();
  const isOnline = useIsOnline();

  if (usage) return <StorageUsageCard usage={usage} />;
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline"
        tone="neutral"
        title={t('common:offline')}
        message={t('storage.offline')}
      />
    );
  }
  if (error) {
    return (
      <Banner
        icon="alert-circle"
        tone="danger"
        title={t('storage.loadFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common:retry'), onPress: () => void refetch() }}
      />
    );
  }
  return <CardSkeletons heights={[134]} />;
}

function StorageUsageCard({ usage }: { usage: Schemas['StorageUsage'] }): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'storage' });
  const usedFraction = usage.usedBytes / usage.quotaBytes;
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="caption" color="textMuted">
          {t('label')}
        </Text>
        <View style={styles.amount}>
          <Text variant="display">{formatBytes(usage.usedBytes)}</Text>
          <Text variant="bodyLarge" color="textMuted">
            {t('ofQuota', { size: formatBytes(usage.quotaBytes) })}
          </Text>
        </View>
      </View>
      <ProgressBar
        label={t('label')}
        progress={usedFraction > 0 ? Math.max(usedFraction, MIN_VISIBLE_FRACTION) : 0}
        color={usedFraction >= NEARLY_FULL_FRACTION ? 'danger' : 'accent'}
        style={styles.bar}
      />
      <View style={styles.details}>
        <Text variant="caption" color="textMuted">
          {t('clipCount', { count: usage.backedUpClipCount })}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('limits', {
            size: formatBytes(usage.maxClipBytes),
            minutes: usage.maxClipDurationSec / 60,
          })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  bar: { height: 8 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
