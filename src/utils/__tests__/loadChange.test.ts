import { computeLoadChange, formatPeriod, type Lift } from '@/src/utils/loadChange';

function buildLift(overrides: Partial<Lift> = {}): Lift {
  return {
    weight: 140,
    weightUnit: 'kg',
    reps: 3,
    sessionDate: '2026-03-09',
    tags: [{ name: 'Squat' }],
    ...overrides,
  };
}

describe('computeLoadChange', () => {
  it('states a gain in weight', () => {
    expect(computeLoadChange(buildLift(), buildLift({ weight: 162.5 }), 'kg')).toEqual({
      isIncrease: true,
      text: '+22.5 kg',
    });
  });

  it('subtracts the displayed weights when the units differ', () => {
    expect(
      computeLoadChange(buildLift(), buildLift({ weight: 305, weightUnit: 'lb' }), 'lb'),
    ).toEqual({ isIncrease: false, text: '−3.5 lb' });
  });

  it('states the change in reps at an equal weight', () => {
    expect(computeLoadChange(buildLift(), buildLift({ reps: 5 }), 'kg')?.text).toBe('+2 reps');
  });

  it.each<[string, Partial<Lift>]>([
    ['equal lifts', {}],
    ['a lift without a weight', { weight: null, weightUnit: null }],
    ['different exercises', { weight: 200, tags: [{ name: 'Deadlift' }] }],
  ])('states nothing for %s', (_name, overrides) => {
    expect(computeLoadChange(buildLift(), buildLift(overrides), 'kg')).toBeNull();
  });
});

it.each([
  ['2026-03-09', null],
  ['2026-03-10', '1 day'],
  ['2026-04-20', '6 weeks'],
  ['2027-01-08', '10 months'],
  ['2028-09-20', '2.5 years'],
])('formats the period from 2026-03-09 to %s as %s', (toDate, expectedText) => {
  expect(formatPeriod('2026-03-09', toDate)).toBe(expectedText);
});
