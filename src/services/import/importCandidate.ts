import {
  canReadAssets,
  type PhotoLibrary,
  type PickedVideo,
  type VideoAsset,
} from '@/src/device/photoLibrary';
import { readContainerRecordingTime } from '@/src/utils/containerRecordingTime';
import type { FingerprintInput } from '@/src/utils/fingerprint';
import { normalizeVideoTime } from '@/src/utils/recordingTime';

/** A video to import, described alike whether it came from the picker or from Browse by day. */
export interface ImportCandidate extends FingerprintInput {
  source: { kind: 'asset'; assetId: string } | { kind: 'picked'; video: PickedVideo };
  modifiedAtMs: number | null;
}

const DURATION_TOLERANCE_SEC = 0.5;

export async function describeAsset(
  photoLibrary: PhotoLibrary,
  asset: VideoAsset,
): Promise<ImportCandidate> {
  const recordedAtMs = normalizeVideoTime(asset.recordedAtMs);
  const sizeBytes = recordedAtMs === null ? await photoLibrary.getAssetSizeBytes(asset.id) : null;
  return { ...asset, source: { kind: 'asset', assetId: asset.id }, recordedAtMs, sizeBytes };
}

async function verifyCandidateAsset(
  photoLibrary: PhotoLibrary,
  video: PickedVideo,
): Promise<VideoAsset | null> {
  if (video.candidateAssetId === null) return null;
  const asset = await photoLibrary.getAsset(video.candidateAssetId);
  if (!asset) return null;

  // iOS reports no size, and its id is exact. Android's id is a guess from the file name.
  const sizeBytes = await photoLibrary.getAssetSizeBytes(asset.id);
  if (sizeBytes === null) return asset;
  const durationDifferenceSec = Math.abs(asset.durationSec - video.durationSec);
  return sizeBytes === video.sizeBytes && durationDifferenceSec <= DURATION_TOLERANCE_SEC
    ? asset
    : null;
}

async function findUniqueMatchingAsset(
  photoLibrary: PhotoLibrary,
  video: PickedVideo,
): Promise<VideoAsset | null> {
  const assets = await photoLibrary.findAssets({
    field: 'durationSec',
    minimum: video.durationSec - DURATION_TOLERANCE_SEC,
    maximum: video.durationSec + DURATION_TOLERANCE_SEC,
  });
  let match: VideoAsset | null = null;
  for (const asset of assets) {
    if (asset.width * asset.height !== video.width * video.height) continue;
    if ((await photoLibrary.getAssetSizeBytes(asset.id)) !== video.sizeBytes) continue;
    if (match) return null;
    match = asset;
  }
  return match;
}

/** Describes the asset that `video` was copied from, or the copy itself if no asset resolves. */
export async function describePickedVideo(
  photoLibrary: PhotoLibrary,
  video: PickedVideo,
): Promise<ImportCandidate> {
  if (canReadAssets(await photoLibrary.getAccess())) {
    const asset =
      (await verifyCandidateAsset(photoLibrary, video)) ??
      (await findUniqueMatchingAsset(photoLibrary, video));
    if (asset) return describeAsset(photoLibrary, asset);
  }

  const containerTimeMs = await readContainerRecordingTime(
    (offset, byteCount) => photoLibrary.readPickedBytes(video, offset, byteCount),
    video.sizeBytes,
  );
  const recordedAtMs = normalizeVideoTime(containerTimeMs);
  // The copy's modification time is the time of picking, which says nothing about the video.
  return { ...video, source: { kind: 'picked', video }, recordedAtMs, modifiedAtMs: null };
}
