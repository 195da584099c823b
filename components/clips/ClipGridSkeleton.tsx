import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TileColumns } from '@/components/clips/TileColumns';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, sizes, spacing } from '@/src/theme';

const ROW_COUNT = 3;

interface ClipGridSkeletonProps {
  aspectRatio?: number;
  hasHeader?: boolean;
}

export function ClipGridSkeleton({
  aspectRatio,
  hasHeader = false,
}: ClipGridSkeletonProps): ReactElement {
  return (
    <SkeletonGroup style={styles.container}>
      {hasHeader && (
        <View style={styles.header}>
          <Skeleton width={160} height={18} />
          <Skeleton width={110} height={12} />
        </View>
      )}
      {range(ROW_COUNT).map((rowIndex) => (
        <TileColumns
          key={rowIndex}
          aspectRatio={aspectRatio}
          renderCell={() => <Skeleton radius={radii.md} style={styles.tile} />}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  header: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding, paddingVertical: 11 },
  tile: { flex: 1 },
});
