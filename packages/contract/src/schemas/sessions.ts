import { z } from 'zod';
import { normalizeDigits, normalizeText } from '../input/normalization';
import { HOUR_MS } from '../values/dates';
import { timestampSchema } from './common';
import {
  companyCodeSchema,
  companySchema,
  counterSchema,
  MAX_PASSWORD_LENGTH,
  newPasswordSchema,
  usernameSchema,
  userSchema,
} from './identity';

export const SESSION_IDLE_TIMEOUT_MS = 12 * HOUR_MS;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 15;

/** Names an account in a request that has no session. */
export const accountReferenceSchema = z.object({ companyCode: companyCodeSchema, username: usernameSchema });
export type AccountReference = z.infer<typeof accountReferenceSchema>;

export const signInInputSchema = accountReferenceSchema.extend({
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type SignInInput = z.infer<typeof signInInputSchema>;

/** The signed-in user, with the company and counter that they act for. */
export const actorSchema = z.object({
  user: userSchema,
  company: companySchema,
  counter: counterSchema.nullable(),
});
export type Actor = z.infer<typeof actorSchema>;

export const sessionSchema = actorSchema.extend({ token: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const passwordChangeInputSchema = z.object({
  currentPassword: signInInputSchema.shape.password,
  newPassword: newPasswordSchema,
});
export type PasswordChangeInput = z.infer<typeof passwordChangeInputSchema>;

export const passwordResetInputSchema = accountReferenceSchema.extend({
  code: z
    .string()
    .overwrite((code) => normalizeDigits(normalizeText(code)).replace(/[ -]/g, ''))
    .length(RESET_CODE_LENGTH)
    .regex(/^\d+$/, 'must contain only digits'),
  newPassword: newPasswordSchema,
});
export type PasswordResetInput = z.infer<typeof passwordResetInputSchema>;

export const resetCodeSchema = z.object({ code: z.string(), expiresAt: timestampSchema });
export type ResetCode = z.infer<typeof resetCodeSchema>;
