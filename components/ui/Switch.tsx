import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '@/components/ui/createStyles';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Pressable } from '@/components/ui/Pressable';
import { motion, radii, sizes } from '@/src/theme';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onValueChange, isDisabled }: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.fastMs }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onValueChange(!value);
      }}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
}));
