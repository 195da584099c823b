import {
  formatFullDate,
  formatMonth,
  formatRelativeTime,
  formatSessionDate,
} from '@/src/utils/formatDate';

const NOW = new Date(2027, 0, 8, 14, 0);

describe('formatSessionDate', () => {
  test.each([
    ['2027-01-08', 'long', 'Today'],
    ['2027-01-07', 'long', 'Yesterday'],
    ['2027-01-06', 'long', 'Wednesday 6 January'],
    ['2027-01-06', 'medium', 'Wed 6 Jan'],
    ['2027-01-06', 'short', '6 Jan'],
    ['2026-03-14', 'long', 'Sat 14 Mar 2026'],
    ['2026-03-14', 'short', '14 Mar 2026'],
  ] as const)('formats %s at length %s as "%s"', (sessionDate, length, expected) => {
    expect(formatSessionDate(sessionDate, length, NOW)).toBe(expected);
  });

  test('keeps the evening session as "Today" until 04:00', () => {
    expect(formatSessionDate('2027-01-08', 'long', new Date(2027, 0, 9, 3, 59))).toBe('Today');
  });
});

test.each([
  ['2027-01-08T14:00:20', 'just now'],
  ['2027-01-08T13:55:00', '5 min ago'],
  ['2027-01-08T11:30:00', '2 h ago'],
  ['2027-01-07T09:00:00', 'yesterday'],
  ['2027-01-05T20:00:00', '3 days ago'],
  ['2026-12-12T12:00:00', '12 Dec 2026'],
])('formatRelativeTime formats %s as "%s"', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, NOW)).toBe(expected);
});

test('formatFullDate includes the weekday and the year', () => {
  expect(formatFullDate('2027-01-08')).toBe('Friday 8 January 2027');
});

test('formatMonth accepts a month without a day', () => {
  expect(formatMonth('2026-03')).toBe('March 2026');
});
