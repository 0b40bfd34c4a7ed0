import { generateKeyPairSync } from 'node:crypto';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** A valid value for each variable that production requires. */
export const PRODUCTION_ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.invalid/reading_focus',
  PUBLIC_API_URL: 'https://api.invalid',
  TOKEN_SIGNING_SECRET: 's'.repeat(32),
  LLM_BASE_URL: 'http://model.invalid/v1',
  LLM_MODEL: 'model',
  GOOGLE_CLIENT_IDS: 'web-client, ios-client',
  APPLE_BUNDLE_ID: 'bundle-id',
  APPLE_SERVICES_ID: 'services-id',
  APPLE_TEAM_ID: 'team-id',
  APPLE_KEY_ID: 'key-id',
  APPLE_PRIVATE_KEY: String(
    privateKey.export({ type: 'pkcs8', format: 'pem' }),
  ),
};
