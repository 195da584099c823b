import {
  differenceInCalendarDays,
  differenceInHours,
  differenceInMinutes,
  format,
  isSameYear,
  parseISO,
} from 'date-fns';

import { i18n } from '@/src/i18n';
import { computeSessionDate } from '@/src/utils/sessionDate';

const DAYS_PER_WEEK = 7;

const SESSION_DATE_PATTERNS = {
  long: { currentYear: 'EEEE d MMMM', otherYear: 'EEE d MMM yyyy' },
  medium: { currentYear: 'EEE d MMM', otherYear: 'd MMM yyyy' },
  short: { currentYear: 'd MMM', otherYear: 'd MMM yyyy' },
};

/**
 * Formats a `YYYY-MM-DD` date as "Today", "Yesterday", or by `length`: "Wednesday 6 January",
 * "Wed 6 Jan", "6 Jan". A date in another year includes the year. "Today" lasts until 04:00.
 */
export function formatSessionDate(
  sessionDate: string,
  length: keyof typeof SESSION_DATE_PATTERNS = 'long',
  now: Date = new Date(),
): string {
  const date = parseISO(sessionDate);
  const today = parseISO(computeSessionDate(now));
  const elapsedDays = differenceInCalendarDays(today, date);
  if (elapsedDays === 0) return i18n.t('date.today');
  if (elapsedDays === 1) return i18n.t('date.yesterday');
  const patterns = SESSION_DATE_PATTERNS[length];
  return format(date, isSameYear(date, today) ? patterns.currentYear : patterns.otherYear);
}

/** "Friday 8 January 2027", from an ISO 8601 date or timestamp. */
export function formatFullDate(isoDate: string): string {
  return format(parseISO(isoDate), 'EEEE d MMMM yyyy');
}

/** "March 2026" or "Mar 2026", from an ISO 8601 month, date or timestamp. */
export function formatMonth(isoDate: string, length: 'long' | 'short' = 'long'): string {
  return format(parseISO(isoDate), length === 'long' ? 'MMMM yyyy' : 'MMM yyyy');
}

/** "just now", "5 min ago", "2 h ago", "yesterday", "3 days ago", and after a week the date. */
export function formatRelativeTime(timestamp: string, now: Date = new Date()): string {
  const date = parseISO(timestamp);
  const elapsedMinutes = differenceInMinutes(now, date);
  if (elapsedMinutes < 1) return i18n.t('date.justNow');
  if (elapsedMinutes < 60) return i18n.t('date.minutesAgo', { count: elapsedMinutes });
  const elapsedHours = differenceInHours(now, date);
  if (elapsedHours < 24) return i18n.t('date.hoursAgo', { count: elapsedHours });
  const elapsedDays = differenceInCalendarDays(now, date);
  if (elapsedDays < DAYS_PER_WEEK) return i18n.t('date.daysAgo', { count: elapsedDays });
  const patterns = SESSION_DATE_PATTERNS.short;
  return format(date, isSameYear(date, now) ? patterns.currentYear : patterns.otherYear);
}
