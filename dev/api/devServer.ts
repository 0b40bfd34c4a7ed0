import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../../backend/src/app';
import type { AppDependencies } from '../../backend/src/dependencies';
import { startHttpServer } from '../../backend/src/http/server';
import { createDevDependencies, loadDevConfig } from './devDependencies';
import { createDevIdentityRouter } from './devIdentity';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export interface DevServer {
  baseUrl: string;
  dependencies: AppDependencies;
  /** Stops the server and ends its pool. */
  close(): Promise<void>;
}

/** The production app, plus test logins and CORS for the browser preview. */
export function createDevApp(dependencies: AppDependencies): Express {
  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN }));
  app.use('/dev', createDevIdentityRouter(dependencies.clock));
  app.use(createApp(dependencies));
  return app;
}

/** Starts the API in this process on a free loopback port, for a test or a benchmark. */
export async function startDevServer(
  databaseUrl: string,
  overrides: Partial<AppDependencies> = {},
): Promise<DevServer> {
  const host = '127.0.0.1';
  const dependencies = createDevDependencies(
    loadDevConfig({ DATABASE_URL: databaseUrl }),
    overrides,
  );
  const server = await startHttpServer(createDevApp(dependencies), {
    host,
    port: 0,
  });
  return {
    baseUrl: `http://${host}:${server.port}`,
    dependencies,
    async close() {
      await server.close();
      await dependencies.pool.end();
    },
  };
}
