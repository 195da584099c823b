import { formatBytes } from '@/src/utils/formatBytes';
import { formatClipDuration } from '@/src/utils/formatClip';
import { formatDuration, formatPreciseDuration } from '@/src/utils/formatDuration';
import { formatLoad } from '@/src/utils/formatLoad';

test.each([
  [0, '0:00'],
  [14.2, '0:14'],
  [59.6, '1:00'],
  [3723, '1:02:03'],
])('formatDuration formats %d seconds as "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [3.2, '0:03.20'],
  [59.999, '1:00.00'],
])('formatPreciseDuration formats %d seconds as "%s"', (durationSec, expected) => {
  expect(formatPreciseDuration(durationSec)).toBe(expected);
});

test('formatClipDuration uses the trimmed range', () => {
  expect(formatClipDuration({ durationSec: 45, trimStartSec: 10, trimEndSec: 24 })).toBe('0:14');
});

test.each([
  [{ weight: 162.5, weightUnit: 'kg', reps: 3 }, 'kg', '162.5 kg × 3'],
  [{ weight: 101.25, weightUnit: 'kg', reps: null }, 'kg', '101.25 kg'],
  [{ weight: 100, weightUnit: 'kg', reps: null }, 'lb', '220.5 lb'],
  [{ weight: null, weightUnit: null, reps: 1 }, 'kg', '1 rep'],
  [{ weight: null, weightUnit: null, reps: null }, 'kg', null],
] as const)('formatLoad formats %j in %s as %j', (load, displayUnit, expected) => {
  expect(formatLoad(load, displayUnit)).toBe(expected);
});

test.each([
  [0, '0 B'],
  [1_048_575, '1 MB'],
  [50_331_648, '48 MB'],
  [2_576_980_378, '2.4 GB'],
  [214_748_364_800, '200 GB'],
])('formatBytes formats %d as "%s"', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
