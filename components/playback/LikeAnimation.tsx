import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';

export const LIKE_DURATION_MS = 900;
const HEART_SIZE = 112;
const KEYFRAMES = [0, 0.14, 0.26, 0.38, 0.66, 1];
// Under reduced motion the heart still fades in and out, but does not move.
const TIMING = {
  duration: LIKE_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** A heart that plays once, centered on the tap at (`x`, `y`). */
export function LikeAnimation({ x, y }: { x: number; y: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => progress.set(withTiming(1, TIMING)), [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), KEYFRAMES, [0, 1, 1, 1, 1, 0]),
    transform: isMotionReduced
      ? []
      : [
          { translateY: interpolate(progress.get(), KEYFRAMES, [0, 0, 0, 0, 0, -96]) },
          { scale: interpolate(progress.get(), KEYFRAMES, [0.3, 1.25, 0.92, 1, 1, 1.35]) },
          { rotate: `${interpolate(progress.get(), KEYFRAMES, [-18, 8, -4, 0, 0, 0])}deg` },
        ],
  }));

  return (
    <Animated.View
      style={[styles.heart, { left: x - HEART_SIZE / 2, top: y - HEART_SIZE / 2 }, animatedStyle]}
    >
      <Icon name="heart" size={HEART_SIZE} color="danger" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  heart: { position: 'absolute', pointerEvents: 'none' },
});
