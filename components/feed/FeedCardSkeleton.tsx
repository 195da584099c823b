import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, sizes, spacing } from '@/src/theme';

export function FeedCardSkeleton(): ReactElement {
  const { t } = useTranslation('common');

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('loading')}
      hasPadding={false}
      style={styles.card}
    >
      <View style={styles.header}>
        <Skeleton width={36} height={36} radius={radii.full} />
        <Skeleton width="40%" height={14} />
      </View>
      <Skeleton radius={0} style={styles.poster} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: sizes.screenPadding, marginBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  poster: { aspectRatio: 1 },
});
