import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients, spacing } from '@/src/theme';

/** The second stop is where the text ends, which gives it 4.5:1 over a white frame. */
const GRADIENT_STOPS = [0, 0.55, 1] as const;

export function PagerHeader({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <LinearGradient
        colors={gradients.videoTop}
        locations={GRADIENT_STOPS}
        style={styles.gradient}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  gradient: { ...StyleSheet.absoluteFill, bottom: -72, pointerEvents: 'none' },
});
