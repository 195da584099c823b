import type { WeightUnit } from '@/src/types/library';
import { MAX_WEIGHT, MAX_WEIGHT_DECIMALS } from '@/src/utils/limits';
import { normalizeNumericText } from '@/src/utils/normalizeText';

export const POUNDS_PER_KILOGRAM = 2.20462;

const CONVERSION_STEP = 0.5;
const DECIMAL_NUMBER = /^(\d+\.?\d*|\.\d+)$/;

type WeightErrorCode = 'notANumber' | 'outOfRange' | 'tooManyDecimals';

type WeightParseResult =
  { isValid: true; weight: number | null } | { isValid: false; errorCode: WeightErrorCode };

/** Returns the unrounded weight in kilograms, for comparisons across units. */
export function convertToKilograms(weight: number, unit: WeightUnit): number {
  return unit === 'kg' ? weight : weight / POUNDS_PER_KILOGRAM;
}

/** Returns the weight to display in `toUnit`. Only a converted weight is rounded to 0.5. */
export function convertWeight(weight: number, fromUnit: WeightUnit, toUnit: WeightUnit): number {
  if (fromUnit === toUnit) return weight;
  const converted = toUnit === 'lb' ? weight * POUNDS_PER_KILOGRAM : weight / POUNDS_PER_KILOGRAM;
  return Math.round(converted / CONVERSION_STEP) * CONVERSION_STEP;
}

/** Parses a typed weight. Blank text is valid and means no weight. */
export function parseWeight(text: string): WeightParseResult {
  const numericText = normalizeNumericText(text);
  if (numericText === '') return { isValid: true, weight: null };
  if (!DECIMAL_NUMBER.test(numericText)) return { isValid: false, errorCode: 'notANumber' };

  // Trailing zeros count, so that "1,000" is rejected instead of being stored as 1.
  const [, decimals = ''] = numericText.split('.');
  if (decimals.length > MAX_WEIGHT_DECIMALS)
    return { isValid: false, errorCode: 'tooManyDecimals' };

  const weight = Number(numericText);
  if (weight <= 0 || weight > MAX_WEIGHT) return { isValid: false, errorCode: 'outOfRange' };
  return { isValid: true, weight };
}
