import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { POSTER_ASPECT_RATIO } from '@/components/feed/SharedClipPoster';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, sizes, spacing } from '@/src/theme';

export function FeedCardSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card hasPadding={false} style={styles.card}>
        <View style={styles.row}>
          <Skeleton width={36} height={36} radius={radii.full} />
          <Skeleton width="40%" height={14} />
        </View>
        <Skeleton radius={0} style={styles.poster} />
        <View style={styles.row}>
          <Skeleton width="60%" height={36} radius={radii.full} />
        </View>
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: sizes.screenPadding, marginBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  poster: { aspectRatio: POSTER_ASPECT_RATIO },
});
