import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).max(200).default(20),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  PUSH_PROVIDER: z.enum(['expo']).optional(),
  EXPO_ACCESS_TOKEN: z.string().min(1).optional(),
});

export type Config = z.infer<typeof environmentSchema>;

/** Parses named settings, and throws one line that names each invalid one without quoting its value. */
export function parseSettings<Settings>(schema: z.ZodType<Settings>, values: unknown): Settings {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return parseSettings(environmentSchema, environment);
}
