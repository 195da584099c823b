import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSection } from '@/components/ui/ListSection';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, spacing } from '@/src/theme';

/** The loading state of a `ListSection`. */
export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <ListSection>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={40} height={40} radius={radii.md} />
            <View style={styles.lines}>
              <Skeleton width="45%" height={14} />
              <Skeleton width="70%" height={10} />
            </View>
          </View>
        ))}
      </ListSection>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
