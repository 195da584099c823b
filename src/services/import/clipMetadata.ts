import { compact } from 'es-toolkit';

import { updateClips } from '@/src/db/repositories/clipRepository';
import {
  type ClipVideoLink,
  listLinksByFingerprint,
} from '@/src/db/repositories/localVideoRepository';
import { hasSameProperties } from '@/src/services/import/clipMatching';
import type { ImportDependencies } from '@/src/services/import/importDependencies';
import type { ClipMetadata } from '@/src/types/library';
import {
  computeFingerprint,
  createUniqueFingerprint,
  type FingerprintInput,
} from '@/src/utils/fingerprint';

/** The fingerprint differs from that of every clip other than `clipId`. */
export async function buildClipMetadata(
  { database }: ImportDependencies,
  clipId: string,
  video: FingerprintInput,
): Promise<Omit<ClipMetadata, 'recordedAt'>> {
  const baseFingerprint = computeFingerprint(video);
  const similarClips = await listLinksByFingerprint(database, baseFingerprint);
  const usedFingerprints = similarClips.map((clip) => clip.id !== clipId && clip.fingerprint);
  return {
    fingerprint: createUniqueFingerprint(baseFingerprint, compact(usedFingerprints)),
    durationSec: video.durationSec,
    width: video.width || null,
    height: video.height || null,
  };
}

/** Adopts the metadata of `video` and clears the trim, whose times refer to the unedited video. */
export async function applyPhotosEdit(
  dependencies: ImportDependencies,
  clip: ClipVideoLink,
  video: FingerprintInput,
): Promise<void> {
  // The cloud keeps the unedited video, so clearing its trim would show friends the excluded part.
  const hasTrimmedCloudCopy = clip.cloudState !== 'none' && clip.trimStartSec !== null;
  if (hasTrimmedCloudCopy || hasSameProperties(clip, video)) return;
  const metadata = await buildClipMetadata(dependencies, clip.id, video);
  await dependencies.database.runTransaction((transaction) =>
    updateClips(transaction, [clip.id], { ...metadata, trimStartSec: null, trimEndSec: null }),
  );
}
