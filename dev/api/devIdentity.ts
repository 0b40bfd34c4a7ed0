import { generateKeyPairSync } from 'node:crypto';
import {
  authProviderSchema,
  type AuthProvider,
} from '@reading-focus/domain/api/auth';
import { json, Router } from 'express';
import { createLocalJWKSet, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../backend/src/clock';
import { parseInput } from '../../backend/src/http/parseInput';
import { handleError } from '../../backend/src/middleware/errorHandler';
import type { AppleTokenClient } from '../../backend/src/services/auth/appleTokenClient';
import {
  ISSUERS,
  type IdentityProviders,
} from '../../backend/src/services/auth/identityToken';

const CLIENT_ID = 'reading-focus-dev';
const TOKEN_LIFETIME_SECONDS = 600;

// Generated per process, so no key that signs a test login is ever stored.
const { privateKey, publicKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
});

const localProvider = {
  keySet: createLocalJWKSet({ keys: [publicKey.export({ format: 'jwk' })] }),
  clientIds: [CLIENT_ID],
};

const tokenRequestSchema = z.object({
  provider: authProviderSchema,
  subject: z.string().min(1).max(255),
});

export const devIdentityProviders: IdentityProviders = {
  google: localProvider,
  apple: localProvider,
};

export const fakeAppleTokenClient: AppleTokenClient = {
  exchangeCode: async (authorizationCode, { clientId }) => ({
    clientId,
    refreshToken: `dev-grant-${authorizationCode}`,
  }),
  revokeGrant: async () => {},
};

/** Signs a token as `provider` would, with the local key. `claims` override the valid defaults. */
export function signIdentityToken(
  provider: AuthProvider,
  claims: JWTPayload,
  now: Date = new Date(),
): Promise<string> {
  return new SignJWT({
    iss: ISSUERS[provider][0],
    aud: CLIENT_ID,
    exp: Math.floor(now.getTime() / 1000) + TOKEN_LIFETIME_SECONDS,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(privateKey);
}

/** Stands in for the providers' sign-in sheets. */
export function createDevIdentityRouter(clock: Clock): Router {
  const router = Router();

  router.post('/identity-token', json(), async (request, response) => {
    const { provider, subject } = parseInput(tokenRequestSchema, request.body);
    const identityToken = await signIdentityToken(
      provider,
      { sub: subject },
      clock.getCurrentTime(),
    );
    response.json({ identityToken });
  });
  router.use(handleError);

  return router;
}
