import { z } from 'zod';
import { HOUR_MS } from '../values/dates';
import {
  companyCodeSchema,
  companySchema,
  counterSchema,
  MAX_PASSWORD_LENGTH,
  usernameSchema,
  userSchema,
} from './identity';

export const SESSION_IDLE_TIMEOUT_MS = 12 * HOUR_MS;

export const signInInputSchema = z.object({
  companyCode: companyCodeSchema,
  username: usernameSchema,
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
