/** A local video is deleted, inaccessible, undecodable, or offloaded to iCloud while offline. */
export class VideoUnavailableError extends Error {
  override name = 'VideoUnavailableError';
}

/** A write failed because the device has no free space. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';
}
