import type { ReactElement } from 'react';

import { createStyles } from '@/components/ui/createStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { COMPACT_FONT_SCALE, MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/src/theme';

export const CHIP_HEIGHT = 36;
const VERTICAL_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

export interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  /** `toggle` has the checkbox role (pass `role="radio"` in a single choice); the others are buttons. */
  variant?: 'toggle' | 'add' | 'dropdown' | 'action';
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({
  label,
  variant = 'toggle',
  icon = variant === 'add' ? 'add' : undefined,
  isSelected = false,
  style,
  ...pressableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isToggle = variant === 'toggle';
  const color = isSelected || variant === 'add' ? 'accent' : 'textMuted';
  return (
    <Pressable
      role={isToggle ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isToggle ? isSelected : undefined}
      hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
      {...pressableProps}
      style={[styles.chip, variant === 'add' && styles.add, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text
        variant="label"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={variant === 'action' ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {variant === 'dropdown' && <Icon name="chevron-down" size={14} color={color} />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    maxWidth: 280,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  add: { borderStyle: 'dashed', borderColor: colors.accent },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSelected },
  label: { flexShrink: 1 },
}));
