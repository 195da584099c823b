import type { Schemas } from './types';

/** The server answered with a status outside 200-299. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string[]>;
  readonly existingId: string | undefined;

  constructor(status: number, body: Schemas['ApiError']) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
    this.existingId = body.existingId;
  }
}

/** No answer came from the API: the connection failed, timed out or ended at a proxy. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

/** Returns true if the same request can succeed later, after signing in again if necessary. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) return error.status >= 500 || [401, 429].includes(error.status);
  return error instanceof NetworkError;
}

/** Returns true if the server no longer lets this user see the requested clip or collection. */
export function isAccessDenied(error: unknown): boolean {
  return error instanceof ApiError && error.status === 403;
}
