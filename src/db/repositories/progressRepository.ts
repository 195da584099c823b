import { keyBy } from 'es-toolkit';

import type { Queryable } from '@/src/db/connection';
import { findClipsByIds } from '@/src/db/repositories/clipRepository';
import { selectIds } from '@/src/db/repositories/sqlHelpers';
import type { Clip } from '@/src/types/library';
import type {
  Exercise,
  ExerciseSummary,
  ProgressMetric,
  ProgressPoint,
} from '@/src/types/progress';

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

/** Each expression is NULL for a set that the metric leaves out. */
const METRIC_EXPRESSIONS: Record<ProgressMetric, string> = {
  // Epley's formula, which overestimates beyond 12 reps.
  oneRepMax:
    'CASE WHEN reps = 1 THEN weight_kg WHEN reps <= 12 THEN weight_kg * (1 + reps / 30.0) END',
  reps: 'CASE WHEN weight_kg IS NULL THEN reps END',
};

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

/** Returns the heaviest clip for each rep count, in ascending order of reps. */
export async function listRepRecords(queryable: Queryable, tagId: string): Promise<Clip[]> {
  const clipIds = await selectIds(
    queryable,
    `SELECT id FROM (
       SELECT clips.id, reps,
         row_number() OVER (PARTITION BY reps ORDER BY weight_kg DESC, ${EARLIEST_FIRST}) AS rank
       FROM ${TAGGED_CLIPS} WHERE tag_id = ? AND reps IS NOT NULL AND weight_kg IS NOT NULL
     ) WHERE rank = 1 ORDER BY reps`,
    [tagId],
  );
  return findClipsByIds(queryable, clipIds);
}

/** Returns each session's best set by `metric`, oldest first. */
export async function listProgressPoints(
  queryable: Queryable,
  tagId: string,
  metric: ProgressMetric,
): Promise<ProgressPoint[]> {
  const value = METRIC_EXPRESSIONS[metric];
  const rows = await queryable.getAll<Omit<ProgressPoint, 'isPR'> & { isPR: number }>(
    `SELECT sessionDate, value, clipId, isPR FROM (
       SELECT session_date AS sessionDate, ${value} AS value, clips.id AS clipId, is_pr AS isPR,
         row_number() OVER (PARTITION BY session_date ORDER BY ${value} DESC, ${EARLIEST_FIRST}) AS rank
       FROM ${TAGGED_CLIPS} WHERE tag_id = ? AND ${value} IS NOT NULL
     ) WHERE rank = 1 ORDER BY sessionDate`,
    [tagId],
  );
  return rows.map((row) => ({ ...row, isPR: row.isPR === 1 }));
}

/** Returns the ids of the clips marked as PR, oldest first. */
export function listPersonalRecordIds(queryable: Queryable, tagId: string): Promise<string[]> {
  return selectIds(
    queryable,
    `SELECT clips.id FROM clips CROSS JOIN clip_tags ON clip_tags.clip_id = clips.id
     WHERE is_pr = 1 AND tag_id = ? ORDER BY ${EARLIEST_FIRST}`,
    [tagId],
  );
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

export async function listRecentClips(
  queryable: Queryable,
  tagId: string,
  limit: number,
): Promise<Clip[]> {
  const clipIds = await selectIds(
    queryable,
    `SELECT clips.id FROM ${TAGGED_CLIPS} WHERE tag_id = ?
     ORDER BY session_date DESC, recorded_at DESC, clips.id DESC LIMIT ?`,
    [tagId, limit],
  );
  return findClipsByIds(queryable, clipIds);
}
