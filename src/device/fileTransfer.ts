import type { LocalVideo } from '@/src/device/localVideo';

export interface TransferProgress {
  transferredBytes: number;
  totalBytes: number;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /**
   * On iOS, a `background` upload survives suspension, but may use mobile data and retries an
   * unreachable server without rejecting. Android ignores this field.
   */
  sessionType: 'foreground' | 'background';
  signal: AbortSignal;
  onProgress(progress: TransferProgress): void;
}

/** The original bytes of a local video, ready to send. */
export interface StagedVideo {
  sizeBytes: number;
  contentType: string;
  /**
   * Sends one PUT and resolves with its HTTP status, also when that is not 2xx. Rejects on a
   * connection failure and on abort; `signal.aborted` distinguishes them.
   */
  upload(request: UploadRequest): Promise<{ status: number }>;
  /** Deletes the staging file, if there is one. Never touches the source video. */
  release(): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  /** A `FileStorage` path; an existing file is replaced. */
  destinationPath: string;
  signal?: AbortSignal;
  onProgress?(progress: TransferProgress): void;
}

export interface FileTransfer {
  /**
   * iOS copies an asset to a staging file first, so stage one video at a time and always call
   * `release`. Rejects with `VideoUnavailableError` or `StorageFullError`.
   */
  stageVideo(video: LocalVideo): Promise<StagedVideo>;
  /** Rejects on a non-2xx status, and with `StorageFullError`. A failure leaves no partial file. */
  downloadFile(request: DownloadRequest): Promise<void>;
}
