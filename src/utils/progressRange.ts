import { subMonths } from 'date-fns';
import { maxBy } from 'es-toolkit';

import type { WeightUnit } from '@/src/types/library';
import type { ProgressMetric, ProgressPoint, ProgressSeries } from '@/src/types/progress';
import { computeSessionDate } from '@/src/utils/sessionDate';
import { POUNDS_PER_KILOGRAM } from '@/src/utils/weight';

export const PROGRESS_RANGES = ['quarter', 'year', 'all'] as const;
export type ProgressRange = (typeof PROGRESS_RANGES)[number];

const MONTH_COUNTS = { quarter: 3, year: 12 };

interface ChartOptions {
  metric: ProgressMetric;
  range: ProgressRange;
  units: WeightUnit;
}

export interface ProgressSummary {
  /** Rounded to a whole number, as is `gain`. */
  bestValue: number;
  /** The best value minus the first. */
  gain: number;
  firstSessionDate: string;
  bestSessionDate: string;
}

/** Returns the points within `range`, with weights converted to `units`. */
export function selectChartPoints(
  series: ProgressSeries,
  { metric, range, units }: ChartOptions,
  now: Date = new Date(),
): ProgressPoint[] {
  const startDate = range === 'all' ? '' : computeSessionDate(subMonths(now, MONTH_COUNTS[range]));
  const scale = metric === 'oneRepMax' && units === 'lb' ? POUNDS_PER_KILOGRAM : 1;
  return series[metric]
    .filter((point) => point.sessionDate >= startDate)
    .map((point) => ({ ...point, value: point.value * scale }));
}

/** Reports the best point instead of the latest, so that a light session does not read as a loss. */
export function summarizePoints(points: ProgressPoint[]): ProgressSummary | null {
  const [first] = points;
  const best = maxBy(points, (point) => point.value);
  if (!first || !best) return null;
  return {
    bestValue: Math.round(best.value),
    gain: Math.round(best.value) - Math.round(first.value),
    firstSessionDate: first.sessionDate,
    bestSessionDate: best.sessionDate,
  };
}
