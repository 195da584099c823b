import { ApiError } from '@/src/api/errors';

/** True if the server no longer lets this user see the requested clip or collection. */
export function isAccessDenied(error: unknown): boolean {
  return error instanceof ApiError && error.status === 403;
}
