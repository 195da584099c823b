import { formatReminderTime, formatWeekday, shiftReminderTime } from '@/src/utils/reminderTime';

test.each([
  ['18:00', 60, '19:00'],
  ['23:55', 5, '00:00'],
  ['00:30', -60, '23:30'],
  ['18:00', 720, '06:00'],
])('%s shifted by %i minutes is %s', (time, offsetMinutes, expected) => {
  expect(shiftReminderTime(time, offsetMinutes)).toBe(expected);
});

test('formats the hour after midnight on a 12-hour clock', () => {
  expect(formatReminderTime('00:05', 'h:mm a')).toBe('12:05 AM');
});

test.each([
  [0, 'Sunday'],
  [6, 'Saturday'],
])('weekday %i is %s', (weekday, expected) => {
  expect(formatWeekday(weekday)).toBe(expected);
});
