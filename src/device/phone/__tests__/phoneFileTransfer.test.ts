import './support/installMediaMocks';

import { StorageFullError, VideoUnavailableError } from '@/src/device/errors';
import { phoneFileTransfer } from '@/src/device/phone/phoneFileTransfer';

import { File, runUpload } from './support/mockFileSystem';
import {
  addNativeAsset,
  listFileUris,
  nativeState,
  PLATFORMS,
  resetNativeState,
} from './support/nativeState';

const uploadRequest = {
  url: 'https://store.example/object',
  headers: { 'Content-Type': 'video/mp4' },
  sessionType: 'foreground' as const,
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};
const downloadRequest = { url: 'https://store.example/poster', destinationPath: 'posters/a.jpg' };

function stageAsset(assetId = addNativeAsset().id) {
  return phoneFileTransfer.stageVideo({ kind: 'asset', assetId });
}

describe.each(PLATFORMS)('file transfer on %s', (platform) => {
  beforeEach(() => {
    resetNativeState(platform);
    runUpload.mockResolvedValue({ status: 200 });
  });

  it("describes the original's size and type", async () => {
    const contentType = { ios: 'video/quicktime', android: 'video/mp4' }[platform];
    expect(await stageAsset()).toMatchObject({ sizeBytes: 5000, contentType });
  });

  it('sends a PUT from a source that the platform can upload', async () => {
    await (await stageAsset()).upload(uploadRequest);
    const { url, headers, sessionType, signal } = uploadRequest;
    expect(runUpload).toHaveBeenCalledWith(
      expect.stringMatching({ ios: /^file:/, android: /^content:/ }[platform]),
      url,
      expect.objectContaining({ httpMethod: 'PUT', headers, sessionType, signal }),
    );
  });

  it('reports upload progress', async () => {
    await (await stageAsset()).upload(uploadRequest);
    runUpload.mock.calls[0][2].onProgress({ bytesSent: 1000, totalBytes: 5000 });
    expect(uploadRequest.onProgress).toHaveBeenCalledWith({
      transferredBytes: 1000,
      totalBytes: 5000,
    });
  });

  it('resolves with a non-2xx status', async () => {
    runUpload.mockResolvedValue({ status: 403, body: 'Expired' });
    expect(await (await stageAsset()).upload(uploadRequest)).toEqual({ status: 403 });
  });

  it('leaves no staging file after an interrupted upload is released', async () => {
    runUpload.mockRejectedValue(new Error('Connection lost'));
    const video = await stageAsset();
    await expect(video.upload(uploadRequest)).rejects.toThrow('Connection lost');
    await video.release();
    expect(listFileUris()).toEqual([]);
  });

  it('keeps an app-owned copy when it is released', async () => {
    nativeState.files.set('file:///documents/videos/a.mp4', new Uint8Array(9));
    await (await phoneFileTransfer.stageVideo({ kind: 'file', path: 'videos/a.mp4' })).release();
    expect(listFileUris()).toEqual(['file:///documents/videos/a.mp4']);
  });

  it('rejects a deleted asset', async () => {
    const { id } = addNativeAsset();
    nativeState.assets = [];
    await expect(stageAsset(id)).rejects.toThrow(VideoUnavailableError);
  });

  it('downloads into the document directory', async () => {
    File.downloadFileAsync.mockImplementation(async (_url, file: File) => file.create());
    await phoneFileTransfer.downloadFile(downloadRequest);
    expect(listFileUris()).toEqual(['file:///documents/posters/a.jpg']);
  });

  it('leaves no partial file after a failed download', async () => {
    File.downloadFileAsync.mockImplementation(async (_url, file: File) => {
      file.create();
      throw new Error('Connection lost');
    });
    await expect(phoneFileTransfer.downloadFile(downloadRequest)).rejects.toThrow(
      'Connection lost',
    );
    expect(listFileUris()).toEqual([]);
  });
});

it('reports a full disk when iOS cannot write the staging file', async () => {
  resetNativeState('ios');
  nativeState.availableDiskSpace = 0;
  await expect(stageAsset()).rejects.toThrow(StorageFullError);
});
