import type { Queryable } from '@/src/db/connection';
import { buildSearchCondition } from '@/src/db/repositories/searchConditions';
import { selectIds } from '@/src/db/repositories/sqlHelpers';
import type { ClipTag } from '@/src/types/library';
import type { SearchFilters, SearchSort } from '@/src/types/search';

/** Each order matches an index. Descending order puts clips without a weight last. */
const ORDER_BY_SORT: Record<SearchSort, string> = {
  newest: 'session_date DESC, recorded_at DESC, id DESC',
  heaviest: 'weight_kg DESC, recorded_at DESC, id DESC',
};

export async function countMatchingClips(
  queryable: Queryable,
  filters: SearchFilters,
): Promise<number> {
  const { sql, parameters } = buildSearchCondition(filters);
  const row = await queryable.getFirst<{ clipCount: number }>(
    `SELECT count(*) AS clipCount FROM clips WHERE ${sql}`,
    parameters,
  );
  return row?.clipCount ?? 0;
}

/** Returns the ids in the order of `filters.sort`. The default `limit` of -1 returns all of them. */
export function listMatchingClipIds(
  queryable: Queryable,
  filters: SearchFilters,
  { offset = 0, limit = -1 } = {},
): Promise<string[]> {
  const { sql, parameters } = buildSearchCondition(filters);
  return selectIds(
    queryable,
    `SELECT id FROM clips WHERE ${sql} ORDER BY ${ORDER_BY_SORT[filters.sort]} LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
}

/** Returns the tags that at least one clip has, the most frequent first. */
export function listUsedTags(queryable: Queryable): Promise<ClipTag[]> {
  return queryable.getAll<ClipTag>(
    `SELECT id, name FROM tags
     JOIN (SELECT tag_id, count(*) AS clip_count FROM clip_tags GROUP BY tag_id) ON tag_id = id
     ORDER BY clip_count DESC, name_key`,
  );
}
