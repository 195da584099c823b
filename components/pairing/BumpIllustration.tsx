import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { motion, radii, tones } from '@/src/theme';

/** Two phones touching, inside rings that pulse while the sensors are active. */
export function BumpIllustration({ isPulsing }: { isPulsing: boolean }): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(0.93, { duration: motion.pulseMs }), -1, true);
    scale.set(isPulsing ? pulse : withTiming(1));
  }, [isPulsing, scale]);

  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View style={[styles.ring, styles.outerRing, pulseStyle]} />
      <Animated.View style={[styles.ring, styles.innerRing, pulseStyle]} />
      <View style={[styles.ring, styles.disc]} />
      <Icon name="phone-portrait-outline" size={68} color="accent" style={styles.leftPhone} />
      <Icon name="phone-portrait-outline" size={68} style={styles.rightPhone} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    minHeight: 230,
    maxHeight: 300,
  },
  ring: { position: 'absolute', aspectRatio: 1, borderRadius: radii.full },
  outerRing: { height: '100%', borderWidth: 1, borderColor: colors.accentSelected },
  innerRing: {
    height: '75%',
    borderWidth: 1,
    borderColor: tones.accent.border,
    backgroundColor: colors.accentSubtle,
  },
  disc: { height: '52%', backgroundColor: tones.accent.background },
  leftPhone: { marginRight: -9, transform: [{ rotate: '14deg' }] },
  rightPhone: { marginLeft: -9, transform: [{ rotate: '-14deg' }] },
}));
