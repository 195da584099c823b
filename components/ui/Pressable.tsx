import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities } from '@/src/theme';

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'disabled'> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default feedback, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: the button role, pressed feedback and the disabled state. */
export function Pressable({
  isDisabled = false,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <NativePressable
      role="button"
      disabled={isDisabled}
      {...pressableProps}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
