import { format, parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalendarDayGrid, type CalendarDayGridProps } from '@/components/ui/CalendarDayGrid';
import { CalendarMonthPicker } from '@/components/ui/CalendarMonthPicker';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/src/theme';
import { formatMonth } from '@/src/utils/formatDate';
import { shiftMonth } from '@/src/utils/month';

/** The weekday row and six weeks, so that the arrows keep their position from month to month. */
const BODY_HEIGHT = 30 + 6 * sizes.touchTarget;

const ARROW_STEPS = {
  days: { monthCount: 1, previousLabel: 'calendar.previousMonth', nextLabel: 'calendar.nextMonth' },
  months: {
    monthCount: 12,
    previousLabel: 'calendar.previousYear',
    nextLabel: 'calendar.nextYear',
  },
} as const;

interface CalendarProps extends CalendarDayGridProps {
  onMonthChange: (month: string) => void;
}

/** One month of days. Pressing the title switches to a month and year picker. */
export function Calendar({ onMonthChange, ...gridProps }: CalendarProps): ReactElement {
  const { month } = gridProps;
  const { t } = useTranslation('common');
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const { monthCount, previousLabel, nextLabel } = ARROW_STEPS[isPickingMonth ? 'months' : 'days'];

  function selectMonth(selectedMonth: string): void {
    onMonthChange(selectedMonth);
    setIsPickingMonth(false);
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          color="accent"
          label={t(previousLabel)}
          onPress={() => onMonthChange(shiftMonth(month, -monthCount))}
        />
        <Pressable
          aria-label={t('calendar.chooseMonth', { month: formatMonth(month) })}
          aria-expanded={isPickingMonth}
          onPress={() => setIsPickingMonth(!isPickingMonth)}
          style={styles.title}
        >
          <Text variant="row" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {isPickingMonth ? format(parseISO(month), 'yyyy') : formatMonth(month)}
          </Text>
          <Icon name={isPickingMonth ? 'chevron-up' : 'chevron-down'} size={16} color="accent" />
        </Pressable>
        <IconButton
          icon="chevron-forward"
          color="accent"
          label={t(nextLabel)}
          onPress={() => onMonthChange(shiftMonth(month, monthCount))}
        />
      </View>
      <View style={styles.body}>
        {isPickingMonth ? (
          <CalendarMonthPicker month={month} onSelectMonth={selectMonth} />
        ) : (
          <CalendarDayGrid {...gridProps} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  body: { minHeight: BODY_HEIGHT },
});
