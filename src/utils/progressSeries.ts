import { groupBy, maxBy } from 'es-toolkit';

import type { ProgressMetric, ProgressPoint, ProgressSeries } from '@/src/types/progress';

/** Returns the metric that covers more sessions: reps for pull-ups with an occasional weighted set. */
export function selectPrimaryMetric(series: ProgressSeries): ProgressMetric {
  return series.reps.length > series.oneRepMax.length ? 'reps' : 'oneRepMax';
}

/** Returns the PRs or, with fewer than two, the best clip of each month. Both lists are oldest first. */
export function selectTransformationClipIds(
  personalRecordIds: string[],
  points: ProgressPoint[],
): string[] {
  if (personalRecordIds.length >= 2) return personalRecordIds;
  const pointsByMonth = groupBy(points, (point) => point.sessionDate.slice(0, 'YYYY-MM'.length));
  return Object.values(pointsByMonth).flatMap(
    (monthPoints) => maxBy(monthPoints, (point) => point.value)?.clipId ?? [],
  );
}
