/** A file that the photo-library server holds. Duration and dimensions are 0 if it is not a video. */
export interface MediaFile {
  id: string;
  fileName: string;
  sizeBytes: number;
  durationSec: number;
  /** Pixels as displayed, after rotation. */
  width: number;
  height: number;
  recordedAtMs: number | null;
  modifiedAtMs: number | null;
}

export interface MediaCatalog {
  samples: MediaFile[];
  /** The videos in `DEV_PHOTO_LIBRARY_DIRECTORY`. */
  directoryFiles: MediaFile[];
}
