import { ApiError, NetworkError } from '@/src/api/errors';
import type { CrashReporter } from '@/src/device/crashReporter';

/** Reports `error` unless it is a failed request, which the app retries or shows to the user. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (error instanceof ApiError || error instanceof NetworkError) return;
  crashReporter.reportError(error);
}
