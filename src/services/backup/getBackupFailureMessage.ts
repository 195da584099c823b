import { i18n } from '@/src/i18n';

import { parseFailureCode } from './uploadErrors';

export function getBackupFailureMessage(failureCode: string | null): string {
  return i18n.t(`backup:failure.${parseFailureCode(failureCode)}`);
}
