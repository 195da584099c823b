import type { Mutex } from 'async-mutex';
import { groupBy } from 'es-toolkit';

import { updateLocalClipFields } from '@/src/db/repositories/clipRepository';
import {
  type ClipVideoLink,
  listLinkedAssetIds,
  listLinksAfter,
  setThumbnailStale,
} from '@/src/db/repositories/localVideoRepository';
import { canReadAssets, type PhotoLibraryAccess, type VideoAsset } from '@/src/device/photoLibrary';
import {
  getTrueRecordingTime,
  hasSameProperties,
  hasSameRecordingTime,
  isShortened,
} from '@/src/services/import/clipMatching';
import { applyPhotosEdit } from '@/src/services/import/clipMetadata';
import type { ImportDependencies } from '@/src/services/import/importDependencies';
import { computeFingerprint, getBaseFingerprint } from '@/src/utils/fingerprint';
import { normalizeVideoTime } from '@/src/utils/recordingTime';

type AssetLink = Pick<ClipVideoLink, 'localAssetId' | 'localAvailability'>;

/** The accessible assets recorded during the time span of one page of clips. */
interface AssetIndex {
  access: PhotoLibraryAccess;
  assetsById: Map<string, VideoAsset>;
  unlinkedAssetsByFingerprint: Record<string, VideoAsset[]>;
}

const PAGE_SIZE = 200;
/** Fingerprints have a resolution of one second. */
const TIME_MARGIN_MS = 1000;

async function loadAssetIndex(
  { database, device }: ImportDependencies,
  clips: ClipVideoLink[],
): Promise<AssetIndex> {
  const access = await device.photoLibrary.getAccess();
  const timesMs = clips.map((clip) => Date.parse(clip.recordedAt));
  const assets = canReadAssets(access)
    ? await device.photoLibrary.findAssets({
        field: 'recordedAtMs',
        minimum: Math.min(...timesMs) - TIME_MARGIN_MS,
        maximum: Math.max(...timesMs) + TIME_MARGIN_MS,
      })
    : [];
  const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
  const linkedAssetIds = new Set(await listLinkedAssetIds(database, [...assetsById.keys()]));
  const unlinkedAssetsByFingerprint = groupBy(
    assets.filter((asset) => !linkedAssetIds.has(asset.id)),
    (asset) => computeFingerprint({ ...asset, sizeBytes: null }),
  );
  return { access, assetsById, unlinkedAssetsByFingerprint };
}

/** Removes the match from `index`, so that one asset is never given to two clips. */
function claimMatchingAsset(clip: ClipVideoLink, index: AssetIndex): VideoAsset | undefined {
  if (clip.fingerprint === null) return undefined;
  return index.unlinkedAssetsByFingerprint[getBaseFingerprint(clip.fingerprint)]?.shift();
}

/** Either suffices: Photos can change a video's date or its length, and it remains the same video. */
function isSameVideo(clip: ClipVideoLink, asset: VideoAsset): boolean {
  const recordedAtMs = normalizeVideoTime(asset.recordedAtMs);
  return hasSameRecordingTime(clip, recordedAtMs) || hasSameProperties(clip, asset);
}

async function resolveLink(
  { device }: ImportDependencies,
  clip: ClipVideoLink,
  index: AssetIndex,
): Promise<AssetLink> {
  const { localAssetId } = clip;
  // Without full access, a deleted asset cannot be told from a hidden one.
  const unavailability = index.access === 'full' ? 'missing' : 'accessRequired';

  let asset = localAssetId === null ? null : (index.assetsById.get(localAssetId) ?? null);
  // The index lacks undated and redated assets, so a new absence is confirmed by id.
  const needsLookup = clip.localAvailability !== unavailability || !getTrueRecordingTime(clip);
  if (localAssetId !== null && !asset && needsLookup && canReadAssets(index.access)) {
    asset = await device.photoLibrary.getAsset(localAssetId);
  }
  if (asset && isSameVideo(clip, asset)) return { localAssetId, localAvailability: 'available' };

  const match = claimMatchingAsset(clip, index);
  if (match) return { localAssetId: match.id, localAvailability: 'available' };
  if (asset) return { localAssetId: null, localAvailability: 'missing' };
  if (localAssetId === null) return { localAssetId, localAvailability: clip.localAvailability };
  return { localAssetId, localAvailability: unavailability };
}

async function updateLinks(
  dependencies: ImportDependencies,
  clips: ClipVideoLink[],
  index: AssetIndex,
): Promise<void> {
  const changes: { clip: ClipVideoLink; link: AssetLink }[] = [];
  for (const clip of clips.filter(({ localFilePath }) => localFilePath === null)) {
    const link = await resolveLink(dependencies, clip, index);
    const isUnchanged =
      link.localAssetId === clip.localAssetId && link.localAvailability === clip.localAvailability;
    if (!isUnchanged) changes.push({ clip, link });
  }
  if (changes.length === 0) return;

  await dependencies.database.runTransaction(async (transaction) => {
    for (const { clip, link } of changes) {
      await updateLocalClipFields(transaction, [clip.id], link);
      // A backed-up clip takes the server's poster: decoding its asset could download it from iCloud.
      if (clip.thumbnailPath === null && clip.cloudState !== 'backedUp') {
        await setThumbnailStale(transaction, clip.id, true);
      }
    }
  });
}

async function updateShortenedClips(
  dependencies: ImportDependencies,
  clips: ClipVideoLink[],
  { assetsById }: AssetIndex,
): Promise<void> {
  for (const clip of clips) {
    const asset = clip.localAssetId === null ? undefined : assetsById.get(clip.localAssetId);
    if (asset && hasSameRecordingTime(clip, asset.recordedAtMs) && isShortened(clip, asset)) {
      await applyPhotosEdit(dependencies, clip, { ...asset, sizeBytes: null });
    }
  }
}

async function checkClips(dependencies: ImportDependencies, clips: ClipVideoLink[]): Promise<void> {
  const index = await loadAssetIndex(dependencies, clips);
  await updateLinks(dependencies, clips, index);
  await updateShortenedClips(dependencies, clips, index);
}

/**
 * Updates each clip's availability and duration, and links clips without a video to assets with their
 * fingerprint. It goes page by page from the newest session, with one photo-library query a page.
 */
export async function checkAvailability(
  dependencies: ImportDependencies,
  linkMutex: Mutex,
  signal: AbortSignal,
): Promise<void> {
  let previous: ClipVideoLink | null = null;
  do {
    previous = await linkMutex.runExclusive(async () => {
      const clips = await listLinksAfter(dependencies.database, previous, PAGE_SIZE);
      if (clips.length > 0) await checkClips(dependencies, clips);
      return clips[PAGE_SIZE - 1] ?? null;
    });
  } while (previous && !signal.aborted);
}
