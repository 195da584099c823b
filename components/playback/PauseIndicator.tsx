import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { motion, radii } from '@/src/theme';

const VISIBLE_DURATION_MS = 450;
const FADE_TIMING = { duration: motion.normalMs, reduceMotion: ReduceMotion.Never };

/** Confirms a pause, then fades out so that it does not cover the frame under review. */
export function PauseIndicator(): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // Reduced motion would skip the delay, and the indicator would never show.
    opacity.set(withDelay(VISIBLE_DURATION_MS, withTiming(0, FADE_TIMING), ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View style={[styles.container, fadeStyle]}>
      <View style={styles.circle}>
        <Icon name="pause" size={34} color="onVideo" />
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  circle: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.videoControl,
  },
}));
