import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, spacing } from '@/src/theme';

/** The loading state of a column of cards. */
export function CardSkeletons({ heights }: { heights: number[] }): ReactElement {
  return (
    <SkeletonGroup style={styles.column}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.lg} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});
