import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { LocalVideo } from '@/src/device/localVideo';
import {
  findAssets,
  getAsset,
  getAssetSizeBytes,
  getVideoUri,
  listAssets,
} from '@/src/device/phone/phoneAssets';
import {
  deleteIfExists,
  detectStorageFull,
  getStoredFile,
  moveToStorage,
} from '@/src/device/phone/phoneFiles';
import { createPhonePhotoAccess } from '@/src/device/phone/phonePhotoAccess';
import { pickVideos, readPickedBytes } from '@/src/device/phone/phonePicker';
import { createPlaybackCopyCache } from '@/src/device/phone/phonePlaybackCopies';
import { createThumbnail } from '@/src/device/phone/phoneThumbnails';
import type { PhotoLibrary } from '@/src/device/photoLibrary';

async function saveVideo(path: string): Promise<string> {
  // Add-only access suffices. If it is refused, `Asset.create` rejects.
  await requestPermissionsAsync(true, ['video']);
  try {
    return (await Asset.create(getStoredFile(path).uri)).id;
  } catch (error) {
    throw detectStorageFull(error) ?? error;
  }
}

export function createPhonePhotoLibrary(): PhotoLibrary {
  const playbackCopies = createPlaybackCopyCache();

  async function createFallbackPlaybackUri(video: LocalVideo): Promise<string> {
    if (video.kind === 'file' || Platform.OS !== 'ios') return getVideoUri(video);
    return playbackCopies.getOrCreateUri(video.assetId);
  }

  return {
    ...createPhonePhotoAccess(),
    listAssets,
    findAssets,
    getAsset,
    getAssetSizeBytes,
    saveVideo,
    pickVideos,
    readPickedBytes,
    keepPickedVideo: async (video, destinationPath) => moveToStorage(video.uri, destinationPath),
    discardPickedVideo: async (video) => deleteIfExists(new File(video.uri)),
    getPlaybackUri: getVideoUri,
    createFallbackPlaybackUri,
    createThumbnail: (request) => createThumbnail(request, playbackCopies),
  };
}
