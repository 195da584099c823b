import { clamp, round } from 'es-toolkit';

import { normalizeNumericText } from '@/src/utils/normalizeText';

export interface NumericRange {
  step: number;
  min: number;
  max: number;
}

/**
 * Adds `stepCount` steps to the number in `text`; blank or invalid text counts as 0.
 * Stepping down to 0 or below `min` returns blank text, which clears an optional field.
 */
export function stepNumericText(
  text: string,
  stepCount: number,
  { step, min, max }: NumericRange,
): string {
  const value = (Number(normalizeNumericText(text)) || 0) + stepCount * step;
  if (stepCount < 0 && (value <= 0 || value < min)) return '';
  return String(round(clamp(value, min, max), 2));
}
