import { File, FileMode } from 'expo-file-system';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';
import { getAssetContentUriAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import { deleteIfExists, getPickerDirectory, toVideoError } from '@/src/device/phone/phoneFiles';
import type { PickedVideo } from '@/src/device/photoLibrary';
import { getVideoFileExtension } from '@/src/utils/videoFileType';

/** The picker copies the whole selection before it returns: about 6 GB for 30 typical videos. */
const SELECTION_LIMIT = 30;

async function getCandidateAssetId({
  assetId,
  fileName,
}: ImagePickerAsset): Promise<string | null> {
  if (Platform.OS === 'ios') return assetId ? `ph://${assetId}` : null;
  // Android's Photo Picker yields no id, but names each file `<MediaStore id>.mp4`.
  const mediaStoreId = /^(\d+)(\.\w+)?$/.exec(assetId ?? fileName ?? '')?.[1];
  // The lookup rejects when the id is unknown or inaccessible, which leaves the video unresolved.
  return mediaStoreId ? getAssetContentUriAsync(mediaStoreId).catch(() => null) : null;
}

async function toPickedVideo(asset: ImagePickerAsset): Promise<PickedVideo> {
  return {
    uri: asset.uri,
    candidateAssetId: await getCandidateAssetId(asset),
    fileExtension: getVideoFileExtension(asset.fileName ?? asset.uri),
    sizeBytes: new File(asset.uri).size,
    durationSec: (asset.duration ?? 0) / 1000,
    width: asset.width,
    height: asset.height,
  };
}

function listPickerFileUris(): string[] {
  const directory = getPickerDirectory();
  return directory.exists ? directory.list().map((entry) => entry.uri) : [];
}

export async function pickVideos(): Promise<PickedVideo[]> {
  // These belong to an import that is still running.
  const earlierUris = listPickerFileUris();
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['videos'],
      allowsMultipleSelection: true,
      selectionLimit: SELECTION_LIMIT,
      shouldDownloadFromNetwork: true,
      // Together, these two prevent transcoding on iOS.
      videoExportPreset: VideoExportPreset.Passthrough,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return await Promise.all((assets ?? []).map(toPickedVideo));
  } catch (cause) {
    const error = toVideoError(cause);
    // One failure rejects the whole selection and leaves the copies made until then.
    const abandonedUris = listPickerFileUris().filter((uri) => !earlierUris.includes(uri));
    abandonedUris.forEach((uri) => deleteIfExists(new File(uri)));
    throw error;
  }
}

/** Uses a handle, because `File.slice` reads the entire file into memory. */
export async function readPickedBytes(
  video: PickedVideo,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  const handle = new File(video.uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(Math.max(0, Math.min(byteCount, video.sizeBytes - offset)));
  } finally {
    handle.close();
  }
}
