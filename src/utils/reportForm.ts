import { z } from 'zod';

import { i18n } from '@/src/i18n';

import { createTextSchema } from './textSchemas';

export const MAX_REPORT_TEXT_LENGTH = 500;

export const REPORT_REASONS = ['spam', 'nudity', 'harassment', 'other'] as const;

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, i18n.t('feed:report.reasonRequired')),
  text: createTextSchema(MAX_REPORT_TEXT_LENGTH),
});

export type ReportValues = z.infer<typeof reportSchema>;
