import type { Queryable } from '@/src/db/connection';
import { countRows, selectAggregates, selectIds } from '@/src/db/repositories/sqlHelpers';
import type { BackupCounts } from '@/src/types/backup';

export function getBackupCounts(queryable: Queryable): Promise<BackupCounts> {
  return selectAggregates<BackupCounts>(
    queryable,
    `SELECT count(*) AS queuedCount, count(*) FILTER (WHERE attempt_count > 0) AS retryingCount,
       (SELECT count(*) FROM clips WHERE backup_state = 'uploading' AND cloud_state = 'processing')
         AS processingCount,
       (SELECT count(*) FROM clips WHERE backup_state = 'failed') AS failedCount
     FROM upload_jobs`,
  );
}

/** Newest first. */
export function listFailedClipIds(queryable: Queryable): Promise<string[]> {
  return selectIds(
    queryable,
    `SELECT id FROM clips WHERE backup_state = 'failed'
     ORDER BY session_date DESC, recorded_at DESC, id DESC`,
  );
}

export function countBackedUpClips(queryable: Queryable): Promise<number> {
  return countRows(queryable, 'clips', `backup_state = 'backedUp'`);
}

/** Counts the clips whose video is in the cloud and not on this device. */
export function countCloudOnlyClips(queryable: Queryable): Promise<number> {
  return countRows(
    queryable,
    'clips',
    `local_availability != 'available' AND cloud_state IN ('processing', 'backedUp')`,
  );
}

/**
 * Returns those of `clipIds` whose thumbnail must come from the cloud, in the same order. That
 * includes a relinked clip, since decoding an asset offloaded to iCloud would download all of it.
 */
export function filterClipIdsNeedingPoster(
  queryable: Queryable,
  clipIds: readonly string[],
): Promise<string[]> {
  return selectIds(
    queryable,
    `SELECT clips.id FROM json_each(?) AS requested CROSS JOIN clips ON clips.id = requested.value
     WHERE cloud_state = 'backedUp'
       AND (thumbnail_path IS NULL OR (is_thumbnail_stale = 1 AND local_availability != 'available'))
     ORDER BY requested.key`,
    [JSON.stringify(clipIds)],
  );
}

/** Whether backup would send anything from this device. */
export async function hasLocalOnlyData(queryable: Queryable): Promise<boolean> {
  const row = await queryable.getFirst(
    `SELECT 1 FROM clips WHERE backup_state = 'local' AND local_availability = 'available'
     UNION ALL SELECT 1 FROM collections WHERE exists_on_server = 0
     UNION ALL SELECT 1 FROM tags WHERE exists_on_server = 0
     LIMIT 1`,
  );
  return row !== null;
}

/** Whether the server has any part of the library, as of the last pull. */
export async function hasCloudData(queryable: Queryable): Promise<boolean> {
  const row = await queryable.getFirst(
    `SELECT 1 FROM clips WHERE exists_on_server = 1
     UNION ALL SELECT 1 FROM collections WHERE exists_on_server = 1
     UNION ALL SELECT 1 FROM tags WHERE exists_on_server = 1 AND built_in = 0
     LIMIT 1`,
  );
  return row !== null;
}
