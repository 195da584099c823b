import { format, setDay } from 'date-fns';
import { useCalendars } from 'expo-localization';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar as MonthView, type DateData } from 'react-native-calendars';

import { CalendarDay } from '@/components/ui/CalendarDay';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { spacing } from '@/src/theme';
import type { DateRange, DayMarks } from '@/src/types/calendar';
import { computeSessionDate } from '@/src/utils/sessionDate';

const MONTH_VIEW_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const MONDAY_INDEX = 1;

export interface CalendarDayGridProps {
  /** `YYYY-MM`. */
  month: string;
  marks?: DayMarks;
  /** For one selected day, both bounds are that day. */
  selectedRange?: DateRange | null;
  isDateDisabled?: (date: string) => boolean;
  onSelectDate: (date: string) => void;
}

// The library memoizes each day and passes it no custom props.
const GridContext = createContext<CalendarDayGridProps | null>(null);

export function CalendarDayGrid(props: CalendarDayGridProps): ReactElement {
  // expo-localization numbers weekdays from Sunday = 1; the calendar library from Sunday = 0.
  const [{ firstWeekday }] = useCalendars();
  const firstDay = firstWeekday ? firstWeekday - 1 : MONDAY_INDEX;
  return (
    <GridContext value={props}>
      <MonthView
        initialDate={`${props.month}-01`}
        firstDay={firstDay}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={GridDay}
        theme={MONTH_VIEW_THEME}
        style={styles.monthView}
      />
    </GridContext>
  );
}

function WeekdayHeader({ firstDay }: { firstDay: number }): ReactElement {
  const names = Array.from({ length: 7 }, (_, index) => format(setDay(0, firstDay + index), 'EEE'));
  return (
    <View aria-hidden style={styles.weekdays}>
      {names.map((name) => (
        <Text
          key={name}
          variant="micro"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.weekday}
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

function GridDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const grid = useContext(GridContext);
  if (!grid || !dateData) return null;
  const date = dateData.dateString;
  const range = grid.selectedRange;
  return (
    <CalendarDay
      date={date}
      mark={grid.marks?.[date]}
      isToday={date === computeSessionDate(new Date())}
      isSelected={date === range?.startDate || date === range?.endDate}
      isInRange={range ? date > range.startDate && date < range.endDate : false}
      isDisabled={grid.isDateDisabled?.(date) ?? false}
      onPress={() => grid.onSelectDate(date)}
    />
  );
}

const styles = StyleSheet.create({
  monthView: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.sm },
  weekday: { flex: 1 },
});
