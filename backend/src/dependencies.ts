import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { LanguageModel } from './services/ai/languageModel';
import type { PurchaseVerifier } from './services/subscription/purchaseVerifier';

/** What an entry point passes to `createApp`. Each module picks the fields that it needs. */
export interface AppDependencies {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  languageModel: LanguageModel;
  purchaseVerifier: PurchaseVerifier;
  /** The HMAC key of access tokens. */
  tokenSigningSecret: string;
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
