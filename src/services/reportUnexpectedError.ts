import { ApiError, NetworkError } from '@/src/api/errors';
import { DuplicateTagNameError } from '@/src/db/repositories/tagRepository';
import type { CrashReporter } from '@/src/device/crashReporter';
import { StorageFullError } from '@/src/device/errors';

/** The app retries these or explains them to the user; they indicate no defect. */
const EXPECTED_ERROR_TYPES = [ApiError, NetworkError, DuplicateTagNameError, StorageFullError];

export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (EXPECTED_ERROR_TYPES.some((errorType) => error instanceof errorType)) return;
  crashReporter.reportError(error);
}
