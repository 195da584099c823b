import './support/installMediaMocks';

import { phoneFileStorage } from '@/src/device/phone/phoneFileStorage';

import { writeCacheFile } from './support/mockMediaModules';
import { listFileUris, nativeState, resetNativeState } from './support/nativeState';

beforeEach(() => resetNativeState('ios'));

it('deletes one directory and keeps its sibling', async () => {
  nativeState.files.set('file:///documents/accounts/a/videos/1.mp4', new Uint8Array(1));
  nativeState.files.set('file:///documents/accounts/b/videos/2.mp4', new Uint8Array(1));
  await phoneFileStorage.deleteDirectory('accounts/a');
  expect(listFileUris()).toEqual(['file:///documents/accounts/b/videos/2.mp4']);
});

it('accepts the deletion of a file that does not exist', async () => {
  await expect(phoneFileStorage.deleteFile('accounts/a/videos/1.mp4')).resolves.toBeUndefined();
});

it('clears cached videos and images', async () => {
  writeCacheFile('VideoCache', '.mp4');
  writeCacheFile('ImageCache', '.jpg');
  await phoneFileStorage.clearMediaCaches();
  expect(listFileUris()).toEqual([]);
});
