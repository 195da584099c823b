import { orderBy } from 'es-toolkit';

import type { Queryable } from '@/src/db/connection';
import { findClipById, findClipsByIds } from '@/src/db/repositories/clipRepository';
import { findComparableClipId } from '@/src/db/repositories/playerRepository';
import { findExercise, listExerciseSets } from '@/src/db/repositories/progressRepository';
import { buildProgressSeries, selectRepRecords } from '@/src/services/progress/bestSets';
import type { Clip } from '@/src/types/library';
import type { Exercise, ProgressSeries } from '@/src/types/progress';
import {
  selectPrimaryMetric,
  selectTransformation,
  type Transformation,
} from '@/src/utils/progressSeries';

const RECENT_CLIP_COUNT = 3;
const BEST_SET_COUNT = 3;

interface ComparisonPair {
  clip: Clip;
  referenceClip: Clip;
}

export interface ExerciseProgress extends Exercise {
  series: ProgressSeries;
  /** The heaviest clip for each rep count. */
  repRecords: Clip[];
  /** The clips with the most reps and no weight. */
  bestUnweightedClips: Clip[];
  recentClips: Clip[];
  comparison: ComparisonPair | null;
  transformation: Transformation;
}

async function findComparisonPair(
  queryable: Queryable,
  tagId: string,
  clipId: string | undefined,
): Promise<ComparisonPair | null> {
  const clip = clipId && (await findClipById(queryable, clipId));
  if (!clip) return null;
  const referenceClipId = await findComparableClipId(queryable, clip, [tagId]);
  const referenceClip = referenceClipId && (await findClipById(queryable, referenceClipId));
  return referenceClip ? { clip, referenceClip } : null;
}

function findClips(queryable: Queryable, sets: readonly { clipId: string }[]): Promise<Clip[]> {
  const clipIds = sets.map((set) => set.clipId);
  return findClipsByIds(queryable, clipIds);
}

/** Returns null if the tag has no clips, or was deleted. */
export async function loadExerciseProgress(
  queryable: Queryable,
  tagId: string,
): Promise<ExerciseProgress | null> {
  const exercise = await findExercise(queryable, tagId);
  if (!exercise) return null;
  const sets = await listExerciseSets(queryable, tagId);
  const series = buildProgressSeries(sets);
  const points = series[selectPrimaryMetric(series)];
  const bestUnweightedPoints = orderBy(series.reps, ['value'], ['desc']).slice(0, BEST_SET_COUNT);
  const latestClipId = (points.at(-1) ?? sets.at(-1))?.clipId;
  const personalRecordIds = sets.filter((set) => set.isPR).map((set) => set.clipId);
  return {
    ...exercise,
    series,
    repRecords: await findClips(queryable, selectRepRecords(sets)),
    bestUnweightedClips: await findClips(queryable, bestUnweightedPoints),
    recentClips: await findClips(queryable, sets.slice(-RECENT_CLIP_COUNT).reverse()),
    comparison: await findComparisonPair(queryable, tagId, latestClipId),
    transformation: selectTransformation(personalRecordIds, points),
  };
}
