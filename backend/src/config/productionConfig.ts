import { createPrivateKey, type KeyType } from 'node:crypto';
import { z } from 'zod';
import type { StoreOptions } from '../services/subscription/storePurchaseVerifier';
import {
  httpUrlSchema,
  parseEnvironment,
  parseOptionalGroup,
} from './environment';
import { languageModelConfigSchema } from './languageModelConfig';
import { serverConfigSchema } from './serverConfig';

const MIN_SECRET_LENGTH = 32;

function isPrivateKey(pem: string, keyType: KeyType): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === keyType;
  } catch {
    return false;
  }
}

/** Accepts `\n` for a line break, as in a Google service account's JSON file. */
function createPrivateKeySchema(keyType: KeyType): z.ZodString {
  return z
    .string()
    .overwrite(pem => pem.replaceAll('\\n', '\n'))
    .refine(
      pem => isPrivateKey(pem, keyType),
      `must be an ${keyType.toUpperCase()} private key in PEM format`,
    );
}

const productionConfigSchema = z.object({
  ...serverConfigSchema.shape,
  ...languageModelConfigSchema.shape,
  PUBLIC_API_URL: httpUrlSchema.overwrite(url => url.replace(/\/$/, '')),
  TOKEN_SIGNING_SECRET: z
    .string()
    .min(
      MIN_SECRET_LENGTH,
      `must have at least ${MIN_SECRET_LENGTH} characters`,
    ),
  GOOGLE_CLIENT_IDS: z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      clientIds => clientIds.length > 0,
      'must list at least one client id',
    ),
  APPLE_BUNDLE_ID: z.string(),
  APPLE_SERVICES_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: createPrivateKeySchema('ec'),
});

const appStoreConfigSchema = z
  .object({
    APPLE_BUNDLE_ID: z.string(),
    PREMIUM_PRODUCT_ID: z.string(),
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_PRIVATE_KEY: createPrivateKeySchema('ec'),
  })
  .transform(config => ({
    bundleId: config.APPLE_BUNDLE_ID,
    productId: config.PREMIUM_PRODUCT_ID,
    issuerId: config.APP_STORE_ISSUER_ID,
    keyId: config.APP_STORE_KEY_ID,
    privateKey: config.APP_STORE_PRIVATE_KEY,
  }));

const playStoreConfigSchema = z
  .object({
    PREMIUM_PRODUCT_ID: z.string(),
    PLAY_STORE_PACKAGE_NAME: z.string(),
    PLAY_STORE_SERVICE_ACCOUNT_EMAIL: z.email(),
    PLAY_STORE_PRIVATE_KEY: createPrivateKeySchema('rsa'),
  })
  .transform(config => ({
    packageName: config.PLAY_STORE_PACKAGE_NAME,
    productId: config.PREMIUM_PRODUCT_ID,
    serviceAccountEmail: config.PLAY_STORE_SERVICE_ACCOUNT_EMAIL,
    privateKey: config.PLAY_STORE_PRIVATE_KEY,
  }));

export type ProductionConfig = z.infer<typeof productionConfigSchema> & {
  stores: StoreOptions;
};

export function loadProductionConfig(
  environment: NodeJS.ProcessEnv,
): ProductionConfig {
  return {
    ...parseEnvironment(productionConfigSchema, environment),
    stores: {
      appStore: parseOptionalGroup(
        'APP_STORE_',
        appStoreConfigSchema,
        environment,
      ),
      playStore: parseOptionalGroup(
        'PLAY_STORE_',
        playStoreConfigSchema,
        environment,
      ),
    },
  };
}
