import { parseDatePattern } from '@/src/utils/parseDatePattern';

test.each([
  ['3/4/2026', 'en-US', { year: 2026, month: 3, day: 4 }],
  ['3/4/2026', 'en-GB', { year: 2026, month: 4, day: 3 }],
  ['03.04.26', 'de-DE', { year: 2026, month: 4, day: 3 }],
  ['3.4.', 'de-DE', { month: 4, day: 3 }],
  ['26/3/14', 'ja-JP', { year: 2026, month: 3, day: 14 }],
  ['26/3/4', 'ja-JP', { year: 2026, month: 3, day: 4 }],
  ['3/4', 'ja-JP', { month: 3, day: 4 }],
  ['١٤/٣/٢٠٢٦', 'ar-EG', { year: 2026, month: 3, day: 14 }],
  ['14/3', 'en-US', { month: 3, day: 14 }],
  ['2026-03-04', 'en-GB', { year: 2026, month: 3, day: 4 }],
])('reads %s in the locale %s as %j', (word, locale, expected) => {
  expect(parseDatePattern(word, { locale })).toEqual(expected);
});

test('counts "yesterday" from the current session day before 04:00', () => {
  expect(parseDatePattern('yesterday', { now: new Date(2026, 2, 15, 1, 0) })).toEqual({
    year: 2026,
    month: 3,
    day: 13,
  });
});

test.each(['squat', 'sa', 'marchx', '5x5', '-'])('finds no date in "%s"', (word) => {
  expect(parseDatePattern(word, {})).toBeNull();
});
