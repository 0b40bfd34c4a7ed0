import { createApp } from '../../backend/src/app';
import type { AppDependencies } from '../../backend/src/dependencies';
import { startHttpServer } from '../../backend/src/http/server';
import { createDevDependencies } from './devDependencies';

export interface DevServer {
  baseUrl: string;
  dependencies: AppDependencies;
  /** Stops the server and ends its pool. */
  close(): Promise<void>;
}

/** Starts the API in this process on a free loopback port, for a test or a benchmark. */
export async function startDevServer(
  databaseUrl: string,
  overrides: Partial<AppDependencies> = {},
): Promise<DevServer> {
  const host = '127.0.0.1';
  const dependencies = createDevDependencies(databaseUrl, overrides);
  const server = await startHttpServer(createApp(dependencies), {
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
