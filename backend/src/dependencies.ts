import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { systemClock, type Clock } from './clock';
import type { ServerConfig } from './config/serverConfig';
import { createPool } from './database/pool';
import { createLogger } from './logger';
import type { LanguageModel } from './services/ai/languageModel';
import type { AppleTokenClient } from './services/auth/appleTokenClient';
import type { IdentityProviders } from './services/auth/identityToken';
import type { PurchaseVerifier } from './services/subscription/purchaseVerifier';

/** The dependencies that every entry point builds the same way. */
interface ServerDependencies {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  /** Requests per account, or per address for guests. */
  rateLimitPerMinute: number;
  /** Model requests per account, or per address for guests. */
  llmRateLimitPerHour: number;
  /** Model requests of all guests together. */
  llmGuestRateLimitPerHour: number;
  /** A URL that contains `{coverId}`. */
  coverUrlTemplate: string | null;
}

/** What an entry point passes to `createApp`. Each module picks the fields that it needs. */
export interface AppDependencies extends ServerDependencies {
  identityProviders: IdentityProviders;
  appleTokenClient: AppleTokenClient;
  languageModel: LanguageModel;
  purchaseVerifier: PurchaseVerifier;
  /** The HMAC key that signs access tokens and derives rotated refresh tokens. */
  tokenSigningSecret: string;
}

export function createServerDependencies(
  config: ServerConfig,
  logger: Logger = createLogger(config.LOG_LEVEL),
): ServerDependencies {
  const poolOptions = {
    databaseUrl: config.DATABASE_URL,
    poolSize: config.DATABASE_POOL_SIZE,
    statementTimeoutMs: config.DATABASE_STATEMENT_TIMEOUT_MS,
  };
  return {
    pool: createPool(poolOptions, logger),
    clock: systemClock,
    logger,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    rateLimitPerMinute: config.RATE_LIMIT_PER_MINUTE,
    llmRateLimitPerHour: config.LLM_RATE_LIMIT_PER_HOUR,
    llmGuestRateLimitPerHour: config.LLM_GUEST_RATE_LIMIT_PER_HOUR,
    coverUrlTemplate: config.COVER_URL_TEMPLATE ?? null,
  };
}
