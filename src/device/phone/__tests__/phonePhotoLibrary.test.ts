import './support/installMediaMocks';

import { AppState } from 'react-native';

import { createPhonePhotoLibrary } from '@/src/device/phone/phonePhotoLibrary';

import { addListener } from './support/mockMediaLibrary';
import {
  addNativeAsset,
  listFileUris,
  nativeState,
  PLATFORMS,
  resetNativeState,
} from './support/nativeState';

describe.each(PLATFORMS)('photo library on %s', (platform) => {
  beforeEach(() => resetNativeState(platform));

  it.each([
    [{ granted: true, canAskAgain: true, accessPrivileges: 'all' }, 'full'],
    [{ granted: true, canAskAgain: true, accessPrivileges: 'limited' }, 'limited'],
    [{ granted: false, canAskAgain: true, accessPrivileges: 'none' }, 'undetermined'],
    [{ granted: false, canAskAgain: false, accessPrivileges: 'none' }, 'denied'],
  ])('reads the permission %j as %s', async (permission, expected) => {
    nativeState.permission = permission;
    expect(await createPhonePhotoLibrary().requestAccess()).toBe(expected);
  });

  it('does not observe assets before access is granted', async () => {
    nativeState.permission.granted = false;
    const photoLibrary = createPhonePhotoLibrary();
    photoLibrary.subscribe(jest.fn());
    await photoLibrary.getAccess();
    expect(addListener).not.toHaveBeenCalled();
  });

  it('reports asset changes once access is granted', async () => {
    const photoLibrary = createPhonePhotoLibrary();
    const listener = jest.fn();
    photoLibrary.subscribe(listener);
    await photoLibrary.getAccess();
    addListener.mock.calls[0]![0]();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a possible change when the app returns to the foreground', () => {
    const listener = jest.fn();
    createPhonePhotoLibrary().subscribe(listener);
    jest.mocked(AppState.addEventListener).mock.calls[0]![1]('active');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('lists one page of assets, newest first', async () => {
    [1000, 4000, 2000, 3000].forEach((creationTime) => addNativeAsset({ creationTime }));
    const assets = await createPhonePhotoLibrary().listAssets({ offset: 1, limit: 2 });
    expect(assets.map((asset) => asset.recordedAtMs)).toEqual([3000, 2000]);
  });

  it("finds assets by duration in the platform's unit", async () => {
    [5000, 14_200, 60_000].forEach((duration) => addNativeAsset({ duration }));
    const filter = { field: 'durationSec', minimum: 13.7004, maximum: 14.7004 } as const;
    const assets = await createPhonePhotoLibrary().findAssets(filter);
    expect(assets.map((asset) => asset.durationSec)).toEqual([14.2]);
  });

  it('describes an asset', async () => {
    const { id } = addNativeAsset();
    expect(await createPhonePhotoLibrary().getAsset(id)).toEqual({
      id,
      previewUri: id,
      recordedAtMs: 1_773_550_020_000,
      modifiedAtMs: 1_773_560_000_000,
      durationSec: 14.2,
      width: 1080,
      height: 1920,
    });
  });

  it('returns null for a deleted asset', async () => {
    const { id } = addNativeAsset();
    nativeState.assets = [];
    expect(await createPhonePhotoLibrary().getAsset(id)).toBeNull();
  });

  it('saves a stored file as a new asset', async () => {
    nativeState.files.set('file:///documents/temporary/clip.mov', new Uint8Array(7));
    const id = await createPhonePhotoLibrary().saveVideo('temporary/clip.mov');
    expect(nativeState.assets).toMatchObject([{ id, size: 7 }]);
  });

  it('resolves an app-owned copy against the current container', () => {
    const uri = createPhonePhotoLibrary().getPlaybackUri({ kind: 'file', path: 'videos/a.mp4' });
    expect(uri).toBe('file:///documents/videos/a.mp4');
  });
});

describe('fallback playback', () => {
  it('exports an iOS asset once', async () => {
    resetNativeState('ios');
    const photoLibrary = createPhonePhotoLibrary();
    const video = { kind: 'asset', assetId: addNativeAsset().id } as const;
    await photoLibrary.createFallbackPlaybackUri(video);
    const uri = await photoLibrary.createFallbackPlaybackUri(video);
    expect(listFileUris()).toEqual([uri]);
  });

  it('keeps at most five exported copies', async () => {
    resetNativeState('ios');
    const photoLibrary = createPhonePhotoLibrary();
    for (let index = 0; index < 8; index += 1) {
      await photoLibrary.createFallbackPlaybackUri({ kind: 'asset', assetId: addNativeAsset().id });
    }
    expect(listFileUris()).toHaveLength(5);
  });

  it('keeps a copy that was used again', async () => {
    resetNativeState('ios');
    const photoLibrary = createPhonePhotoLibrary();
    const video = { kind: 'asset', assetId: addNativeAsset().id } as const;
    const uri = await photoLibrary.createFallbackPlaybackUri(video);
    for (let index = 0; index < 8; index += 1) {
      await photoLibrary.createFallbackPlaybackUri({ kind: 'asset', assetId: addNativeAsset().id });
      await photoLibrary.createFallbackPlaybackUri(video);
    }
    expect(listFileUris()).toContain(uri);
  });

  it('uses the content URI on Android', async () => {
    resetNativeState('android');
    const video = { kind: 'asset', assetId: addNativeAsset().id } as const;
    expect(await createPhonePhotoLibrary().createFallbackPlaybackUri(video)).toBe(
      'content://media/external/video/media/1001',
    );
  });
});
