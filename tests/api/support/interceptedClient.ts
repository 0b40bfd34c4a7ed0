import type { TestContext } from 'node:test';
import { randomUUID } from 'node:crypto';
import express, { type NextFunction, type RequestHandler } from 'express';
import { createApp } from '../../../backend/src/app';
import type { AppDependencies } from '../../../backend/src/dependencies';
import { startHttpServer } from '../../../backend/src/http/server';
import { signIdentityToken } from '../../../dev/api/devIdentity';
import { createHttpBackendClient } from '../../../frontend/src/services/api/httpBackendClient';
import type { Credentials } from '../../../frontend/src/services/device/credentialStore';

/** The app's HTTP client on the real API, with a middleware in between that records and intercepts. */
export async function startInterceptedClient(
  context: TestContext,
  dependencies: AppDependencies,
) {
  const requests: { path: string; authorization?: string }[] = [];
  const interceptors = new Map<string, RequestHandler>();
  const app = express().use((request, response, next) => {
    const { path, headers } = request;
    requests.push({ path, authorization: headers.authorization });
    const interceptor = interceptors.get(path);
    interceptors.delete(path);
    return interceptor ? interceptor(request, response, next) : next();
  }, createApp(dependencies));
  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  context.after(server.close);

  let storedCredentials: Credentials | null = null;
  const credentialStore = {
    load: async () => storedCredentials,
    async save(credentials: Credentials) {
      storedCredentials = credentials;
    },
    async clear() {
      storedCredentials = null;
    },
  };
  const client = createHttpBackendClient({
    baseUrl: `http://127.0.0.1:${server.port}`,
    credentialStore,
  });

  return {
    client,
    credentialStore,
    /** Signs in to a new account and returns its id. */
    async signIn() {
      const identityToken = await signIdentityToken(
        'google',
        { sub: randomUUID() },
        dependencies.clock.getCurrentTime(),
      );
      return (await client.signIn('google', { identityToken })).id;
    },
    listRequests: (path: string) =>
      requests.filter(request => request.path === path),
    interceptNextRequest: (path: string, handler: RequestHandler) =>
      interceptors.set(path, handler),
    /** Resolves when the next request to `path` arrives, with a function that resumes it. */
    pauseNextRequest: (path: string) =>
      new Promise<NextFunction>(resolve => {
        interceptors.set(path, (_request, _response, next) => resolve(next));
      }),
  };
}
