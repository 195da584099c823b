import type { DownloadRequest, UploadRequest } from '@/src/device/fileTransfer';

import type { FakeAsset, PhoneStore } from '@/dev/fakes/phoneState';
import type { MediaFile } from '@/dev/photo-library-server/mediaFile';

/** The subset of `Map` that localStorage can also provide. */
export interface KeyValueStore<Value> {
  get(key: string): Value | undefined;
  set(key: string, value: Value): void;
  delete(key: string): void;
  keys(): Iterable<string>;
}

/** An entry of the fake `FileStorage`. */
export interface StoredFile {
  uri: string;
  /** Null for a generated thumbnail. */
  file: MediaFile | null;
}

/** Everything in which the preview's fake phone differs from the one in unit tests. */
export interface PhoneBackend {
  store: PhoneStore;
  storedFiles: KeyValueStore<StoredFile>;
  secrets: KeyValueStore<string>;
  /** Resolves with null when the picker is dismissed. */
  showPicker(initialAssetIds: string[]): Promise<FakeAsset[] | null>;
  getOriginalUri(file: MediaFile): string;
  getPlaybackUri(file: MediaFile): string;
  getFrameUri(file: MediaFile, timeSec: number): string;
  readBytes(file: MediaFile, offset: number, byteCount: number): Promise<Uint8Array>;
  uploadFile(file: MediaFile, request: UploadRequest): Promise<{ status: number }>;
  downloadFile(request: DownloadRequest): Promise<MediaFile>;
  reportError(error: unknown): void;
}
