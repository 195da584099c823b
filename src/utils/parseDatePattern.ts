import { format, parseISO, setDay, subDays } from 'date-fns';
import { memoize, range, sortBy } from 'es-toolkit';

import { i18n } from '@/src/i18n';
import type { DatePattern } from '@/src/types/search';
import { normalizeNumericText, normalizeSearchText } from '@/src/utils/normalizeText';
import { computeSessionDate } from '@/src/utils/sessionDate';

type DatePart = 'year' | 'month' | 'day';

/** A shorter prefix would match September, Saturday and Sunday on the way to "squat". */
const MIN_NAME_PREFIX_LENGTH = 3;
const DAY_OF_MONTH = /^(\d{1,2})(st|nd|rd|th)?$/;
const NUMERIC_DATE = /^\d{1,4}([-/.]\d{1,4}){0,2}$/;
const ISO_ORDER: DatePart[] = ['year', 'month', 'day'];

export interface DateContext {
  now?: Date;
  /** A BCP 47 tag that decides between day-first and month-first. Defaults to the device's. */
  locale?: string;
}

const getDatePartOrder = memoize((locale: string | undefined): DatePart[] => {
  const sampleText = new Date(2033, 10, 22).toLocaleDateString(locale, {
    calendar: 'gregory',
    numberingSystem: 'latn',
  });
  const sampleDigits = { year: '33', month: '11', day: '22' };
  const positions = ISO_ORDER.map((part) => ({
    part,
    index: sampleText.indexOf(sampleDigits[part]),
  }));
  return sortBy(positions, ['index']).map(({ part }) => part);
});

function convertToPattern(date: Date): DatePattern {
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
}

function parseDateName(word: string, now: Date): DatePattern | null {
  if (word.length < MIN_NAME_PREFIX_LENGTH) return null;
  const today = parseISO(computeSessionDate(now));
  const candidates = [
    { name: i18n.t('date.today'), pattern: convertToPattern(today) },
    { name: i18n.t('date.yesterday'), pattern: convertToPattern(subDays(today, 1)) },
    ...range(12).map((index) => ({
      name: format(new Date(2000, index), 'MMMM'),
      pattern: { month: index + 1 },
    })),
    ...range(7).map((weekday) => ({
      name: format(setDay(today, weekday), 'EEEE'),
      pattern: { weekday },
    })),
  ];
  return candidates.find(({ name }) => normalizeSearchText(name).startsWith(word))?.pattern ?? null;
}

function selectPartOrder(numbers: string[], locale: string | undefined): DatePart[] {
  if (numbers[0]?.length === 4) return ISO_ORDER;
  const localeOrder = getDatePartOrder(locale);
  if (numbers[2] !== undefined && numbers[2].length <= 2) return localeOrder;
  return [...localeOrder.filter((part) => part !== 'year'), 'year'];
}

function parseNumericDate(text: string, locale: string | undefined): DatePattern {
  const numbers = text.split(/[-/.]/);
  const pattern: DatePattern = {};
  selectPartOrder(numbers, locale).forEach((part, index) => {
    if (index < numbers.length) pattern[part] = Number(numbers[index]);
  });
  if (pattern.year !== undefined && pattern.year < 100) pattern.year += 2000;
  // "14/3" is unambiguous, even in a month-first locale.
  const { month = 0, day } = pattern;
  return month > 12 && day !== undefined ? { ...pattern, month: day, day: month } : pattern;
}

/** Interprets one normalized search word as part of a date; returns null if it cannot be one. */
export function parseDatePattern(
  word: string,
  { now = new Date(), locale }: DateContext,
): DatePattern | null {
  const text = normalizeNumericText(word).replace(/[-/.]$/, '');
  if (DAY_OF_MONTH.test(text)) return { day: Number.parseInt(text, 10) };
  return NUMERIC_DATE.test(text) ? parseNumericDate(text, locale) : parseDateName(text, now);
}
