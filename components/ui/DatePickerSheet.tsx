import { isFuture, parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';

import { Calendar } from '@/components/ui/Calendar';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { extractMonth } from '@/src/utils/month';
import { computeSessionDate } from '@/src/utils/sessionDate';

interface DatePickerProps {
  /** `YYYY-MM-DD`, or null to open on the current month with no selection. */
  value: string | null;
  onSelectDate: (date: string) => void;
}

type DatePickerSheetProps = DatePickerProps &
  Pick<SheetProps, 'title' | 'subtitle' | 'isOpen' | 'onClose'>;

/** Picks today or an earlier day. Pressing a day calls `onClose`, then `onSelectDate`. */
export function DatePickerSheet({
  value,
  onSelectDate,
  ...sheetProps
}: DatePickerSheetProps): ReactElement {
  function selectDate(date: string): void {
    sheetProps.onClose();
    onSelectDate(date);
  }

  return (
    <Sheet {...sheetProps}>
      <DatePicker value={value} onSelectDate={selectDate} />
    </Sheet>
  );
}

function DatePicker({ value, onSelectDate }: DatePickerProps): ReactElement {
  const [month, setMonth] = useState(() => extractMonth(value ?? computeSessionDate(new Date())));
  return (
    <Calendar
      month={month}
      selectedRange={value === null ? null : { startDate: value, endDate: value }}
      isDateDisabled={(date) => isFuture(parseISO(date))}
      onMonthChange={setMonth}
      onSelectDate={onSelectDate}
    />
  );
}
