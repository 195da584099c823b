import './support/installMediaMocks';

import { VideoUnavailableError } from '@/src/device/errors';
import { createPhonePhotoLibrary } from '@/src/device/phone/phonePhotoLibrary';

import { releasePlayer, resizeImage, videoThumbnails } from './support/mockMediaModules';
import {
  addNativeAsset,
  listFileUris,
  type NativeAsset,
  PLATFORMS,
  resetNativeState,
} from './support/nativeState';

function createAssetThumbnail(overrides: Partial<NativeAsset> = {}) {
  const video = { kind: 'asset', assetId: addNativeAsset(overrides).id } as const;
  return createPhonePhotoLibrary().createThumbnail({
    video,
    timeSec: 7.1,
    destinationPath: 'thumbnails/a.jpg',
  });
}

describe.each(PLATFORMS)('thumbnails on %s', (platform) => {
  beforeEach(() => resetNativeState(platform));

  it('leaves one file, in the document directory', async () => {
    await createAssetThumbnail();
    expect(listFileUris()).toEqual(['file:///documents/thumbnails/a.jpg']);
  });

  it('scales the long side to 640 pixels', async () => {
    await createAssetThumbnail();
    expect(resizeImage).toHaveBeenCalledWith({ width: 360 });
  });

  it('handles a slow-motion video and leaves no copy of it', async () => {
    await createAssetThumbnail({ isSlowMotion: true });
    expect(listFileUris()).toEqual(['file:///documents/thumbnails/a.jpg']);
  });

  it('rejects an unreadable video and leaves no file', async () => {
    await expect(createAssetThumbnail({ isUnreadable: true })).rejects.toThrow(
      VideoUnavailableError,
    );
    expect(listFileUris()).toEqual([]);
  });
});

it('passes the time in milliseconds on Android', async () => {
  resetNativeState('android');
  await createAssetThumbnail();
  expect(videoThumbnails.getThumbnailAsync).toHaveBeenCalledWith(
    'content://media/external/video/media/1001',
    { time: 7100 },
  );
});

it('decodes an ordinary iOS asset without exporting it', async () => {
  resetNativeState('ios');
  await createAssetThumbnail();
  expect(videoThumbnails.getThumbnailAsync).not.toHaveBeenCalled();
});

it('releases the iOS player after it rejects an asset', async () => {
  resetNativeState('ios');
  await createAssetThumbnail({ isSlowMotion: true });
  expect(releasePlayer).toHaveBeenCalledTimes(1);
});

it('decodes a slow-motion iOS asset from its playback copy', async () => {
  resetNativeState('ios');
  const photoLibrary = createPhonePhotoLibrary();
  const video = { kind: 'asset', assetId: addNativeAsset({ isSlowMotion: true }).id } as const;
  const copyUri = await photoLibrary.createFallbackPlaybackUri(video);
  await photoLibrary.createThumbnail({ video, timeSec: 2, destinationPath: 'thumbnails/a.jpg' });
  expect(videoThumbnails.getThumbnailAsync).toHaveBeenCalledWith(copyUri, { time: 2000 });
});
