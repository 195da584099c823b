import { compact, uniq } from 'es-toolkit';

import type { Queryable } from '@/src/db/connection';
import { CLIP_COLUMNS, mapClipRow, type ClipRow } from '@/src/db/repositories/clipRows';
import { selectIds } from '@/src/db/repositories/sqlHelpers';
import type { DayMarks } from '@/src/types/calendar';
import type { RecentSession, SessionSize, SessionSummary } from '@/src/types/session';

const SELECT_SESSION_SIZES = 'SELECT session_date AS sessionDate, count(*) AS clipCount FROM clips';
const GROUP_NEWEST_FIRST = 'GROUP BY session_date ORDER BY session_date DESC';

/** A `cursorDate` that is later than every session. */
export const FIRST_SESSION_CURSOR = '9999-12-31';

/**
 * Returns, newest first, every session from `cursorDate` on and the `olderCount` sessions before
 * it. It reads only that range of the session index, and no clip row.
 */
export function listSessionSizes(
  queryable: Queryable,
  cursorDate: string,
  olderCount: number,
): Promise<SessionSize[]> {
  return queryable.getAll<SessionSize>(
    `${SELECT_SESSION_SIZES} ${GROUP_NEWEST_FIRST}
     LIMIT (SELECT count(DISTINCT session_date) FROM clips WHERE session_date >= ?) + ?`,
    [cursorDate, olderCount],
  );
}

/** Returns the ids in recording order. The default `limit` of -1 returns all of them. */
export function listSessionClipIds(
  queryable: Queryable,
  sessionDate: string,
  { offset = 0, limit = -1 } = {},
): Promise<string[]> {
  return selectIds(
    queryable,
    'SELECT id FROM clips WHERE session_date = ? ORDER BY recorded_at, id LIMIT ? OFFSET ?',
    [sessionDate, limit, offset],
  );
}

export async function summarizeSession(
  queryable: Queryable,
  sessionDate: string,
): Promise<SessionSummary> {
  const rows = await queryable.getAll<{ clipId: string; tagName: string | null }>(
    `SELECT clips.id AS clipId, tags.name AS tagName FROM clips
     LEFT JOIN clip_tags ON clip_tags.clip_id = clips.id
     LEFT JOIN tags ON tags.id = clip_tags.tag_id
     WHERE session_date = ? ORDER BY recorded_at, clips.id, tags.name_key`,
    [sessionDate],
  );
  return {
    tags: uniq(compact(rows.map((row) => row.tagName))).map((name) => ({ name })),
    clipIds: uniq(rows.map((row) => row.clipId)),
    untaggedClipIds: rows.filter((row) => row.tagName === null).map((row) => row.clipId),
  };
}

export async function listRecentSessions(
  queryable: Queryable,
  sessionCount: number,
): Promise<RecentSession[]> {
  const rows = await queryable.getAll<ClipRow & { clipCount: number }>(
    `SELECT ${CLIP_COLUMNS}, sessions.clipCount
     FROM (${SELECT_SESSION_SIZES} ${GROUP_NEWEST_FIRST} LIMIT ?) AS sessions
     CROSS JOIN clips ON clips.id = (
       SELECT id FROM clips AS candidates WHERE session_date = sessions.sessionDate
       ORDER BY is_pr DESC, thumbnail_path IS NULL, is_favorite DESC, recorded_at LIMIT 1)
     ORDER BY sessions.sessionDate DESC`,
    [sessionCount],
  );
  return rows.map(({ clipCount, ...row }) => ({
    sessionDate: row.sessionDate,
    clipCount,
    coverClip: mapClipRow(row),
  }));
}

/** Returns the training days and PR days of `month`, given as `YYYY-MM`. */
export async function getDayMarks(queryable: Queryable, month: string): Promise<DayMarks> {
  const rows = await queryable.getAll<{ sessionDate: string; hasPR: number }>(
    `SELECT session_date AS sessionDate, max(is_pr) AS hasPR FROM clips
     WHERE session_date BETWEEN ? AND ? GROUP BY session_date`,
    [`${month}-01`, `${month}-31`],
  );
  return Object.fromEntries(
    rows.map((row) => [row.sessionDate, row.hasPR ? 'personalRecordDay' : 'trainingDay']),
  );
}
