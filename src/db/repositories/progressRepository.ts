import { keyBy } from 'es-toolkit';

import type { Queryable } from '@/src/db/connection';
import { findClipsByIds } from '@/src/db/repositories/clipRepository';
import { selectIds } from '@/src/db/repositories/sqlHelpers';
import type { Clip } from '@/src/types/library';
import type { Exercise, ExerciseSet, ExerciseSummary } from '@/src/types/progress';

interface ExerciseRow extends Exercise {
  latestSessionDate: string;
  bestClipId: string;
}

/** A lift's position in the history of an exercise, and the set performed. */
export interface LiftCandidate extends Pick<Clip, 'id' | 'sessionDate' | 'recordedAt' | 'weight'> {
  reps: number;
}

const TAGGED_CLIPS = 'clip_tags CROSS JOIN clips ON clips.id = clip_tags.clip_id';

/** Breaks every tie: a record belongs to the clip that set it first. */
const EARLIEST_FIRST = 'session_date, recorded_at, clips.id';

/** Lists the tags that have clips, most recently trained first. */
export async function listExerciseSummaries(queryable: Queryable): Promise<ExerciseSummary[]> {
  const rows = await queryable.getAll<ExerciseRow>(
    `SELECT tags.id AS tagId, tags.name, clipCount, latestSessionDate,
       (SELECT clips.id FROM ${TAGGED_CLIPS} WHERE tag_id = tags.id
        ORDER BY weight_kg DESC, reps DESC, ${EARLIEST_FIRST} LIMIT 1) AS bestClipId
     FROM (SELECT tag_id, count(*) AS clipCount, max(session_date) AS latestSessionDate
           FROM ${TAGGED_CLIPS} GROUP BY tag_id) AS totals
     JOIN tags ON tags.id = totals.tag_id
     ORDER BY latestSessionDate DESC, clipCount DESC, tags.search_key`,
  );
  const bestClips = await findClipsByIds(
    queryable,
    rows.map((row) => row.bestClipId),
  );
  const clipsById = keyBy(bestClips, (clip) => clip.id);
  return rows.flatMap(({ bestClipId, ...exercise }) => {
    const bestClip = clipsById[bestClipId];
    return bestClip ? [{ ...exercise, bestClip }] : [];
  });
}

/** Returns one narrow row for each clip of the tag, oldest first. */
export async function listExerciseSets(
  queryable: Queryable,
  tagId: string,
): Promise<ExerciseSet[]> {
  const rows = await queryable.getAll<Omit<ExerciseSet, 'isPR'> & { isPR: number }>(
    `SELECT clips.id AS clipId, session_date AS sessionDate, weight_kg AS weightKg, reps,
       is_pr AS isPR
     FROM ${TAGGED_CLIPS} WHERE tag_id = ? ORDER BY ${EARLIEST_FIRST}`,
    [tagId],
  );
  return rows.map((row) => ({ ...row, isPR: row.isPR === 1 }));
}

/**
 * Returns the earlier clip that `lift` must beat to be a record: the heaviest at the same or more
 * reps or, for a lift without a weight, the one with the most reps.
 */
export async function findPreviousBestClip(
  queryable: Queryable,
  tagId: string,
  lift: LiftCandidate,
): Promise<Clip | null> {
  const [rankColumn, minReps] = lift.weight === null ? ['reps', 1] : ['weight_kg', lift.reps];
  const clipIds = await selectIds(
    queryable,
    `SELECT clips.id FROM ${TAGGED_CLIPS}
     WHERE tag_id = ? AND clips.id <> ? AND (session_date, recorded_at) < (?, ?)
       AND reps >= ? AND ${rankColumn} IS NOT NULL
     ORDER BY ${rankColumn} DESC, ${EARLIEST_FIRST} LIMIT 1`,
    [tagId, lift.id, lift.sessionDate, lift.recordedAt, minReps],
  );
  const [clip] = await findClipsByIds(queryable, clipIds);
  return clip ?? null;
}

/** Maps each tag id to its number of clips. A tag without clips has no entry. */
export async function countClipsByTag(queryable: Queryable): Promise<Record<string, number>> {
  const rows = await queryable.getAll<{ tagId: string; clipCount: number }>(
    'SELECT tag_id AS tagId, count(*) AS clipCount FROM clip_tags GROUP BY tag_id',
  );
  return Object.fromEntries(rows.map((row) => [row.tagId, row.clipCount]));
}

export function findExercise(queryable: Queryable, tagId: string): Promise<Exercise | null> {
  return queryable.getFirst<Exercise>(
    `SELECT tags.id AS tagId, name, count(*) AS clipCount
     FROM tags JOIN clip_tags ON tag_id = tags.id WHERE tags.id = ? GROUP BY tags.id`,
    [tagId],
  );
}
