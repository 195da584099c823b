import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { INLINE_FONT_SCALE, Text } from '@/components/ui/Text';
import { sizes, spacing, type ColorName, type TextVariant } from '@/src/theme';

interface TextButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  color?: ColorName;
  textVariant?: TextVariant;
}

/** A link-style action, such as "See all", with a full-size touch target. */
export function TextButton({
  label,
  icon,
  color = 'accent',
  textVariant = 'body',
  style,
  ...pressableProps
}: TextButtonProps): ReactElement {
  return (
    <Pressable aria-label={label} {...pressableProps} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant={textVariant}
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={INLINE_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
