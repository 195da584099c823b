import { StorageFullError } from '@/src/device/errors';
import { saveToPhotos } from '@/src/services/backup/saveToPhotos';

import { advanceSeconds, createBackupFixture } from './support/backupFixture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function pullCloudOnlyClip() {
  const fixture = await createBackupFixture();
  const clipId = fixture.server.addBackedUpClip();
  await fixture.services.sync.pullChanges();
  fixture.services.posters.start();
  return { ...fixture, clipId };
}

test('the poster becomes the thumbnail only once the clip is on screen', async () => {
  const { services, clipId, getClip } = await pullCloudOnlyClip();
  await advanceSeconds(1);
  expect((await getClip(clipId))?.thumbnailPath).toBeNull();

  services.posters.watchClip(clipId);
  await advanceSeconds(1);

  expect((await getClip(clipId))?.thumbnailPath).toContain(`${clipId}-0.jpg`);
});

test('a trim from another device replaces the poster', async () => {
  const { server, services, clipId, getClip } = await pullCloudOnlyClip();
  services.posters.watchClip(clipId);
  await advanceSeconds(1);

  server.updateClip(clipId, { trimStartSec: 2, trimEndSec: 6 });
  await services.sync.pullChanges();
  await advanceSeconds(1);

  expect((await getClip(clipId))?.thumbnailPath).toContain(`${clipId}-4000.jpg`);
});

test('a failed poster download is retried', async () => {
  const { device, services, clipId, getClip } = await pullCloudOnlyClip();
  device.controls.setState({ isStorageReachable: false });
  services.posters.watchClip(clipId);
  await advanceSeconds(1);

  device.controls.setState({ isStorageReachable: true });
  await advanceSeconds(60);

  expect((await getClip(clipId))?.thumbnailPath).toContain(`${clipId}-0.jpg`);
});

test('saving to Photos links the clip to the new asset', async () => {
  const { device, services, clipId, getClip } = await pullCloudOnlyClip();

  await saveToPhotos(services, { id: clipId, localFilePath: null });

  const [asset] = device.controls.getState().assets;
  expect(await getClip(clipId)).toMatchObject({
    localAssetId: asset?.id,
    localAvailability: 'available',
  });
});

test('a failed save to Photos deletes the download', async () => {
  const { device, services, clipId } = await pullCloudOnlyClip();
  jest.spyOn(device.photoLibrary, 'saveVideo').mockRejectedValue(new Error('Unsupported format'));
  const deleteFile = jest.spyOn(device.fileStorage, 'deleteFile');

  await expect(saveToPhotos(services, { id: clipId, localFilePath: null })).rejects.toThrow(
    'Unsupported format',
  );

  expect(deleteFile).toHaveBeenCalledWith(`temporary/${clipId}.mov`);
});

test('saving to Photos on a full phone rejects with StorageFullError', async () => {
  const { device, services, clipId } = await pullCloudOnlyClip();
  device.controls.setState({ isDiskFull: true });

  await expect(saveToPhotos(services, { id: clipId, localFilePath: null })).rejects.toThrow(
    StorageFullError,
  );
});

test('an app-owned copy is saved to Photos without the server', async () => {
  const { device, server, services } = await createBackupFixture();
  const saveVideo = jest.spyOn(device.photoLibrary, 'saveVideo').mockResolvedValue('asset-1');
  server.isReachable = false;

  await saveToPhotos(services, { id: 'clip-1', localFilePath: 'videos/clip-1.mov' });

  expect(saveVideo).toHaveBeenCalledWith('videos/clip-1.mov');
});
