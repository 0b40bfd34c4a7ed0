import {
  normalizeEnvironment,
  parseEnvironment,
} from '../../backend/src/config/environment';
import {
  serverConfigSchema,
  type ServerConfig,
} from '../../backend/src/config/serverConfig';
import {
  createServerDependencies,
  type AppDependencies,
} from '../../backend/src/dependencies';
import { DEV_DATABASE_URL } from './databases';
import { devIdentityProviders, fakeAppleTokenClient } from './devIdentity';
import { createFakeLanguageModel } from './fakeLanguageModel';
import { createFakePurchaseVerifier } from './fakePurchaseVerifier';

/** Out of reach for a test suite or a benchmark, whose requests all come from one address. */
const RATE_LIMIT = '1000000';

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: DEV_DATABASE_URL,
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
  RATE_LIMIT_PER_MINUTE: RATE_LIMIT,
  LLM_RATE_LIMIT_PER_HOUR: RATE_LIMIT,
  LLM_GUEST_RATE_LIMIT_PER_HOUR: RATE_LIMIT,
};

export function loadDevConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(serverConfigSchema, {
    ...DEFAULT_ENVIRONMENT,
    ...normalizeEnvironment(environment),
  });
}

/** A real database pool, with a fake for every other service. */
export function createDevDependencies(
  config: ServerConfig,
  overrides: Partial<AppDependencies> = {},
): AppDependencies {
  return {
    ...createServerDependencies(config, overrides.logger),
    identityProviders: devIdentityProviders,
    appleTokenClient: fakeAppleTokenClient,
    languageModel: createFakeLanguageModel(),
    purchaseVerifier: createFakePurchaseVerifier(),
    // Constant, so that a restart signs nobody out, and shorter than production accepts.
    tokenSigningSecret: 'dev-only',
    ...overrides,
  };
}
