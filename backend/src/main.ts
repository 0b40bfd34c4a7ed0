import { MINUTE_MS } from '@reading-focus/domain/time';
import { createApp } from './app';
import { createLanguageModel } from './config/languageModelConfig';
import {
  loadProductionConfig,
  type ProductionConfig,
} from './config/productionConfig';
import { pruneExpiredRows } from './database/pruning';
import { createServerDependencies, type AppDependencies } from './dependencies';
import { startHttpServer } from './http/server';
import { runCommand } from './runCommand';
import { createAppleTokenClient } from './services/auth/appleTokenClient';
import { createIdentityProviders } from './services/auth/identityToken';
import { createStorePurchaseVerifier } from './services/subscription/storePurchaseVerifier';

const PRUNE_INTERVAL_MS = 10 * MINUTE_MS;
/** Longer than a model call, and shorter than the 30 s after which orchestrators send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

function createDependencies(config: ProductionConfig): AppDependencies {
  return {
    ...createServerDependencies(config),
    identityProviders: createIdentityProviders({
      google: config.GOOGLE_CLIENT_IDS,
      apple: [config.APPLE_BUNDLE_ID, config.APPLE_SERVICES_ID],
    }),
    appleTokenClient: createAppleTokenClient({
      teamId: config.APPLE_TEAM_ID,
      keyId: config.APPLE_KEY_ID,
      privateKey: config.APPLE_PRIVATE_KEY,
      servicesId: config.APPLE_SERVICES_ID,
      redirectUri: `${config.PUBLIC_API_URL}/auth/apple/callback`,
    }),
    languageModel: createLanguageModel(config),
    purchaseVerifier: createStorePurchaseVerifier(config.stores),
    tokenSigningSecret: config.TOKEN_SIGNING_SECRET,
  };
}

function waitForStopSignal(): Promise<NodeJS.Signals> {
  // The listeners stay: under `npm start`, Ctrl-C arrives from the terminal and again from npm.
  return new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

await runCommand(async () => {
  const config = loadProductionConfig(process.env);
  const dependencies = createDependencies(config);
  const { pool, clock, logger } = dependencies;
  const stopSignal = waitForStopSignal();

  const server = await startHttpServer(createApp(dependencies), {
    host: config.HOST,
    port: config.PORT,
  });
  const pruneTimer = setInterval(() => {
    pruneExpiredRows(pool, clock.getCurrentTime()).catch(error => {
      logger.warn({ err: error }, 'pruning failed');
    });
  }, PRUNE_INTERVAL_MS);
  logger.info({ port: server.port }, 'listening');

  await stopSignal;
  logger.info('shutting down');
  setTimeout(() => {
    logger.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  clearInterval(pruneTimer);
  await server.close();
  await pool.end();
});
