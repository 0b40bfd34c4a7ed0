import { createHmac, randomBytes } from 'node:crypto';
import type {
  AuthProvider,
  AuthResponse,
  SignInRequest,
} from '@reading-focus/domain/api/auth';
import { MINUTE_MS } from '@reading-focus/domain/time';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import { upsertUser } from '../account/account.repository';
import { getUser, type AccountDependencies } from '../account/account.service';
import { signAccessToken } from './accessToken';
import {
  insertRefreshToken,
  rotateRefreshToken,
  upsertAppleGrant,
  type RefreshToken,
} from './auth.repository';
import { verifyIdentityToken } from './identityToken';

export const REFRESH_TOKEN_LIFETIME_MS = 180 * 24 * 60 * MINUTE_MS;

export type AuthDependencies = AccountDependencies &
  Pick<AppDependencies, 'identityProviders' | 'tokenSigningSecret'>;

function createRefreshToken(bytes: Buffer, now: Date): RefreshToken {
  return {
    value: bytes.toString('base64url'),
    expiresAt: new Date(now.getTime() + REFRESH_TOKEN_LIFETIME_MS),
  };
}

async function buildAuthResponse(
  dependencies: AuthDependencies,
  userId: string,
  refreshToken: RefreshToken,
): Promise<AuthResponse> {
  return {
    accessToken: await signAccessToken(dependencies, userId),
    refreshToken: refreshToken.value,
    user: await getUser(dependencies, userId),
  };
}

export async function signIn(
  dependencies: AuthDependencies,
  provider: AuthProvider,
  { identityToken, authorizationCode, displayName }: SignInRequest,
): Promise<AuthResponse> {
  const { pool, clock, logger, identityProviders, appleTokenClient } =
    dependencies;
  const now = clock.getCurrentTime();
  const identity = await verifyIdentityToken(
    identityProviders,
    provider,
    identityToken,
    now,
  );
  const userId = await upsertUser(
    pool,
    { ...identity, displayName: displayName || identity.displayName },
    now,
  );

  if (provider === 'apple' && authorizationCode) {
    // The grant serves only a later revocation, so its failure does not fail the sign-in.
    try {
      const grant = await appleTokenClient.exchangeCode(
        authorizationCode,
        identity,
      );
      await upsertAppleGrant(pool, userId, grant);
    } catch (error) {
      logger.warn({ err: error }, 'Apple code exchange failed');
    }
  }

  const refreshToken = createRefreshToken(randomBytes(32), now);
  await insertRefreshToken(pool, userId, refreshToken);
  return buildAuthResponse(dependencies, userId, refreshToken);
}

export async function refreshTokens(
  dependencies: AuthDependencies,
  refreshToken: string,
): Promise<AuthResponse> {
  const { pool, clock, tokenSigningSecret } = dependencies;
  const now = clock.getCurrentTime();
  // Derived, not random: a delayed duplicate of this request must not replace the successor that
  // the client has stored.
  const successor = createRefreshToken(
    createHmac('sha256', tokenSigningSecret)
      .update(`refresh:${refreshToken}`)
      .digest(),
    now,
  );
  const userId = await rotateRefreshToken(pool, refreshToken, successor, now);
  if (!userId) {
    throw new HttpError(
      'unauthorized',
      'refreshToken is unknown, revoked or expired',
    );
  }
  return buildAuthResponse(dependencies, userId, successor);
}
