import { assert, constantFrom, integer, property } from 'fast-check';

import { convertToKilograms, convertWeight, parseWeight } from '@/src/utils/weight';

const SEEDED = { seed: 20260314 };
const validWeights = integer({ min: 1, max: 200_000 }).map((hundredths) => hundredths / 100);

describe('convertWeight', () => {
  it.each([
    [100, 'kg', 'lb', 220.5],
    [140, 'kg', 'lb', 308.5],
    [135, 'lb', 'kg', 61],
    [101.25, 'kg', 'kg', 101.25],
  ] as const)('shows %d %s in %s as %d', (weight, fromUnit, toUnit, expected) => {
    expect(convertWeight(weight, fromUnit, toUnit)).toBe(expected);
  });

  it('rounds every conversion to the nearest 0.5', () => {
    assert(
      property(validWeights, (weight) => {
        const pounds = convertWeight(weight, 'kg', 'lb');
        expect(pounds % 0.5).toBe(0);
        expect(Math.abs(pounds - weight * 2.20462)).toBeLessThanOrEqual(0.25);
      }),
      SEEDED,
    );
  });

  it('round-trips every multiple of 0.5 kg through pounds', () => {
    assert(
      property(integer({ min: 1, max: 4000 }), (stepCount) => {
        const pounds = convertWeight(stepCount / 2, 'kg', 'lb');
        expect(convertWeight(pounds, 'lb', 'kg')).toBe(stepCount / 2);
      }),
      SEEDED,
    );
  });
});

describe('convertToKilograms', () => {
  it('does not round', () => {
    expect(convertToKilograms(305, 'lb')).toBeCloseTo(138.3458, 4);
  });
});

describe('parseWeight', () => {
  it.each(['102,5', '102.5', ' 102.5 ', '102.50', '１０２．５', '١٠٢٫٥', '۱۰۲٫۵'])(
    'parses "%s" as 102.5',
    (text) => {
      expect(parseWeight(text)).toEqual({ isValid: true, weight: 102.5 });
    },
  );

  it('parses blank text as no weight', () => {
    expect(parseWeight('  ')).toEqual({ isValid: true, weight: null });
  });

  it.each([
    ['1,2,5', 'notANumber'],
    ['1e3', 'notANumber'],
    ['-5', 'notANumber'],
    ['.', 'notANumber'],
    ['0', 'outOfRange'],
    ['2000.01', 'outOfRange'],
    ['1,000', 'tooManyDecimals'],
  ])('rejects "%s" as %s', (text, errorCode) => {
    expect(parseWeight(text)).toEqual({ isValid: false, errorCode });
  });

  it('parses every valid weight with either decimal separator', () => {
    assert(
      property(validWeights, constantFrom('.', ','), (weight, separator) => {
        const text = String(weight).replace('.', separator);
        expect(parseWeight(text)).toEqual({ isValid: true, weight });
      }),
      SEEDED,
    );
  });
});
