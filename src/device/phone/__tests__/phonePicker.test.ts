import './support/installMediaMocks';

import { createTestDatabase } from '@/src/db/__tests__/support/testDatabase';
import { StorageFullError, VideoUnavailableError } from '@/src/device/errors';
import { deleteTemporaryFiles } from '@/src/device/phone/phoneFiles';
import { phoneFileStorage } from '@/src/device/phone/phoneFileStorage';
import { createPhonePhotoLibrary } from '@/src/device/phone/phonePhotoLibrary';
import { pickVideos, readPickedBytes } from '@/src/device/phone/phonePicker';
import { createImportService } from '@/src/services/import/importService';

import { imagePicker } from './support/mockMediaModules';
import {
  addNativeAsset,
  listFileUris,
  nativeState,
  PLATFORMS,
  resetNativeState,
} from './support/nativeState';

async function createPhoneImportService() {
  const device = {
    photoLibrary: createPhonePhotoLibrary(),
    fileStorage: phoneFileStorage,
    crashReporter: { setUserId: jest.fn(), setEnabled: jest.fn(), reportError: jest.fn() },
  };
  return createImportService({ userId: 'user', database: await createTestDatabase(), device });
}

function listFileDirectories() {
  return listFileUris().map((uri) => uri.slice(0, uri.lastIndexOf('/')));
}

describe.each(PLATFORMS)('picker on %s', (platform) => {
  beforeEach(() => resetNativeState(platform));

  it('requests untranscoded originals, from iCloud if necessary', async () => {
    await pickVideos();
    expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['videos'],
      allowsMultipleSelection: true,
      selectionLimit: 30,
      shouldDownloadFromNetwork: true,
      videoExportPreset: 0,
      preferredAssetRepresentationMode: 'current',
    });
  });

  it('returns nothing when it is dismissed', async () => {
    expect(await pickVideos()).toEqual([]);
  });

  it("converts the picker's identifier into a photo-library id", async () => {
    nativeState.pickedAssets = [addNativeAsset()];
    const expected = {
      ios: 'ph://ABC1/L0/001',
      android: 'content://media/external/video/media/1001',
    };
    expect(await pickVideos()).toMatchObject([{ candidateAssetId: expected[platform] }]);
  });

  it('reads a byte range of a picked video', async () => {
    nativeState.pickedAssets = [addNativeAsset({ size: 10 })];
    const [video] = await pickVideos();
    expect([...(await readPickedBytes(video!, 7, 16))]).toEqual([7, 8, 9]);
  });

  it('deletes the finished copies when one video fails the selection', async () => {
    nativeState.pickedAssets = [addNativeAsset(), addNativeAsset({ isUnreadable: true })];
    await expect(pickVideos()).rejects.toThrow(VideoUnavailableError);
    expect(listFileUris()).toEqual([]);
  });

  it('reports a full disk', async () => {
    nativeState.pickedAssets = [addNativeAsset()];
    nativeState.availableDiskSpace = 0;
    await expect(pickVideos()).rejects.toThrow(StorageFullError);
  });

  it('deletes abandoned copies at launch', async () => {
    nativeState.pickedAssets = [addNativeAsset()];
    await pickVideos();
    deleteTemporaryFiles();
    expect(listFileUris()).toEqual([]);
  });

  it('leaves only a thumbnail after importing a video that resolves', async () => {
    nativeState.pickedAssets = [addNativeAsset()];
    await (await createPhoneImportService()).importFromPicker();
    expect(listFileDirectories()).toEqual(['file:///documents/accounts/user/thumbnails']);
  });

  it('keeps a copy in the document directory when access is denied', async () => {
    nativeState.pickedAssets = [addNativeAsset()];
    nativeState.permission = { granted: false, canAskAgain: false, accessPrivileges: 'none' };
    await (await createPhoneImportService()).importFromPicker();
    expect(listFileDirectories()).toEqual([
      'file:///documents/accounts/user/videos',
      'file:///documents/accounts/user/thumbnails',
    ]);
  });

  it('recognizes a video that is picked twice', async () => {
    nativeState.pickedAssets = [addNativeAsset()];
    const service = await createPhoneImportService();
    await service.importFromPicker();
    expect(await service.importFromPicker()).toMatchObject({
      importedClipIds: [],
      alreadyImportedCount: 1,
    });
  });
});
