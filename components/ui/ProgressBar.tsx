import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/components/ui/ThemeProvider';
import { motion, radii, type ColorName } from '@/src/theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** The completed fraction, clamped to the range 0 to 1. */
  progress: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  progress,
  color = 'accent',
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: motion.normalMs }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.track }, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, overflow: 'hidden', borderRadius: radii.full },
  fill: { height: '100%', borderRadius: radii.full },
});
