import { round } from 'es-toolkit';

import { i18n } from '@/src/i18n';
import type { ClipDetails, WeightUnit } from '@/src/types/library';
import { MAX_WEIGHT_DECIMALS } from '@/src/utils/limits';
import { convertWeight } from '@/src/utils/weight';

export type Load = Pick<ClipDetails, 'weight' | 'weightUnit' | 'reps'>;

/** "162.5 kg". `weight` is in `unit`, and is converted when `displayUnit` differs. */
export function formatWeight(
  weight: number,
  unit: WeightUnit,
  displayUnit: WeightUnit = unit,
): string {
  return `${round(convertWeight(weight, unit, displayUnit), MAX_WEIGHT_DECIMALS)} ${displayUnit}`;
}

/** "162.5 kg × 3", "162.5 kg" or "3 reps"; null when `load` has neither a weight nor reps. */
export function formatLoad(load: Load, displayUnit: WeightUnit): string | null {
  const { weight, weightUnit, reps } = load;
  if (weight === null || weightUnit === null) {
    return reps === null ? null : i18n.t('repCount', { count: reps });
  }
  const weightText = formatWeight(weight, weightUnit, displayUnit);
  return reps === null ? weightText : `${weightText} × ${reps}`;
}
