import { VideoUnavailableError } from '@/src/device/errors';
import type { PhotoLibrary, PickedVideo, VideoAsset } from '@/src/device/photoLibrary';
import { getTemporaryPath } from '@/src/device/storagePaths';
import { getVideoFileExtension } from '@/src/utils/videoFileType';

import {
  findAccessibleAsset,
  findVideoFile,
  getAccessibleAssets,
  getVideoFile,
  isAssetReadable,
} from '@/dev/fakes/fakeAssets';
import { writeStoredFile } from '@/dev/fakes/fakeFileStorage';
import type { PhoneBackend } from '@/dev/fakes/phoneBackend';
import { type FakeAsset, sortAssetsNewestFirst } from '@/dev/fakes/phoneState';

/** An empty resource, which makes the player report an error as it does for a deleted asset. */
const UNPLAYABLE_URI = 'data:video/mp4,';

function toVideoAsset(backend: PhoneBackend, { id, file, recordedAtMs }: FakeAsset): VideoAsset {
  const { durationSec, width, height, modifiedAtMs } = file;
  const previewUri = backend.getFrameUri(file, durationSec / 2);
  return { id, recordedAtMs, modifiedAtMs, durationSec, width, height, previewUri };
}

/** Like the system picker, leaves a temporary copy that the app must keep or discard. */
function copyPickedAsset(backend: PhoneBackend, { id, file }: FakeAsset): PickedVideo {
  const { durationSec, width, height, sizeBytes } = file;
  const fileExtension = getVideoFileExtension(file.fileName);
  const uri = getTemporaryPath(`picked-${Math.random().toString(36).slice(2)}${fileExtension}`);
  writeStoredFile(backend, uri, { uri: backend.getOriginalUri(file), file });
  return { uri, candidateAssetId: id, fileExtension, sizeBytes, durationSec, width, height };
}

export function createFakePhotoLibrary(backend: PhoneBackend): PhotoLibrary {
  const { store, storedFiles } = backend;

  function listAllAssets(): VideoAsset[] {
    const assets = sortAssetsNewestFirst(getAccessibleAssets(store.getState()));
    return assets.map((asset) => toVideoAsset(backend, asset));
  }

  return {
    getAccess: async () => store.getState().photoAccess,
    async requestAccess() {
      if (store.getState().photoAccess === 'undetermined') store.setState({ photoAccess: 'full' });
      return store.getState().photoAccess;
    },
    async changeLimitedSelection() {
      const assets = await backend.showPicker(store.getState().limitedAssetIds);
      if (assets) store.setState({ limitedAssetIds: assets.map((asset) => asset.id) });
    },
    subscribe: (listener) =>
      store.subscribe((state, previous) => {
        const keys = ['assets', 'photoAccess', 'limitedAssetIds'] as const;
        if (keys.some((key) => state[key] !== previous[key])) listener();
      }),

    listAssets: async ({ offset, limit }) => listAllAssets().slice(offset, offset + limit),
    findAssets: async ({ field, minimum, maximum }) =>
      listAllAssets().filter((asset) => {
        const value = asset[field];
        return value !== null && value >= minimum && value <= maximum;
      }),
    async getAsset(assetId) {
      const asset = findAccessibleAsset(store.getState(), assetId);
      return asset ? toVideoAsset(backend, asset) : null;
    },
    getAssetSizeBytes: async (assetId) =>
      findAccessibleAsset(store.getState(), assetId)?.file.sizeBytes ?? null,
    async saveVideo(path) {
      const file = getVideoFile(backend, { kind: 'file', path });
      const { assets, limitedAssetIds } = store.getState();
      const id = `saved-${file.id}-${assets.length}`;
      store.setState({
        assets: [...assets, { id, file, recordedAtMs: file.recordedAtMs, isInCloud: false }],
        limitedAssetIds: [...limitedAssetIds, id],
      });
      return id;
    },

    async pickVideos() {
      const assets = (await backend.showPicker([])) ?? [];
      if (!assets.every((asset) => isAssetReadable(store.getState(), asset))) {
        throw new VideoUnavailableError('The picker could not copy every selected video');
      }
      return assets.map((asset) => copyPickedAsset(backend, asset));
    },
    readPickedBytes: async ({ uri }, offset, byteCount) =>
      backend.readBytes(getVideoFile(backend, { kind: 'file', path: uri }), offset, byteCount),
    async keepPickedVideo({ uri }, destinationPath) {
      const file = getVideoFile(backend, { kind: 'file', path: uri });
      writeStoredFile(backend, destinationPath, { uri: backend.getOriginalUri(file), file });
      storedFiles.delete(uri);
    },
    async discardPickedVideo({ uri }) {
      storedFiles.delete(uri);
    },

    getPlaybackUri(video) {
      const file = findVideoFile(backend, video);
      return file ? backend.getPlaybackUri(file) : UNPLAYABLE_URI;
    },
    createFallbackPlaybackUri: async (video) =>
      backend.getPlaybackUri(getVideoFile(backend, video)),
    async createThumbnail({ video, timeSec, destinationPath }) {
      const file =
        video.kind === 'remote'
          ? await backend.downloadFile({ url: video.url, destinationPath: 'rendition.mp4' })
          : getVideoFile(backend, video);
      if (file.width === 0) throw new VideoUnavailableError(`Cannot decode ${file.fileName}`);
      const uri = backend.getFrameUri(file, timeSec);
      writeStoredFile(backend, destinationPath, { uri, file: null });
    },
  };
}
