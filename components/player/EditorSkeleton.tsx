import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, spacing } from '@/src/theme';

/** A video frame above its controls, as on the trim and comparison screens. */
export function EditorSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.container}>
      <Skeleton radius={radii.lg} style={styles.video} />
      <Skeleton height={44} />
      <Skeleton height={64} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.lg },
  video: { flex: 1 },
});
