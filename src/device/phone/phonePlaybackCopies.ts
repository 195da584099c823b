import type { File } from 'expo-file-system';

import { exportAsset } from '@/src/device/phone/phoneAssets';
import { deleteIfExists } from '@/src/device/phone/phoneFiles';

/** The Player's three pooled players and the comparison's two. */
const MAX_COPY_COUNT = 5;

interface PlaybackCopy {
  assetId: string;
  file: File;
}

/** Temporary files of the iOS assets that expo-video rejects, such as slow-motion videos. */
export interface PlaybackCopyCache {
  findUri(assetId: string): string | undefined;
  /** Exports the asset unless it has a copy, and evicts the least recently used copy. */
  getOrCreateUri(assetId: string): Promise<string>;
}

export function createPlaybackCopyCache(): PlaybackCopyCache {
  let copies: PlaybackCopy[] = [];

  function findCopy(assetId: string): PlaybackCopy | undefined {
    return copies.find((copy) => copy.assetId === assetId);
  }

  return {
    findUri: (assetId) => findCopy(assetId)?.file.uri,
    async getOrCreateUri(assetId) {
      const copy = findCopy(assetId) ?? { assetId, file: await exportAsset(assetId) };
      copies = [copy, ...copies.filter((other) => other !== copy)];
      copies.splice(MAX_COPY_COUNT).forEach(({ file }) => deleteIfExists(file));
      return copy.file.uri;
    },
  };
}
