import { groupBy, maxBy, sortBy } from 'es-toolkit';

import type { ExerciseSet, ProgressPoint, ProgressSeries } from '@/src/types/progress';

/** Epley's formula overestimates beyond this. */
const MAX_ESTIMATE_REPS = 12;

function estimateOneRepMax({ weightKg, reps }: ExerciseSet): number | null {
  if (weightKg === null || reps === null || reps > MAX_ESTIMATE_REPS) return null;
  return reps === 1 ? weightKg : weightKg * (1 + reps / 30);
}

/**
 * Returns the set with the highest value in each group, and leaves out sets whose value is null.
 * `sets` must be oldest first, so that a tie goes to the earlier set.
 */
function selectBestSets(
  sets: readonly ExerciseSet[],
  groupField: 'sessionDate' | 'reps',
  getValue: (set: ExerciseSet) => number | null,
): { set: ExerciseSet; value: number }[] {
  const entries = sets.flatMap((set) => {
    const value = getValue(set);
    return value === null || set[groupField] === null ? [] : { set, value };
  });
  const groups = Object.values(groupBy(entries, ({ set }) => String(set[groupField])));
  return groups.flatMap((group) => maxBy(group, ({ value }) => value) ?? []);
}

function listProgressPoints(
  sets: readonly ExerciseSet[],
  getValue: (set: ExerciseSet) => number | null,
): ProgressPoint[] {
  return selectBestSets(sets, 'sessionDate', getValue).map(
    ({ set: { sessionDate, clipId, isPR }, value }) => ({ sessionDate, clipId, isPR, value }),
  );
}

/** Returns each session's best set by each metric, oldest first. */
export function buildProgressSeries(sets: readonly ExerciseSet[]): ProgressSeries {
  return {
    oneRepMax: listProgressPoints(sets, estimateOneRepMax),
    reps: listProgressPoints(sets, ({ weightKg, reps }) => (weightKg === null ? reps : null)),
  };
}

/** Returns the heaviest set for each rep count, in ascending order of reps. */
export function selectRepRecords(sets: readonly ExerciseSet[]): ExerciseSet[] {
  const records = selectBestSets(sets, 'reps', (set) => set.weightKg).map(({ set }) => set);
  return sortBy(records, ['reps']);
}
