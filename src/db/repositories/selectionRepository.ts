import type { Queryable } from '@/src/db/connection';
import {
  countRows,
  JSON_LIST,
  selectAggregates,
  selectIds,
} from '@/src/db/repositories/sqlHelpers';

export interface ClipCounts {
  clipCount: number;
  favoriteCount: number;
  sharedCount: number;
  /** Clips that the server has a row for, whose removal reaches the user's other devices. */
  syncedCount: number;
  /** Clips whose video may exist only in the app or the cloud, on this device or another. */
  onlyCopyCount: number;
}

// A clip from another device may be an app-owned copy there; this device cannot tell.
const MAY_BE_ONLY_COPY = `
  local_file_path IS NOT NULL
  OR local_availability = 'otherDevice'
  OR (local_availability != 'available' AND (cloud_state != 'none' OR backup_state = 'backedUp'))`;

export function summarizeClips(
  queryable: Queryable,
  clipIds: readonly string[],
): Promise<ClipCounts> {
  return selectAggregates<ClipCounts>(
    queryable,
    `SELECT count(*) AS clipCount,
       count(*) FILTER (WHERE is_favorite) AS favoriteCount,
       count(*) FILTER (WHERE shared) AS sharedCount,
       count(*) FILTER (WHERE exists_on_server) AS syncedCount,
       count(*) FILTER (WHERE ${MAY_BE_ONLY_COPY}) AS onlyCopyCount
     FROM clips WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(clipIds)],
  );
}

/** Returns the ids of the tags that every one of `clipIds` has. */
export function listCommonTagIds(
  queryable: Queryable,
  clipIds: readonly string[],
): Promise<string[]> {
  return selectIds(
    queryable,
    `SELECT tag_id AS id FROM clip_tags WHERE clip_id IN ${JSON_LIST}
     GROUP BY tag_id HAVING count(*) = ?`,
    [JSON.stringify(clipIds), clipIds.length],
  );
}

/** Counts, over the whole library, the clips whose video may exist only in the app or the cloud. */
export function countOnlyCopyClips(queryable: Queryable): Promise<number> {
  return countRows(queryable, 'clips', MAY_BE_ONLY_COPY);
}
