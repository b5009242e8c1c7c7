import { z } from 'zod';
import { parseSettings } from '../config';

const smtpConfigSchema = z
  .object({
    SMTP_HOST: z.union([z.hostname(), z.ipv6()], 'must be a host name or an IP address'),
    SMTP_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
    SMTP_SECURITY: z.enum(['starttls', 'tls', 'none']).default('starttls'),
    SMTP_USERNAME: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    SMTP_FROM: z.email('must be an email address'),
  })
  .refine((config) => (config.SMTP_USERNAME === undefined) === (config.SMTP_PASSWORD === undefined), {
    path: ['SMTP_PASSWORD'],
    message: 'must be set together with SMTP_USERNAME',
  });

export type SmtpConfig = z.infer<typeof smtpConfigSchema>;

/** Returns null if no SMTP variable is set, and throws if they are incomplete. An empty variable counts as unset. */
export function readSmtpConfig(environment: NodeJS.ProcessEnv): SmtpConfig | null {
  const settings = Object.entries(environment).filter(
    ([name, value]) => name in smtpConfigSchema.shape && value !== '',
  );
  return settings.length === 0 ? null : parseSettings(smtpConfigSchema, Object.fromEntries(settings));
}
