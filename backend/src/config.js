import { z } from 'zod';

export const DEFAULT_ACCOUNT_QUOTA_MB = 1024;
const MIN_AUTH_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const configSchema = databaseConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  AUTH_SECRET: z.string().min(MIN_AUTH_SECRET_LENGTH, `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`),
  LISTEN_HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(MAX_PORT).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  AUTH_REQUESTS_PER_IP: z.coerce.number().int().min(1).default(100),
  ACCOUNT_QUOTA_MB: z.coerce.number().int().min(1).default(DEFAULT_ACCOUNT_QUOTA_MB),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Throws an error that names every missing or invalid variable. It omits the values, which may be secrets. */
const parseEnvironment = (schema, environment) => {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const descriptions = result.error.issues.map(({ path: [name], message }) => `${name}: ${name in variables ? message : 'is not set'}`);
  throw new Error(`Invalid configuration. ${descriptions.join('; ')}`);
};

export const parseConfig = (environment) => parseEnvironment(configSchema, environment);

export const parseDatabaseConfig = (environment) => parseEnvironment(databaseConfigSchema, environment);
