import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface PagerSlotProps {
  pageNumber: number;
  pageHeight: number;
  position: SharedValue<number>;
  isActive: boolean;
  children: ReactNode;
}

export function PagerSlot({
  pageNumber,
  pageHeight,
  position,
  isActive,
  children,
}: PagerSlotProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (pageNumber - position.get()) * pageHeight }],
  }));

  return (
    <Animated.View
      aria-hidden={!isActive}
      style={[styles.slot, !isActive && styles.inactive, offsetStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  inactive: { pointerEvents: 'none' },
});
