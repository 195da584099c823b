import { randomUUID } from 'expo-crypto';

import { insertClips, updateLocalClipFields } from '@/src/db/repositories/clipRepository';
import {
  type ClipVideoLink,
  findLinkByAssetId,
  listLinksByFingerprint,
} from '@/src/db/repositories/localVideoRepository';
import { attachVideo } from '@/src/services/import/attachVideo';
import { hasSameRecordingTime } from '@/src/services/import/clipMatching';
import { applyPhotosEdit, buildClipMetadata } from '@/src/services/import/clipMetadata';
import type { ImportCandidate } from '@/src/services/import/importCandidate';
import type { ImportDependencies } from '@/src/services/import/importDependencies';
import type { NewClip } from '@/src/types/library';
import { computeFingerprint } from '@/src/utils/fingerprint';
import { estimateRecordingTime } from '@/src/utils/recordingTime';
import { computeSessionDate } from '@/src/utils/sessionDate';

export interface ImportOutcome {
  /** Null when the library already had a clip for the video. */
  newClipId: string | null;
  /** The size of the app-owned copy that was kept, or 0. */
  copiedBytes: number;
}

const ALREADY_IMPORTED: ImportOutcome = { newClipId: null, copiedBytes: 0 };

async function createClip(
  dependencies: ImportDependencies,
  candidate: ImportCandidate,
): Promise<ImportOutcome> {
  const id = randomUUID();
  const recordedAt = estimateRecordingTime(candidate, new Date());
  const clip: NewClip = {
    id,
    ...(await buildClipMetadata(dependencies, id, candidate)),
    recordedAt: recordedAt.toISOString(),
    sessionDate: computeSessionDate(recordedAt),
    isDateEstimated: candidate.recordedAtMs === null,
  };
  const copiedBytes = await attachVideo(dependencies, clip, candidate, (transaction, fields) =>
    insertClips(transaction, [{ ...clip, ...fields }]),
  );
  return { newClipId: id, copiedBytes };
}

async function relinkClip(
  dependencies: ImportDependencies,
  clip: ClipVideoLink,
  candidate: ImportCandidate,
): Promise<ImportOutcome> {
  const copiedBytes = await attachVideo(dependencies, clip, candidate, (transaction, fields) =>
    updateLocalClipFields(transaction, [clip.id], fields),
  );
  return { newClipId: null, copiedBytes };
}

async function findClipWithoutAsset(
  { device }: ImportDependencies,
  clips: ClipVideoLink[],
): Promise<ClipVideoLink | null> {
  for (const clip of clips) {
    if (clip.localAssetId === null) return clip;
    if (!(await device.photoLibrary.getAsset(clip.localAssetId))) return clip;
  }
  return null;
}

async function importByFingerprint(
  dependencies: ImportDependencies,
  candidate: ImportCandidate,
): Promise<ImportOutcome> {
  const fingerprint = computeFingerprint(candidate);
  const similarClips = await listLinksByFingerprint(dependencies.database, fingerprint);
  if (similarClips.length === 0) return createClip(dependencies, candidate);

  const clip = await findClipWithoutAsset(dependencies, similarClips);
  if (candidate.source.kind === 'asset') {
    // Two assets that both exist are two clips, however equal their metadata.
    return clip ? relinkClip(dependencies, clip, candidate) : createClip(dependencies, candidate);
  }
  const needsCopy = clip !== null && clip.localFilePath === null;
  return needsCopy ? relinkClip(dependencies, clip, candidate) : ALREADY_IMPORTED;
}

/** Creates a clip for `candidate`, unless its asset id or fingerprint identifies an existing one. */
export async function importVideo(
  dependencies: ImportDependencies,
  candidate: ImportCandidate,
): Promise<ImportOutcome> {
  const { database } = dependencies;
  const { source } = candidate;
  const clip = source.kind === 'asset' ? await findLinkByAssetId(database, source.assetId) : null;

  if (clip && hasSameRecordingTime(clip, candidate.recordedAtMs)) {
    await applyPhotosEdit(dependencies, clip, candidate);
    return ALREADY_IMPORTED;
  }
  if (clip) {
    // The system has reused the asset id for another video.
    const fields = { localAssetId: null, localAvailability: 'missing' } as const;
    await database.runTransaction((transaction) =>
      updateLocalClipFields(transaction, [clip.id], fields),
    );
  }
  return importByFingerprint(dependencies, candidate);
}
