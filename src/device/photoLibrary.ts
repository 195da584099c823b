import type { LocalVideo } from '@/src/device/localVideo';

/** `undetermined` and `denied` mean the same as in `PermissionStatus`. */
export type PhotoLibraryAccess = 'undetermined' | 'full' | 'limited' | 'denied';

/** Each is 0 when the system does not know it. */
export interface VideoProperties {
  durationSec: number;
  /** Pixels as displayed, after rotation. */
  width: number;
  height: number;
}

export interface VideoAsset extends VideoProperties {
  /** Valid on this device only. */
  id: string;
  /** Milliseconds since the Unix epoch. */
  recordedAtMs: number | null;
  modifiedAtMs: number | null;
  /** A source from which expo-image renders a still frame. */
  previewUri: string;
}

/** A temporary copy made by the system picker. Pass it to `keepPickedVideo` or `discardPickedVideo`. */
export interface PickedVideo extends VideoProperties {
  uri: string;
  /** The asset that the picker's result points to. It is unverified and may not resolve. */
  candidateAssetId: string | null;
  /** Lower case, with the leading period. */
  fileExtension: string;
  sizeBytes: number;
}

export interface AssetRange {
  offset: number;
  limit: number;
}

/** Inclusive bounds, which the system may widen to the next whole unit. */
export interface AssetFilter {
  field: 'recordedAtMs' | 'durationSec';
  minimum: number;
  maximum: number;
}

export type ThumbnailSource = LocalVideo | { kind: 'remote'; url: string };

export interface ThumbnailRequest {
  video: ThumbnailSource;
  timeSec: number;
  /** A `FileStorage` path; an existing file is replaced. */
  destinationPath: string;
}

export interface PhotoLibrary {
  getAccess(): Promise<PhotoLibraryAccess>;
  requestAccess(): Promise<PhotoLibraryAccess>;
  /** Lets the user change which videos limited access covers. */
  changeLimitedSelection(): Promise<void>;
  /** Reports that the assets or the access to them may have changed. */
  subscribe(listener: () => void): () => void;

  /** Lists accessible videos, newest first. Requires full or limited access. */
  listAssets(range: AssetRange): Promise<VideoAsset[]>;
  /** Lists the accessible videos that match `filter`. Requires full or limited access. */
  findAssets(filter: AssetFilter): Promise<VideoAsset[]>;
  /** Returns null for a deleted asset and for an inaccessible one: the system does not tell them apart. */
  getAsset(assetId: string): Promise<VideoAsset | null>;
  /** Returns null on iOS, which reports no size without exporting the video. */
  getAssetSizeBytes(assetId: string): Promise<number | null>;
  /** Adds the `FileStorage` file at `path` to the photo library and returns the new asset's id. */
  saveVideo(path: string): Promise<string>;

  /** Opens the system picker, which needs no access. Returns an empty array when it is dismissed. */
  pickVideos(): Promise<PickedVideo[]>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readPickedBytes(video: PickedVideo, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Moves the temporary copy to the `FileStorage` path `destinationPath`. */
  keepPickedVideo(video: PickedVideo, destinationPath: string): Promise<void>;
  /** Deletes the temporary copy, unless it was kept. */
  discardPickedVideo(video: PickedVideo): Promise<void>;

  /** Returns the source to pass to the video player's `replaceAsync`. */
  getPlaybackUri(video: LocalVideo): string;
  /**
   * Returns the source to try when the player rejects `getPlaybackUri`, as it does for iOS
   * slow-motion assets. Rejects with `VideoUnavailableError` or `StorageFullError`.
   */
  createFallbackPlaybackUri(video: LocalVideo): Promise<string>;
  /** Writes a small upright JPEG. Rejects with `VideoUnavailableError` or `StorageFullError`. */
  createThumbnail(request: ThumbnailRequest): Promise<void>;
}

export function canReadAssets(access: PhotoLibraryAccess): boolean {
  return access === 'full' || access === 'limited';
}
