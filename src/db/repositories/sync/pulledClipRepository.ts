import { difference, omitBy, pick, union } from 'es-toolkit';

import type { Schemas } from '@/src/api/types';
import type { Transaction } from '@/src/db/connection';
import { findClipsByIds, updateClips } from '@/src/db/repositories/clipRepository';
import { mapClipFieldsToColumns } from '@/src/db/repositories/clipRows';
import { type ColumnValues, insertRows, JSON_LIST } from '@/src/db/repositories/sqlHelpers';
import { applyPendingEdits } from '@/src/db/repositories/sync/pendingEdits';
import { deleteJobs } from '@/src/db/repositories/uploadJobRepository';
import type { BackupState, Clip, ClipLocalFields, CloudState } from '@/src/types/library';
import type { OutboxEntry } from '@/src/types/outbox';
import { getEditedDetails } from '@/src/utils/clipChanges';
import { isUploaded } from '@/src/utils/clipStatus';

type ServerClip = Schemas['Clip'];

const BACKUP_STATE_BY_CLOUD_STATE: Record<CloudState, BackupState> = {
  none: 'local',
  processing: 'uploading',
  backedUp: 'backedUp',
  failed: 'failed',
};

function applyClipEdit(clip: ServerClip, entry: OutboxEntry): ServerClip {
  if (entry.entityType !== 'clip' || entry.operation !== 'update') return clip;
  const { addTagIds = [], removeTagIds = [], width, height, ...fields } = entry.payload;
  return {
    ...clip,
    ...fields,
    width: width ?? clip.width,
    height: height ?? clip.height,
    tagIds: union(difference(clip.tagIds, removeTagIds), addTagIds),
  };
}

/** The upload queue owns the backup state until the server reports a new state for the video. */
function resolveBackupFields(
  { cloudState, cloudFailureCode }: ServerClip,
  localClip: Clip | undefined,
): Pick<ClipLocalFields, 'backupState' | 'backupFailureCode'> {
  if (localClip && (cloudState === 'none' || cloudState === localClip.cloudState)) {
    return pick(localClip, ['backupState', 'backupFailureCode']);
  }
  return {
    backupState: BACKUP_STATE_BY_CLOUD_STATE[cloudState],
    backupFailureCode: cloudFailureCode,
  };
}

function mapServerClipToColumns(clip: ServerClip, localClip: Clip | undefined): ColumnValues {
  return mapClipFieldsToColumns({
    ...clip,
    ...resolveBackupFields(clip, localClip),
    existsOnServer: true,
    // The server omits zero milliseconds, which would break the ordering as text.
    recordedAt: new Date(clip.recordedAt).toISOString(),
    // The server represents an unknown dimension as 0.
    width: clip.width || null,
    height: clip.height || null,
  });
}

async function replaceServerTags(transaction: Transaction, clips: ServerClip[]): Promise<void> {
  await transaction.run(
    `DELETE FROM clip_tags
     WHERE clip_id IN ${JSON_LIST} AND (SELECT exists_on_server FROM tags WHERE id = tag_id)`,
    [JSON.stringify(clips.map((clip) => clip.id))],
  );
  // The join skips tags whose deletion is still in the outbox.
  await transaction.run(
    `INSERT OR IGNORE INTO clip_tags (clip_id, tag_id)
     SELECT pair.value ->> 0, tags.id FROM json_each(?) AS pair
     CROSS JOIN tags ON tags.id = pair.value ->> 1`,
    [JSON.stringify(clips.flatMap((clip) => clip.tagIds.map((tagId) => [clip.id, tagId])))],
  );
}

/**
 * After a new epoch, another device can recreate a clip that this one holds as local-only. No outbox
 * tells which copy is newer, so the local one adds its tags and the details that the server lacks.
 */
async function restoreUntrackedEdits(
  transaction: Transaction,
  serverClip: ServerClip,
  localClip: Clip,
): Promise<void> {
  // A tag that stayed on the clip would not count as an addition, and so would never be sent.
  await transaction.run(
    `DELETE FROM clip_tags
     WHERE clip_id = ? AND NOT (SELECT exists_on_server FROM tags WHERE id = tag_id)`,
    [localClip.id],
  );
  const serverDetails = getEditedDetails(serverClip);
  await updateClips(transaction, [localClip.id], {
    ...omitBy(getEditedDetails(localClip), (_value, field) => field in serverDetails),
    addTagIds: localClip.tags.map((tag) => tag.id),
  });
}

export async function savePulledClips(
  transaction: Transaction,
  pulledClips: readonly ServerClip[],
): Promise<void> {
  const clips = await applyPendingEdits(transaction, pulledClips, applyClipEdit);
  if (clips.length === 0) return;
  const clipIds = clips.map((clip) => clip.id);
  const localClips = await findClipsByIds(transaction, clipIds);
  const localClipsById = new Map(localClips.map((clip) => [clip.id, clip]));

  const rows = clips.map((clip) => mapServerClipToColumns(clip, localClipsById.get(clip.id)));
  await insertRows(transaction, 'clips', rows, { isUpsert: true });
  await replaceServerTags(transaction, clips);
  const uploadedIds = clips.filter((clip) => isUploaded(clip.cloudState)).map((clip) => clip.id);
  await deleteJobs(transaction, uploadedIds);

  for (const clip of clips) {
    const localClip = localClipsById.get(clip.id);
    if (localClip?.existsOnServer === false)
      await restoreUntrackedEdits(transaction, clip, localClip);
  }
}
