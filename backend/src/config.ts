import { existsSync } from 'node:fs';
import { isIP } from 'node:net';

import { z } from 'zod';

function createIntegerSchema(max: number) {
  const error = `must be an integer from 0 to ${max}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));
}

const isMailbox = (text: string) => z.regexes.html5Email.test(text.replace(/^[^<>]*<(.*)>$/, '$1'));

export const storageConfigSchema = z.object({ DATABASE_PATH: z.string(), MEDIA_DIRECTORY: z.string() });

export type StorageConfig = z.infer<typeof storageConfigSchema>;

export const serverConfigSchema = storageConfigSchema.extend({
  PORT: createIntegerSchema(65_535),
  SMTP_URL: z
    .string()
    .pipe(z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' })),
  MAIL_FROM: z.string().refine(isMailbox, 'must be an address, such as "Midmak <no-reply@example.com>"'),
  HOST: z
    .string()
    .refine((host) => host === 'localhost' || isIP(host) > 0, 'must be an IP address')
    .optional(),
  TRUSTED_PROXY_COUNT: createIntegerSchema(10).default(0),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
});

/** Throws an error that names every missing or invalid setting. It omits values, since SMTP_URL holds a password. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const settings = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(settings), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'));
}

/** Reads the process environment, and a .env file in the working directory for the settings that it lacks. */
export function loadConfig<Config>(schema: z.ZodType<Config>): Config {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return parseConfig(schema, process.env);
}
