import { range } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { tones } from '@/src/theme';

const PARTICLE_COUNT = 40;
const PARTICLE_TONES = [tones.gold, tones.accent, tones.gold, tones.orange, tones.success];
/** Successive multiples of the golden angle spread evenly without forming visible spokes. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const FALL_DISTANCE = 240;

interface ParticleProps {
  index: number;
  /** Linear, from 0 to 1. */
  progress: SharedValue<number>;
}

function Particle({ index, progress }: ParticleProps): ReactElement {
  const angle = index * GOLDEN_ANGLE;
  const maxRadius = 90 + (140 * index) / PARTICLE_COUNT;
  const backgroundColor = PARTICLE_TONES[index % PARTICLE_TONES.length]?.foreground;
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const radius = maxRadius * (1 - (1 - time) ** 5);
    return {
      opacity: 1 - time ** 4,
      transform: [
        { translateX: radius * Math.cos(angle) },
        { translateY: radius * Math.sin(angle) + FALL_DISTANCE * time ** 2 },
        { rotate: `${angle + 3 * Math.PI * time}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.particle, { backgroundColor }, animatedStyle]} />;
}

/** One burst from the center of the parent. */
export function ParticleBurst({ durationMs }: { durationMs: number }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.linear }));
  }, [durationMs, progress]);
  return (
    <View style={styles.origin}>
      {range(PARTICLE_COUNT).map((index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '50%', left: '50%' },
  particle: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
