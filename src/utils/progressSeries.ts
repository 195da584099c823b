import { groupBy, maxBy } from 'es-toolkit';

import type { ProgressMetric, ProgressPoint, ProgressSeries } from '@/src/types/progress';
import { extractMonth } from '@/src/utils/month';

export interface Transformation {
  source: 'personalRecords' | 'monthlyBests';
  clipIds: string[];
}

export const MIN_TRANSFORMATION_CLIP_COUNT = 2;

/** Returns the metric that covers more sessions: reps for pull-ups with an occasional weighted set. */
export function selectPrimaryMetric(series: ProgressSeries): ProgressMetric {
  return series.reps.length > series.oneRepMax.length ? 'reps' : 'oneRepMax';
}

/** Returns the PRs or, with fewer than two, the best clip of each month. Both lists are oldest first. */
export function selectTransformation(
  personalRecordIds: string[],
  points: ProgressPoint[],
): Transformation {
  if (personalRecordIds.length >= MIN_TRANSFORMATION_CLIP_COUNT) {
    return { source: 'personalRecords', clipIds: personalRecordIds };
  }
  const pointsByMonth = groupBy(points, (point) => extractMonth(point.sessionDate));
  const clipIds = Object.values(pointsByMonth).flatMap(
    (monthPoints) => maxBy(monthPoints, (point) => point.value)?.clipId ?? [],
  );
  return { source: 'monthlyBests', clipIds };
}
