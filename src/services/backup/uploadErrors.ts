import { ApiError, isTransientError, NetworkError } from '@/src/api/errors';
import { StorageFullError, VideoUnavailableError } from '@/src/device/errors';
import { BACKUP_FAILURE_CODES, type BackupFailureCode } from '@/src/types/backup';

/** The PUT to the object store failed, stalled or was rejected. */
export class TransferError extends Error {
  override readonly name = 'TransferError';
}

export function parseFailureCode(code: string | null): BackupFailureCode {
  return BACKUP_FAILURE_CODES.find((knownCode) => knownCode === code) ?? 'upload_failed';
}

/** Returns null for an error that indicates a defect. */
export function getFailureCode(error: unknown): BackupFailureCode | null {
  if (error instanceof TransferError) return 'storage_unreachable';
  if (error instanceof VideoUnavailableError) return 'video_unavailable';
  if (error instanceof StorageFullError) return 'device_storage_full';
  if (!(error instanceof ApiError)) return null;
  return error.code === 'storage_unavailable'
    ? 'storage_unreachable'
    : parseFailureCode(error.code);
}

/** Status 409 reports a missing or partial object, which another upload replaces. */
export function isPermanentRejection(error: unknown): boolean {
  return error instanceof ApiError && !isTransientError(error) && error.status !== 409;
}

/** Without the API no clip can upload, so this counts as being offline and not against one clip. */
export function isApiUnreachable(error: unknown): boolean {
  if (error instanceof ApiError)
    return error.status === 401 || error.code === 'service_unavailable';
  return error instanceof NetworkError;
}
