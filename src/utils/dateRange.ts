import {
  endOfYear,
  formatISO,
  parseISO,
  startOfYear,
  subDays,
  subMonths,
  subYears,
} from 'date-fns';

import type { DateRange } from '@/src/types/calendar';
import { formatSessionDate } from '@/src/utils/formatDate';

interface DateRangePreset {
  name: 'last30Days' | 'last3Months' | 'thisYear' | 'lastYear';
  range: DateRange;
}

function createRange(start: Date, end: Date): DateRange {
  return {
    startDate: formatISO(start, { representation: 'date' }),
    endDate: formatISO(end, { representation: 'date' }),
  };
}

/** `currentDate` is `YYYY-MM-DD`, and counts as one of the last 30 days. */
export function listDateRangePresets(currentDate: string): DateRangePreset[] {
  const today = parseISO(currentDate);
  const oneYearAgo = subYears(today, 1);
  return [
    { name: 'last30Days', range: createRange(subDays(today, 29), today) },
    { name: 'last3Months', range: createRange(subMonths(today, 3), today) },
    { name: 'thisYear', range: createRange(startOfYear(today), today) },
    { name: 'lastYear', range: createRange(startOfYear(oneYearAgo), endOfYear(oneYearAgo)) },
  ];
}

/** Extends a one-day `range` to `date`, in either direction. Any other range restarts at `date`. */
export function extendDateRange(range: DateRange | null, date: string): DateRange {
  if (range === null || range.startDate !== range.endDate)
    return { startDate: date, endDate: date };
  return date < range.startDate ? { ...range, startDate: date } : { ...range, endDate: date };
}

/** "6 Jan" or "10 Dec 2026 – Today". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map((date) => formatSessionDate(date, 'short')).join(' – ');
}
