import { addMonths, format, parseISO } from 'date-fns';

/** Returns the `YYYY-MM` month of a `YYYY-MM-DD` date. */
export function extractMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** Returns the `YYYY-MM` month that is `monthCount` months after `month`. */
export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}
