import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Calendar } from '@/components/ui/Calendar';
import { ErrorState } from '@/components/ui/ErrorState';
import { Footnote } from '@/components/ui/Footnote';
import { useDayMarks } from '@/src/hooks/library/useSessions';
import { spacing } from '@/src/theme';

interface SessionCalendarProps {
  /** `YYYY-MM`. */
  initialMonth: string;
  onSelectSession: (sessionDate: string) => void;
}

/** Training days and PR days by month. Only a day with a session can be pressed. */
export function SessionCalendar({
  initialMonth,
  onSelectSession,
}: SessionCalendarProps): ReactElement {
  const { t } = useTranslation('library');
  const [month, setMonth] = useState(initialMonth);
  const { data: marks = {}, isPending, isError, refetch } = useDayMarks(month);
  const trainingDays = Object.values(marks);
  const personalRecordDays = trainingDays.filter((mark) => mark === 'personalRecordDay');

  if (isError) return <ErrorState isCompact onRetry={refetch} />;
  return (
    <View>
      <Calendar
        month={month}
        marks={marks}
        isDateDisabled={(date) => !(date in marks)}
        onMonthChange={setMonth}
        onSelectDate={onSelectSession}
      />
      <View aria-hidden={isPending} style={[styles.legend, isPending && styles.hidden]}>
        <Footnote
          icon="ellipse"
          iconColor="accent"
          text={t('calendar.trainingDays', { count: trainingDays.length })}
        />
        <Footnote
          icon="trophy"
          iconColor="gold"
          text={t('calendar.personalRecordDays', { count: personalRecordDays.length })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  hidden: { opacity: 0 },
});
