import { differenceInCalendarDays, differenceInMonths, parseISO } from 'date-fns';
import { round } from 'es-toolkit';

import { i18n } from '@/src/i18n';
import type { Clip, WeightUnit } from '@/src/types/library';
import { formatWeight, type Load } from '@/src/utils/formatLoad';
import { MAX_WEIGHT_DECIMALS } from '@/src/utils/limits';
import { convertWeight } from '@/src/utils/weight';

export type Lift = Load & Pick<Clip, 'sessionDate'> & { tags: readonly { name: string }[] };

export interface LoadChange {
  isIncrease: boolean;
  /** "+22.5 kg" or "−2 reps". */
  text: string;
}

function getDisplayWeight({ weight, weightUnit }: Load, displayUnit: WeightUnit): number | null {
  return weight === null || weightUnit === null
    ? null
    : convertWeight(weight, weightUnit, displayUnit);
}

function areDifferentExercises(first: Lift, second: Lift): boolean {
  const hasCommonTag = first.tags.some(({ name }) => second.tags.some((tag) => tag.name === name));
  return first.tags.length > 0 && second.tags.length > 0 && !hasCommonTag;
}

function createLoadChange(difference: number, magnitudeText: string): LoadChange {
  return { isIncrease: difference > 0, text: `${difference > 0 ? '+' : '−'}${magnitudeText}` };
}

/** Returns the change in weight, or in reps at an equal weight. Null if there is none to state. */
export function computeLoadChange(
  from: Lift,
  to: Lift,
  displayUnit: WeightUnit,
): LoadChange | null {
  if (areDifferentExercises(from, to)) return null;

  const fromWeight = getDisplayWeight(from, displayUnit);
  const toWeight = getDisplayWeight(to, displayUnit);
  if (fromWeight !== toWeight) {
    if (fromWeight === null || toWeight === null) return null;
    const difference = round(toWeight - fromWeight, MAX_WEIGHT_DECIMALS);
    return createLoadChange(difference, formatWeight(Math.abs(difference), displayUnit));
  }

  if (from.reps === null || to.reps === null || from.reps === to.reps) return null;
  const difference = to.reps - from.reps;
  return createLoadChange(difference, i18n.t('repCount', { count: Math.abs(difference) }));
}

/** "5 days", "6 weeks", "10 months" or "2 years". Null unless `toDate` is after `fromDate`. */
export function formatPeriod(fromDate: string, toDate: string): string | null {
  const dayCount = differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
  const monthCount = differenceInMonths(parseISO(toDate), parseISO(fromDate));
  if (dayCount <= 0) return null;
  if (dayCount < 14) return i18n.t('player:period.days', { count: dayCount });
  if (monthCount < 3) return i18n.t('player:period.weeks', { count: Math.round(dayCount / 7) });
  if (monthCount < 24)
    return i18n.t('player:period.months', { count: Math.round(dayCount / 30.44) });
  return i18n.t('player:period.years', { count: round(monthCount / 12, 1) });
}
