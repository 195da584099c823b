export const BACKUP_FAILURE_CODES = [
  'storage_unreachable',
  'video_unavailable',
  'device_storage_full',
  'clip_too_large',
  'clip_too_long',
  'quota_exceeded',
  'not_a_video',
  'video_truncated',
  'processing_failed',
  'upload_failed',
] as const;

export type BackupFailureCode = (typeof BACKUP_FAILURE_CODES)[number];

export interface UploadJob {
  clipId: string;
  isShared: boolean;
  /** Counts failed attempts. An interruption, such as leaving Wi-Fi, is not one. */
  attemptCount: number;
  /** True once a transfer has begun, so the server may hold the video without having said so. */
  wasStarted: boolean;
  allowsMobileData: boolean;
}

/** Selects the jobs that the current settings and network allow. */
export interface UploadJobFilter {
  includesUnshared: boolean;
  requiresMobileDataConsent: boolean;
}

export interface BackupCounts {
  /** Clips that this device has yet to upload, the active one included. */
  queuedCount: number;
  /** Those of `queuedCount` that have failed at least once. */
  retryingCount: number;
  processingCount: number;
  failedCount: number;
}

export interface UploadProgress {
  activeClipId: string | null;
  /** The sent fraction of the active clip, from 0 to 1 in steps of 0.01. */
  fraction: number;
  /** The clips uploaded since the queue was last idle. */
  uploadedCount: number;
}
