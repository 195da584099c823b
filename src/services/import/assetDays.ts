import { uniqBy } from 'es-toolkit';

import type { PhotoLibrary, VideoAsset } from '@/src/device/photoLibrary';
import { normalizeVideoTime } from '@/src/utils/recordingTime';
import { computeSessionDate } from '@/src/utils/sessionDate';

export interface ListedAsset extends VideoAsset {
  isImported: boolean;
}

export interface AssetDay {
  /** Null for the videos without a recording time. */
  sessionDate: string | null;
  /** In the order of the workout, oldest first. */
  assets: ListedAsset[];
}

export interface AssetPage {
  assets: VideoAsset[];
  nextOffset: number | null;
}

const REQUEST_SIZE = 300;

function getSessionDate(asset: VideoAsset): string | null {
  const recordedAtMs = normalizeVideoTime(asset.recordedAtMs);
  return recordedAtMs === null ? null : computeSessionDate(new Date(recordedAtMs));
}

/** Returns whole days only, so that "Select all" never misses the part of a day on a later page. */
export async function loadAssetPage(
  photoLibrary: PhotoLibrary,
  offset: number,
): Promise<AssetPage> {
  const assets: VideoAsset[] = [];
  let lastDayIndex = 0;
  while (lastDayIndex === 0) {
    const range = { offset: offset + assets.length, limit: REQUEST_SIZE };
    const batch = await photoLibrary.listAssets(range);
    assets.push(...batch);
    if (batch.length < REQUEST_SIZE) return { assets, nextOffset: null };
    const sessionDates = assets.map(getSessionDate);
    lastDayIndex = sessionDates.findIndex((date) => date === sessionDates.at(-1));
  }
  return { assets: assets.slice(0, lastDayIndex), nextOffset: offset + lastDayIndex };
}

/** Groups `assets`, which are ordered newest first, by the session that they would be imported to. */
export function groupAssetsByDay(
  assets: VideoAsset[],
  importedAssetIds: ReadonlySet<string>,
): AssetDay[] {
  const daysByDate = new Map<string | null, AssetDay>();
  // Offset pages overlap when a video is added between two requests.
  for (const asset of uniqBy(assets, ({ id }) => id)) {
    const recordedAtMs = normalizeVideoTime(asset.recordedAtMs);
    const sessionDate = getSessionDate(asset);
    const day = daysByDate.get(sessionDate) ?? { sessionDate, assets: [] };
    day.assets.unshift({ ...asset, recordedAtMs, isImported: importedAssetIds.has(asset.id) });
    daysByDate.set(sessionDate, day);
  }
  return [...daysByDate.values()];
}
