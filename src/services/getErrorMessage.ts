import { ApiError, NetworkError } from '@/src/api/errors';
import { i18n } from '@/src/i18n';

/** Returns the text to show the user for any error. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return i18n.t('errors:network');
  if (!(error instanceof ApiError)) return i18n.t('errors:unexpected');
  return error.code === 'invalid_token' ? i18n.t('errors:signInAgain') : error.message;
}
