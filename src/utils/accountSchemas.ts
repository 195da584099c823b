import { z } from 'zod';

import { i18n } from '@/src/i18n';
import type { TrainingStyle, WeightUnit } from '@/src/types/library';

import { collapseWhitespace, countCodePoints } from './normalizeText';
import { createTextSchema } from './textSchemas';

export const MIN_PASSWORD_LENGTH = 8;
const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_GOAL_LENGTH = 200;

function requireMinLength(minLength: number): z.core.$ZodCheck<string> {
  const message = i18n.t('auth:validation.tooShort', { count: minLength });
  return z.refine<string>((text) => countCodePoints(text) >= minLength, message);
}

// Only the shape is checked here: zod's own pattern rejects addresses that the server accepts.
const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, i18n.t('auth:validation.email'));
const newPasswordSchema = z.string().check(requireMinLength(MIN_PASSWORD_LENGTH));
const codeSchema = z.string().regex(/^\d{6}$/, i18n.t('auth:validation.code'));

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, i18n.t('auth:validation.passwordRequired')),
});
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const reauthenticationSchema = signInSchema.pick({ password: true });
export const passwordResetRequestSchema = signInSchema.pick({ email: true });
export const passwordResetSchema = z.object({ code: codeSchema, password: newPasswordSchema });
export const emailVerificationSchema = z.object({ code: codeSchema });

export const profileSchema = z.object({
  displayName: z
    .string()
    .normalize('NFC')
    .overwrite(collapseWhitespace)
    .check(requireMinLength(MIN_DISPLAY_NAME_LENGTH))
    .pipe(createTextSchema(MAX_DISPLAY_NAME_LENGTH)),
  styles: z.array(z.custom<TrainingStyle>()),
  goals: createTextSchema(MAX_GOAL_LENGTH),
  units: z.custom<WeightUnit>(),
});

export type ProfileValues = z.infer<typeof profileSchema>;
