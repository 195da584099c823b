import type { ColumnValues } from '@/src/db/repositories/sqlHelpers';
import type { Clip, ClipTag } from '@/src/types/library';
import { normalizeSearchText } from '@/src/utils/normalizeText';

export type ClipFields = Omit<Clip, 'tags'>;

/** A row selected with `CLIP_COLUMNS`. */
export type ClipRow = {
  [Field in keyof ClipFields]: ClipFields[Field] extends boolean ? number : ClipFields[Field];
} & { tags: string };

const COLUMN_BY_FIELD: Record<keyof ClipFields, string> = {
  id: 'id',
  fingerprint: 'fingerprint',
  recordedAt: 'recorded_at',
  durationSec: 'duration_sec',
  width: 'width',
  height: 'height',
  sessionDate: 'session_date',
  isDateEstimated: 'is_date_estimated',
  isPR: 'is_pr',
  isFavorite: 'is_favorite',
  liked: 'liked',
  weight: 'weight',
  weightUnit: 'weight_unit',
  reps: 'reps',
  note: 'note',
  trimStartSec: 'trim_start_sec',
  trimEndSec: 'trim_end_sec',
  localAssetId: 'local_asset_id',
  localFilePath: 'local_file_path',
  localAvailability: 'local_availability',
  thumbnailPath: 'thumbnail_path',
  backupState: 'backup_state',
  backupFailureCode: 'backup_failure_code',
  existsOnServer: 'exists_on_server',
  cloudState: 'cloud_state',
  shared: 'shared',
  isSharedDirectly: 'is_shared_directly',
  sharedAt: 'shared_at',
  moderationState: 'moderation_state',
};

const FIELDS = Object.keys(COLUMN_BY_FIELD) as (keyof ClipFields)[];

/** The select list of a `ClipRow`. The query must name the table `clips`, without an alias. */
export const CLIP_COLUMNS = `
  ${FIELDS.map((field) => `clips.${COLUMN_BY_FIELD[field]} AS ${field}`).join(', ')},
  (SELECT json_group_array(
     json_object('id', tags.id, 'name', tags.name) ORDER BY tags.built_in DESC, tags.name_key
   )
   FROM clip_tags JOIN tags ON tags.id = clip_tags.tag_id
   WHERE clip_tags.clip_id = clips.id) AS tags`;

export function mapClipRow(row: ClipRow): Clip {
  return {
    ...row,
    isDateEstimated: row.isDateEstimated === 1,
    isPR: row.isPR === 1,
    isFavorite: row.isFavorite === 1,
    liked: row.liked === 1,
    existsOnServer: row.existsOnServer === 1,
    shared: row.shared === 1,
    isSharedDirectly: row.isSharedDirectly === 1,
    tags: JSON.parse(row.tags) as ClipTag[],
  };
}

/** Maps each defined field to its column, and derives the note's search key. */
export function mapClipFieldsToColumns(fields: Partial<ClipFields>): ColumnValues {
  const values: ColumnValues = {};
  for (const field of FIELDS) {
    const value = fields[field];
    if (value === undefined) continue;
    values[COLUMN_BY_FIELD[field]] = typeof value === 'boolean' ? Number(value) : value;
  }
  if (fields.note !== undefined) values.note_search_key = normalizeSearchText(fields.note);
  return values;
}
