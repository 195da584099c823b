import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Asset, AssetField, type AssetMetadata, MediaType, Query } from 'expo-media-library';
import { Platform } from 'react-native';

import type { LocalVideo } from '@/src/device/localVideo';
import {
  deleteIfExists,
  getStoredFile,
  prepareTemporaryFile,
  toVideoError,
} from '@/src/device/phone/phoneFiles';
import type { AssetFilter, AssetRange, VideoAsset } from '@/src/device/photoLibrary';
import { getVideoFileExtension } from '@/src/utils/videoFileType';

function toVideoAsset(metadata: Omit<AssetMetadata, 'mediaType' | 'isFavorite'>): VideoAsset {
  return {
    id: metadata.id,
    recordedAtMs: metadata.creationTime,
    modifiedAtMs: metadata.modificationTime,
    durationSec: (metadata.duration ?? 0) / 1000,
    width: metadata.width ?? 0,
    height: metadata.height ?? 0,
    previewUri: metadata.id,
  };
}

function queryVideos(): Query {
  return new Query().eq(AssetField.MEDIA_TYPE, MediaType.VIDEO);
}

export async function listAssets({ offset, limit }: AssetRange): Promise<VideoAsset[]> {
  const query = queryVideos().orderBy({ key: AssetField.CREATION_TIME, ascending: false });
  return (await query.offset(offset).limit(limit).exeForMetadata()).map(toVideoAsset);
}

export async function findAssets({ field, minimum, maximum }: AssetFilter): Promise<VideoAsset[]> {
  const nativeField = field === 'durationSec' ? AssetField.DURATION : AssetField.CREATION_TIME;
  // Predicates take integers. Durations are milliseconds on Android, but seconds on iOS.
  const scale = field === 'durationSec' && Platform.OS === 'android' ? 1000 : 1;
  const rows = await queryVideos()
    .gte(nativeField, Math.floor(minimum * scale))
    .lte(nativeField, Math.ceil(maximum * scale))
    .exeForMetadata();
  return rows.map(toVideoAsset);
}

/** Uses the individual getters, because on iOS `getInfo` downloads the original from iCloud. */
export async function getAsset(id: string): Promise<VideoAsset | null> {
  try {
    // An instance caches its lookup, so only a new one notices a deletion.
    const asset = new Asset(id);
    // On Android, only `getFilename` rejects for a missing row; other getters return null.
    const filename = await asset.getFilename();
    const [creationTime, modificationTime, duration, shape] = await Promise.all([
      asset.getCreationTime(),
      asset.getModificationTime(),
      asset.getDuration(),
      asset.getShape(),
    ]);
    const { width, height } = shape ?? { width: null, height: null };
    return toVideoAsset({ id, filename, creationTime, modificationTime, duration, width, height });
  } catch {
    // A rejection is the only way in which the module reports a deleted or inaccessible asset.
    return null;
  }
}

export async function getAssetSizeBytes(assetId: string): Promise<number | null> {
  return Platform.OS === 'android' ? new File(assetId).size : null;
}

/** An asset's id is its `ph://` or `content://` URI. Its `file://` path is not readable on iOS. */
export function getVideoUri(video: LocalVideo): string {
  return video.kind === 'asset' ? video.assetId : getStoredFile(video.path).uri;
}

/** Copies an iOS asset to a temporary file, from iCloud if necessary. The caller deletes the file. */
export async function exportAsset(assetId: string): Promise<File> {
  let file: File | undefined;
  try {
    file = prepareTemporaryFile(getVideoFileExtension(await new Asset(assetId).getFilename()));
    // Only the legacy API reads `ph://`.
    await copyAsync({ from: assetId, to: file.uri });
    return file;
  } catch (cause) {
    const error = toVideoError(cause);
    if (file) deleteIfExists(file);
    throw error;
  }
}
