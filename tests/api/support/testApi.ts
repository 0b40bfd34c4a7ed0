import { after } from 'node:test';
import type { AuthProvider } from '@reading-focus/domain/api/auth';
import type { AppDependencies } from '../../../backend/src/dependencies';
import { createLogger } from '../../../backend/src/logger';
import { createTemporaryDatabase } from '../../../dev/api/databases';
import { startDevServer, type DevServer } from '../../../dev/api/devServer';
import { signIn } from '../../../dev/api/devSignIn';
import { sendRequest, type RequestOptions } from './request';

type Overrides = Partial<AppDependencies>;

/**
 * Starts the API on a new, migrated database. Call it at the top level of a test file; both are
 * removed after the file's last test. Set `LOG_LEVEL=error` to see the cause of a 5xx.
 */
export async function startTestApi(overrides: Overrides = {}) {
  const database = await createTemporaryDatabase();
  const servers: DevServer[] = [];
  after(async () => {
    await Promise.all(servers.map(server => server.close()));
    await database.drop();
  });

  /** Starts a further instance on the same database. */
  async function startInstance(instanceOverrides: Overrides = {}) {
    const server = await startDevServer(database.url, {
      logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
      ...overrides,
      ...instanceOverrides,
    });
    servers.push(server);
    return {
      baseUrl: server.baseUrl,
      dependencies: server.dependencies,
      pool: server.dependencies.pool,
      request: (method: string, path: string, options?: RequestOptions) =>
        sendRequest(method, server.baseUrl + path, options),
      /** Without `subject` it creates a new account. */
      signIn: (subject?: string, provider?: AuthProvider) =>
        signIn(server, subject, provider),
    };
  }

  return {
    ...(await startInstance()),
    databaseUrl: database.url,
    startInstance,
  };
}
