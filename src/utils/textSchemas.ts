import { z } from 'zod';

import { i18n } from '@/src/i18n';
import { collapseWhitespace, countCodePoints } from '@/src/utils/normalizeText';

/** Trimmed text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, i18n.t('forms:tooLong', { maxLength }));
}

/** A required, single-line name of at most `maxLength` code points. */
export function createNameSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, i18n.t('forms:nameRequired'))
    .pipe(createTextSchema(maxLength));
}
