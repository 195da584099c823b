import fc from 'fast-check';

import { computeSessionDate } from '@/src/utils/sessionDate';

import { setTimeZone } from './support/timeZone';

it.each([
  ['UTC', '2026-03-14T23:59:59Z', '2026-03-14'],
  ['UTC', '2026-03-15T00:00:00Z', '2026-03-14'],
  ['UTC', '2026-03-15T03:59:59Z', '2026-03-14'],
  ['UTC', '2026-03-15T04:00:00Z', '2026-03-15'],
  ['UTC', '2026-01-01T01:00:00Z', '2025-12-31'],
  ['America/Los_Angeles', '2026-03-15T04:47:00Z', '2026-03-14'],
  ['America/New_York', '2026-03-08T04:30:00-04:00', '2026-03-08'],
  ['America/New_York', '2026-11-01T03:30:00-05:00', '2026-10-31'],
])('in %s, a recording at %s belongs to %s', (timeZone, recordedAt, expected) => {
  setTimeZone(timeZone);
  expect(computeSessionDate(new Date(recordedAt))).toBe(expected);
});

// Daylight saving at 02:00, at midnight and by 30 minutes; a 45-minute offset; both extremes.
describe.each([
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
])('in %s', (timeZone) => {
  const options = { seed: 20260314, numRuns: 500 };
  const instants = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });
  beforeEach(() => setTimeZone(timeZone));

  it('the wall-clock time lies in the 24 hours from 04:00 on the session date', () => {
    const property = fc.property(instants, (instant) => {
      const wallClockMs = Date.parse(`${instant.toLocaleString('sv-SE', { timeZone })}Z`);
      const elapsedMs = wallClockMs - Date.parse(`${computeSessionDate(instant)}T04:00Z`);
      expect(Math.floor(elapsedMs / 86_400_000)).toBe(0);
    });
    fc.assert(property, options);
  });

  it('a later recording never belongs to an earlier session', () => {
    const property = fc.property(instants, fc.nat(86_400_000), (instant, delayMs) => {
      const laterSessionDate = computeSessionDate(new Date(instant.getTime() + delayMs));
      expect(laterSessionDate >= computeSessionDate(instant)).toBe(true);
    });
    fc.assert(property, options);
  });
});
