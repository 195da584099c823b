import { format, setDay } from 'date-fns';

/** `time` has the profile's format, "HH:mm". */
export function parseReminderTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** No time zone changes its offset on this date, so it has every wall-clock time. */
function createReferenceDate(hour: number, minute: number): Date {
  return new Date(2026, 0, 14, hour, minute);
}

/** Formats an "HH:mm" `time` with a date-fns `pattern`. */
export function formatReminderTime(time: string, pattern: string): string {
  const { hour, minute } = parseReminderTime(time);
  return format(createReferenceDate(hour, minute), pattern);
}

/** Adds `offsetMinutes`, which may be negative, and wraps around midnight. */
export function shiftReminderTime(time: string, offsetMinutes: number): string {
  const { hour, minute } = parseReminderTime(time);
  return format(createReferenceDate(hour, minute + offsetMinutes), 'HH:mm');
}

/** `weekday` is 0 (Sunday) to 6 (Saturday). */
export function formatWeekday(weekday: number, pattern = 'EEEE'): string {
  return format(setDay(createReferenceDate(0, 0), weekday), pattern);
}
