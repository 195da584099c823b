import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { Directory, Paths } from './mockFileSystem';
import { findNativeAsset, type NativeAsset, nativeState } from './nativeState';

export function writeCacheFile(directory: string, fileExtension: string, size = 1) {
  const uri = `file:///cache/${directory}/${randomUUID()}${fileExtension}`;
  const bytes = Uint8Array.from({ length: size }, (_, index) => index);
  nativeState.files.set(uri, bytes);
  return uri;
}

function copyPickedAsset({
  rawId,
  filename,
  size,
  duration,
  width,
  height,
  ...asset
}: NativeAsset) {
  if (asset.isUnreadable || size > nativeState.availableDiskSpace) throw new Error('Copy failed');
  const isIos = Platform.OS === 'ios';
  return {
    uri: writeCacheFile('ImagePicker', '.mp4', size),
    assetId: isIos ? rawId : null,
    fileName: isIos ? filename : `${rawId}.mp4`,
    duration,
    width,
    height,
  };
}

export const imagePicker = {
  VideoExportPreset: { Passthrough: 0 },
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: nativeState.pickedAssets?.map(copyPickedAsset) ?? null,
  })),
};

export const videoThumbnails = {
  getThumbnailAsync: jest.fn(async (uri: string) => {
    const isReadableAsset = uri.startsWith('content://') && !findNativeAsset(uri)!.isUnreadable;
    if (!isReadableAsset && !nativeState.files.has(uri)) throw new Error(`Cannot read ${uri}`);
    return { uri: writeCacheFile('VideoThumbnails', '.jpg'), width: 1080, height: 1920 };
  }),
};

export const resizeImage = jest.fn(() => ({
  release: jest.fn(),
  renderAsync: async () => ({
    release: jest.fn(),
    saveAsync: async () => ({ uri: writeCacheFile('ImageManipulator', '.jpg') }),
  }),
}));

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ resize: resizeImage }) },
};

export const releasePlayer = jest.fn();

function createVideoPlayer() {
  let isReady = false;
  let onStatusChange: (event: { status: string }) => void;
  return {
    release: releasePlayer,
    addListener(_eventName: string, listener: typeof onStatusChange) {
      onStatusChange = listener;
    },
    async replaceAsync(uri: string) {
      const asset = findNativeAsset(uri);
      if (!asset || asset.isSlowMotion || asset.isUnreadable) throw new Error('No usable AVAsset');
      setImmediate(() => {
        isReady = true;
        onStatusChange({ status: 'readyToPlay' });
      });
    },
    generateThumbnailsAsync: async () =>
      isReady ? [{ width: 360, height: 640, release: jest.fn() }] : [],
  };
}

export const video = {
  createVideoPlayer,
  VideoView: () => null,
  clearVideoCacheAsync: async () => new Directory(Paths.cache, 'VideoCache').delete(),
};

export const image = {
  Image: Object.assign(() => null, {
    clearDiskCache: async () => new Directory(Paths.cache, 'ImageCache').delete(),
  }),
};
