import { ApiError, NetworkError } from '@/src/api/errors';
import { DuplicateTagNameError } from '@/src/db/repositories/tagRepository';
import { i18n } from '@/src/i18n';

/** Returns the text to show the user for any error. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) return i18n.t('errors:network');
  if (error instanceof DuplicateTagNameError) {
    return i18n.t('tags:duplicateName', { name: error.existingTag.name });
  }
  if (!(error instanceof ApiError)) return i18n.t('errors:unexpected');
  return error.code === 'invalid_token' ? i18n.t('errors:signInAgain') : error.message;
}
