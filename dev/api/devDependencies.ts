import { systemClock } from '../../backend/src/clock';
import { createPool } from '../../backend/src/database/pool';
import type { AppDependencies } from '../../backend/src/dependencies';
import { createLogger } from '../../backend/src/logger';
import { createFakeLanguageModel } from './fakeLanguageModel';

const DEV_RATE_LIMIT = 1_000_000;

/** A real pool on `databaseUrl`, with a fake for every other service. */
export function createDevDependencies(
  databaseUrl: string,
  overrides: Partial<AppDependencies> = {},
): AppDependencies {
  const logger = overrides.logger ?? createLogger('warn');
  return {
    pool: createPool(
      { databaseUrl, poolSize: 10, statementTimeoutMs: 10_000 },
      logger,
    ),
    clock: systemClock,
    logger,
    languageModel: createFakeLanguageModel(),
    purchaseVerifier: { verifyPurchase: async () => null },
    tokenSigningSecret: 'dev-only',
    trustedProxyCount: 0,
    rateLimitPerMinute: DEV_RATE_LIMIT,
    llmRateLimitPerHour: DEV_RATE_LIMIT,
    llmGuestRateLimitPerHour: DEV_RATE_LIMIT,
    coverUrlTemplate: null,
    ...overrides,
  };
}
