import { VideoUnavailableError } from '@/src/device/errors';
import type { LocalVideo } from '@/src/device/localVideo';

import type { PhoneBackend } from '@/dev/fakes/phoneBackend';
import type { FakeAsset, PhoneState } from '@/dev/fakes/phoneState';
import type { MediaFile } from '@/dev/photo-library-server/mediaFile';

export function getAccessibleAssets(state: PhoneState): FakeAsset[] {
  if (state.photoAccess === 'full') return state.assets;
  if (state.photoAccess !== 'limited') return [];
  return state.assets.filter((asset) => state.limitedAssetIds.includes(asset.id));
}

export function findAccessibleAsset(state: PhoneState, assetId: string): FakeAsset | undefined {
  return getAccessibleAssets(state).find((asset) => asset.id === assetId);
}

export function isAssetReadable(state: PhoneState, asset: FakeAsset): boolean {
  return !asset.isInCloud || state.network !== 'offline';
}

export function findVideoFile(backend: PhoneBackend, video: LocalVideo): MediaFile | null {
  if (video.kind === 'file') return backend.storedFiles.get(video.path)?.file ?? null;
  const state = backend.store.getState();
  const asset = findAccessibleAsset(state, video.assetId);
  return asset && isAssetReadable(state, asset) ? asset.file : null;
}

export function getVideoFile(backend: PhoneBackend, video: LocalVideo): MediaFile {
  const file = findVideoFile(backend, video);
  if (!file) throw new VideoUnavailableError(`Cannot read video=${JSON.stringify(video)}`);
  return file;
}
