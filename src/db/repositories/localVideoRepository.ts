import type { Queryable, Transaction } from '@/src/db/connection';
import { JSON_LIST, selectIds, updateRows } from '@/src/db/repositories/sqlHelpers';
import type { Clip } from '@/src/types/library';

/** The fields that tie a clip to a video on this device. */
export type ClipVideoLink = Pick<
  Clip,
  | 'id'
  | 'fingerprint'
  | 'sessionDate'
  | 'recordedAt'
  | 'durationSec'
  | 'width'
  | 'height'
  | 'trimStartSec'
  | 'trimEndSec'
  | 'localAssetId'
  | 'localFilePath'
  | 'localAvailability'
  | 'thumbnailPath'
  | 'cloudState'
>;

const SELECT_LINKS = `
  SELECT id, fingerprint, session_date AS sessionDate, recorded_at AS recordedAt,
    duration_sec AS durationSec, width, height, trim_start_sec AS trimStartSec,
    trim_end_sec AS trimEndSec, local_asset_id AS localAssetId, local_file_path AS localFilePath,
    local_availability AS localAvailability, thumbnail_path AS thumbnailPath,
    cloud_state AS cloudState
  FROM clips`;

export function findLinkByClipId(
  queryable: Queryable,
  clipId: string,
): Promise<ClipVideoLink | null> {
  return queryable.getFirst(`${SELECT_LINKS} WHERE id = ?`, [clipId]);
}

export function findLinkByAssetId(
  queryable: Queryable,
  assetId: string,
): Promise<ClipVideoLink | null> {
  return queryable.getFirst(`${SELECT_LINKS} WHERE local_asset_id = ?`, [assetId]);
}

/** Includes the fingerprints that extend `baseFingerprint` with an ordinal. */
export function listLinksByFingerprint(
  queryable: Queryable,
  baseFingerprint: string,
): Promise<ClipVideoLink[]> {
  // ':' follows '9' in ASCII. A range uses the index, which LIKE would not.
  return queryable.getAll(`${SELECT_LINKS} WHERE fingerprint = ? OR fingerprint BETWEEN ? AND ?`, [
    baseFingerprint,
    `${baseFingerprint}_0`,
    `${baseFingerprint}_:`,
  ]);
}

/** Returns one keyset page, newest session first. */
export function listLinksAfter(
  queryable: Queryable,
  previous: ClipVideoLink | null,
  limit: number,
): Promise<ClipVideoLink[]> {
  return queryable.getAll(
    `${SELECT_LINKS} ${previous ? 'WHERE (session_date, recorded_at, id) < (?, ?, ?)' : ''}
     ORDER BY session_date DESC, recorded_at DESC, id DESC LIMIT ?`,
    previous ? [previous.sessionDate, previous.recordedAt, previous.id, limit] : [limit],
  );
}

/** Returns those of `assetIds` that a clip references. */
export function listLinkedAssetIds(
  queryable: Queryable,
  assetIds: readonly string[],
): Promise<string[]> {
  return selectIds(
    queryable,
    `SELECT local_asset_id AS id FROM clips WHERE local_asset_id IN ${JSON_LIST}`,
    [JSON.stringify(assetIds)],
  );
}

/** Returns the id of the clip that sync inserted last and that matches no local video. */
export async function findLatestUnlinkedClipId(queryable: Queryable): Promise<string | null> {
  // Constraining both indexed columns lets the index supply the rowid order.
  const [clipId] = await selectIds(
    queryable,
    `SELECT id FROM clips WHERE local_availability = 'otherDevice' AND is_thumbnail_stale = 0
     ORDER BY rowid DESC LIMIT 1`,
  );
  return clipId ?? null;
}

export function findLinkWithStaleThumbnail(
  queryable: Queryable,
  excludedClipIds: readonly string[],
): Promise<ClipVideoLink | null> {
  return queryable.getFirst(
    `${SELECT_LINKS} WHERE local_availability = 'available' AND is_thumbnail_stale = 1
     AND id NOT IN ${JSON_LIST} LIMIT 1`,
    [JSON.stringify(excludedClipIds)],
  );
}

/** A trigger also sets the flag when a clip's trim or duration changes. */
export function setThumbnailStale(
  transaction: Transaction,
  clipId: string,
  isStale: boolean,
): Promise<void> {
  return updateRows(transaction, 'clips', [clipId], { is_thumbnail_stale: Number(isStale) });
}

export function sortClipIdsByRecordingTime(
  queryable: Queryable,
  clipIds: readonly string[],
): Promise<string[]> {
  return selectIds(
    queryable,
    `SELECT id FROM clips WHERE id IN ${JSON_LIST} ORDER BY recorded_at`,
    [JSON.stringify(clipIds)],
  );
}
