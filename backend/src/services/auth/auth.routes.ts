import {
  authProviderSchema,
  refreshRequestSchema,
  signInRequestSchema,
} from '@reading-focus/domain/api/auth';
import { Router } from 'express';
import { parseInput } from '../../http/parseInput';
import { deleteRefreshToken } from './auth.repository';
import { refreshTokens, signIn, type AuthDependencies } from './auth.service';

export function createAuthRouter(dependencies: AuthDependencies): Router {
  const router = Router();

  for (const provider of authProviderSchema.options) {
    router.post(`/${provider}`, async (request, response) => {
      const body = parseInput(signInRequestSchema, request.body);
      response.json(await signIn(dependencies, provider, body));
    });
  }

  // The redirect URI of Apple's web flow. The Android library reads the tokens from the form on
  // Apple's page when it sees this request, and a 204 keeps its WebView on that page.
  router.post('/apple/callback', (_request, response) => {
    response.status(204).end();
  });

  router.post('/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);
    response.json(await refreshTokens(dependencies, refreshToken));
  });

  router.post('/logout', async (request, response) => {
    const { refreshToken } = parseInput(refreshRequestSchema, request.body);
    await deleteRefreshToken(dependencies.pool, refreshToken);
    response.status(204).end();
  });

  return router;
}
