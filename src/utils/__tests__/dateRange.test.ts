import { extendDateRange, listDateRangePresets } from '@/src/utils/dateRange';

const ONE_DAY = { startDate: '2026-03-14', endDate: '2026-03-14' };

test('the first date selects one day', () => {
  expect(extendDateRange(null, '2026-03-14')).toEqual({
    startDate: '2026-03-14',
    endDate: '2026-03-14',
  });
});

test('a later second date ends the range', () => {
  expect(extendDateRange(ONE_DAY, '2026-03-20')).toEqual({
    startDate: '2026-03-14',
    endDate: '2026-03-20',
  });
});

test('an earlier second date starts the range', () => {
  expect(extendDateRange(ONE_DAY, '2026-03-02')).toEqual({
    startDate: '2026-03-02',
    endDate: '2026-03-14',
  });
});

test('a third date starts a new range', () => {
  const range = { startDate: '2026-03-02', endDate: '2026-03-14' };
  expect(extendDateRange(range, '2026-03-09')).toEqual({
    startDate: '2026-03-09',
    endDate: '2026-03-09',
  });
});

test('the presets are relative to the current date', () => {
  expect(listDateRangePresets('2027-01-08')).toEqual([
    { name: 'last30Days', range: { startDate: '2026-12-10', endDate: '2027-01-08' } },
    { name: 'last3Months', range: { startDate: '2026-10-08', endDate: '2027-01-08' } },
    { name: 'thisYear', range: { startDate: '2027-01-01', endDate: '2027-01-08' } },
    { name: 'lastYear', range: { startDate: '2026-01-01', endDate: '2026-12-31' } },
  ]);
});
