export type WeightUnit = 'kg' | 'lb';

/** Progress of a clip's video from this device to the cloud. */
export type BackupState = 'local' | 'queued' | 'uploading' | 'backedUp' | 'failed';

/** State of a clip's video on the server, as of the last pull. */
export type CloudState = 'none' | 'processing' | 'backedUp' | 'failed';

type ModerationState = 'visible' | 'underReview' | 'removed';

/**
 * Whether this device can read a clip's video.
 * - `missing`: the asset was deleted from the photo library.
 * - `accessRequired`: limited or denied library access hides the asset.
 * - `otherDevice`: the clip arrived by sync and matches no local asset.
 */
export type LocalAvailability = 'available' | 'missing' | 'accessRequired' | 'otherDevice';

export type CollectionKind = 'highlight' | 'transformation';

export type TrainingStyle = 'crossfit' | 'powerlifting' | 'bodybuilding' | 'olympicLifting';

export interface ClipTag {
  id: string;
  name: string;
}

export interface ExerciseTag extends ClipTag {
  builtIn: boolean;
}

/** Properties of the video, read at import. */
export interface ClipMetadata {
  fingerprint: string | null;
  /** ISO 8601 in UTC with milliseconds, as `Date.toISOString` returns it, so it sorts as text. */
  recordedAt: string;
  durationSec: number;
  width: number | null;
  height: number | null;
}

/** Fields that the user edits. They are synchronized across devices. */
export interface ClipDetails {
  /** `YYYY-MM-DD`. */
  sessionDate: string;
  isDateEstimated: boolean;
  isPR: boolean;
  isFavorite: boolean;
  liked: boolean;
  /** In `weightUnit`, as entered. Both are null, or neither. */
  weight: number | null;
  weightUnit: WeightUnit | null;
  reps: number | null;
  note: string;
  /** Both trim bounds are null, or neither. */
  trimStartSec: number | null;
  trimEndSec: number | null;
}

/** Fields that are valid on this device only and never reach the server. */
export interface ClipLocalFields {
  localAssetId: string | null;
  /** Relative path of the app-owned copy of a video that resolved to no asset. */
  localFilePath: string | null;
  localAvailability: LocalAvailability;
  /** Relative path. */
  thumbnailPath: string | null;
  backupState: BackupState;
  backupFailureCode: string | null;
}

/** Fields that only the server changes. */
interface ClipServerFields {
  cloudState: CloudState;
  shared: boolean;
  isSharedDirectly: boolean;
  /** Null until friends can play the clip. */
  sharedAt: string | null;
  moderationState: ModerationState;
}

export interface Clip extends ClipMetadata, ClipDetails, ClipLocalFields, ClipServerFields {
  id: string;
  /** Built-in tags first, then by name. */
  tags: ClipTag[];
  existsOnServer: boolean;
}

export type NewClip = Pick<Clip, 'id' | 'recordedAt' | 'sessionDate' | 'durationSec'> &
  Partial<Omit<Clip, 'tags'>> & { tagIds?: readonly string[] };

/** An edit. An omitted or undefined field keeps its stored value. */
export interface ClipChanges extends Partial<ClipDetails & ClipMetadata> {
  addTagIds?: string[];
  removeTagIds?: string[];
}

export interface Collection {
  id: string;
  name: string;
  kind: CollectionKind;
  /** In playback order. */
  clipIds: string[];
  shared: boolean;
  /** ISO 8601 in UTC. */
  updatedAt: string;
  existsOnServer: boolean;
}

export type NewCollection = Pick<Collection, 'id' | 'name' | 'kind' | 'clipIds'>;

export interface CollectionChanges {
  name?: string;
  addClipIds?: string[];
  removeClipIds?: string[];
  clipOrder?: string[];
}
