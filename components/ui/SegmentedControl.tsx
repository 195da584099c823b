import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Pressable } from '@/components/ui/Pressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { radii, spacing } from '@/src/theme';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `neutral` switches between views; `accent` sets a form value. */
  variant?: 'neutral' | 'accent';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'neutral',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedColor = variant === 'accent' ? 'onAccent' : 'text';
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles[variant]]}
          >
            <Text
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              weight="semibold"
              align="center"
              color={isSelected ? selectedColor : 'textMuted'}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md - TRACK_PADDING,
  },
  neutral: { backgroundColor: colors.border },
  accent: { backgroundColor: colors.accent },
}));
