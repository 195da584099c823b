import { selectChartPoints, summarizePoints } from '@/src/utils/progressRange';

const NOW = new Date(2027, 0, 8, 12);
const POINTS = [
  { sessionDate: '2025-06-01', value: 100 },
  { sessionDate: '2026-10-07', value: 150 },
  { sessionDate: '2026-10-08', value: 140 },
];
const SERIES = { oneRepMax: POINTS, reps: [{ sessionDate: '2027-01-01', value: 12 }] };

function selectValues(options) {
  const points = selectChartPoints(
    SERIES,
    { metric: 'oneRepMax', range: 'all', units: 'kg', ...options },
    NOW,
  );
  return points.map((point) => Math.round(point.value));
}

test.each([
  ['quarter', [140]],
  ['year', [150, 140]],
  ['all', [100, 150, 140]],
])('the range "%s" has the values %j', (range, expectedValues) => {
  expect(selectValues({ range })).toEqual(expectedValues);
});

test('weights are converted to pounds', () => {
  expect(selectValues({ units: 'lb' })).toEqual([220, 331, 309]);
});

test('reps do not depend on the units', () => {
  expect(selectValues({ metric: 'reps', units: 'lb' })).toEqual([12]);
});

test('the summary measures the gain from the first point to the best', () => {
  expect(summarizePoints(POINTS)).toEqual({
    bestValue: 150,
    gain: 50,
    firstSessionDate: '2025-06-01',
    bestSessionDate: '2026-10-07',
  });
});
