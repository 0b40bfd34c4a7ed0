import { z } from 'zod';
import { databaseUrlSchema, httpUrlSchema } from './environment';

const integerSchema = z.coerce.number('must be an integer').int();
const positiveIntegerSchema = integerSchema.min(1, 'must be >= 1');

/** The variables that need no external account. */
export const serverConfigSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  DATABASE_STATEMENT_TIMEOUT_MS: positiveIntegerSchema.default(10_000),
  HOST: z.string().optional(),
  PORT: integerSchema
    .min(0, 'must be >= 0')
    .max(65_535, 'must be <= 65535')
    .default(3001),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUSTED_PROXY_COUNT: integerSchema.min(0, 'must be >= 0').default(0),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(300),
  LLM_RATE_LIMIT_PER_HOUR: positiveIntegerSchema.default(30),
  LLM_GUEST_RATE_LIMIT_PER_HOUR: positiveIntegerSchema.default(600),
  COVER_URL_TEMPLATE: httpUrlSchema
    .includes('{coverId}', 'must contain {coverId}')
    .optional(),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;
