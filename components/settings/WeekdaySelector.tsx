import { range } from 'es-toolkit';
import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/components/ui/createStyles';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Pressable } from '@/components/ui/Pressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/src/theme';
import { formatWeekday } from '@/src/utils/reminderTime';

const DAYS_PER_WEEK = 7;

interface WeekdaySelectorProps {
  label: string;
  /** 0 (Sunday) to 6 (Saturday). */
  value: number;
  onChange: (weekday: number) => void;
}

export function WeekdaySelector({ label, value, onChange }: WeekdaySelectorProps): ReactElement {
  const styles = useStyles();
  // expo-localization numbers Sunday as 1.
  const firstWeekday = (useCalendars()[0].firstWeekday ?? 1) - 1;
  const weekdays = range(DAYS_PER_WEEK).map((index) => (firstWeekday + index) % DAYS_PER_WEEK);

  function selectWeekday(weekday: number): void {
    playSelectionHaptic();
    onChange(weekday);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {weekdays.map((weekday) => (
        <Pressable
          key={weekday}
          role="radio"
          aria-label={formatWeekday(weekday)}
          aria-checked={weekday === value}
          onPress={() => selectWeekday(weekday)}
          style={[styles.option, weekday === value && styles.selectedOption]}
        >
          <Text
            variant="label"
            color={weekday === value ? 'onAccent' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatWeekday(weekday, 'EEE')}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
  },
  selectedOption: { backgroundColor: colors.accent },
}));
