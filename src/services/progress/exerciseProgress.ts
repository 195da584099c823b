import { orderBy } from 'es-toolkit';

import type { Queryable } from '@/src/db/connection';
import { findClipById, findClipsByIds } from '@/src/db/repositories/clipRepository';
import { findComparableClipId } from '@/src/db/repositories/playerRepository';
import {
  findExercise,
  listPersonalRecordIds,
  listProgressPoints,
  listRecentClips,
  listRepRecords,
} from '@/src/db/repositories/progressRepository';
import type { Clip } from '@/src/types/library';
import type { Exercise, ProgressPoint, ProgressSeries } from '@/src/types/progress';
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

function listBestClips(queryable: Queryable, points: ProgressPoint[]): Promise<Clip[]> {
  const bestPoints = orderBy(points, ['value'], ['desc']).slice(0, BEST_SET_COUNT);
  return findClipsByIds(
    queryable,
    bestPoints.map((point) => point.clipId),
  );
}

/** Returns null if the tag has no clips, or was deleted. */
export async function loadExerciseProgress(
  queryable: Queryable,
  tagId: string,
): Promise<ExerciseProgress | null> {
  const exercise = await findExercise(queryable, tagId);
  if (!exercise) return null;
  const series = {
    oneRepMax: await listProgressPoints(queryable, tagId, 'oneRepMax'),
    reps: await listProgressPoints(queryable, tagId, 'reps'),
  };
  const points = series[selectPrimaryMetric(series)];
  const recentClips = await listRecentClips(queryable, tagId, RECENT_CLIP_COUNT);
  const latestClipId = points.at(-1)?.clipId ?? recentClips[0]?.id;
  return {
    ...exercise,
    series,
    repRecords: await listRepRecords(queryable, tagId),
    bestUnweightedClips: await listBestClips(queryable, series.reps),
    recentClips,
    comparison: await findComparisonPair(queryable, tagId, latestClipId),
    transformation: selectTransformation(await listPersonalRecordIds(queryable, tagId), points),
  };
}
