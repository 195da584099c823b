import { z } from 'zod';

import { i18n } from '@/src/i18n';
import type { TrainingStyle, WeightUnit } from '@/src/types/library';

import { collapseWhitespace, countCodePoints } from './normalizeText';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_GOAL_LENGTH = 200;

function limitLength(schema: z.ZodString, minLength: number, maxLength: number): z.ZodString {
  return schema
    .refine((text) => countCodePoints(text) >= minLength, {
      error: () => i18n.t('auth:validation.tooShort', { count: minLength }),
    })
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: () => i18n.t('auth:validation.tooLong', { count: maxLength }),
    });
}

// Only the shape is checked here: zod's own pattern rejects addresses that the server accepts.
const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => i18n.t('auth:validation.email') });
const newPasswordSchema = limitLength(z.string(), MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH);
const codeSchema = z.string().regex(/^\d{6}$/, { error: () => i18n.t('auth:validation.code') });

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, { error: () => i18n.t('auth:validation.passwordRequired') }),
});
export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const reauthenticationSchema = signInSchema.pick({ password: true });
export const passwordResetRequestSchema = signInSchema.pick({ email: true });
export const passwordResetSchema = z.object({ code: codeSchema, password: newPasswordSchema });
export const emailVerificationSchema = z.object({ code: codeSchema });

export const profileSchema = z.object({
  displayName: limitLength(
    z.string().normalize('NFC').overwrite(collapseWhitespace),
    MIN_DISPLAY_NAME_LENGTH,
    MAX_DISPLAY_NAME_LENGTH,
  ),
  styles: z.array(z.custom<TrainingStyle>()),
  goals: limitLength(z.string().trim(), 0, MAX_GOAL_LENGTH),
  units: z.custom<WeightUnit>(),
});

export type ProfileValues = z.infer<typeof profileSchema>;
