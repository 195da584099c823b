import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/ThemeProvider';
import { radii, sizes, spacing, type ColorName } from '@/src/theme';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'accent' },
  danger: { background: 'danger', foreground: 'onAccent' },
  ghost: { background: 'transparent', foreground: 'textMuted' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

/** A disabled button's label often says what is missing, so it keeps its contrast. */
const DISABLED_COLORS = { background: 'raised', foreground: 'textMuted' } as const;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'medium' | 'pill';
  icon?: IconName;
  /** Shows a spinner beside the label and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      {...pressableProps}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant="row"
        weight="bold"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={size === 'pill' ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={size === 'large' ? styles.largeLabel : styles.label}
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
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    opacity: 1,
  },
  large: { minHeight: 56, borderRadius: radii.lg },
  medium: { minHeight: sizes.input, borderRadius: radii.md },
  pill: { minHeight: sizes.touchTarget, borderRadius: radii.full, gap: 6 },
  loading: { opacity: 0.8 },
  largeLabel: { flexShrink: 1, fontSize: 17 },
  label: { flexShrink: 1, fontSize: 15 },
});
