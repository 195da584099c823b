import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { Scrim } from '@/components/ui/Scrim';

/** Unlike the library's backdrop, a press only calls `onPress`, which may keep the sheet open. */
export function SheetBackdrop({
  animatedIndex,
  style,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], Extrapolation.CLAMP),
  }));
  return (
    <Animated.View style={[style, fadeStyle]}>
      <Scrim onPress={onPress} />
    </Animated.View>
  );
}
