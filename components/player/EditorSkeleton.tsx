import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { radii, sizes, spacing } from '@/src/theme';

/** A video frame above its controls, as on the trim and comparison screens. */
export function EditorSkeleton(): ReactElement {
  const { t } = useTranslation('common');

  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.container}>
      <Skeleton radius={radii.lg} style={styles.video} />
      <Skeleton height={44} />
      <Skeleton height={64} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.lg, padding: sizes.screenPadding, paddingTop: 0 },
  video: { flex: 1 },
});
