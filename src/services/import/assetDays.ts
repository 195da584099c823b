import { uniqBy } from 'es-toolkit';

import type { VideoAsset } from '@/src/device/photoLibrary';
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

/** Groups `assets`, which are ordered newest first, by the session that they would be imported to. */
export function groupAssetsByDay(
  assets: VideoAsset[],
  importedAssetIds: ReadonlySet<string>,
): AssetDay[] {
  const daysByDate = new Map<string | null, AssetDay>();
  // Offset pages overlap when a video is added between two requests.
  for (const asset of uniqBy(assets, ({ id }) => id)) {
    const recordedAtMs = normalizeVideoTime(asset.recordedAtMs);
    const sessionDate = recordedAtMs === null ? null : computeSessionDate(new Date(recordedAtMs));
    const day = daysByDate.get(sessionDate) ?? { sessionDate, assets: [] };
    day.assets.unshift({ ...asset, recordedAtMs, isImported: importedAssetIds.has(asset.id) });
    daysByDate.set(sessionDate, day);
  }
  return [...daysByDate.values()];
}
