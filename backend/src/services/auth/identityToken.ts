import type { AuthProvider } from '@reading-focus/domain/api/auth';
import { createTextSchema, sanitizeText } from '@reading-focus/domain/text';
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import { z } from 'zod';
import { HttpError } from '../../http/httpError';

const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const APPLE_KEY_SET_URL = 'https://appleid.apple.com/auth/keys';

export const ISSUERS = {
  google: ['https://accounts.google.com', 'accounts.google.com'],
  apple: ['https://appleid.apple.com'],
} as const;

interface IdentityProvider {
  keySet: JWTVerifyGetKey;
  /** The accepted values of the `aud` claim. */
  clientIds: string[];
}

export type IdentityProviders = Record<AuthProvider, IdentityProvider>;

export interface Identity {
  provider: AuthProvider;
  subject: string;
  clientId: string;
  displayName: string | null;
}

const claimsSchema = z.object({
  sub: createTextSchema(255).min(1),
  aud: z.string(),
  name: z.string().overwrite(sanitizeText).optional(),
});

/** The published key sets, which jose fetches on demand, caches and refetches after a rotation. */
export function createIdentityProviders(
  clientIds: Record<AuthProvider, string[]>,
): IdentityProviders {
  return {
    google: {
      keySet: createRemoteJWKSet(new URL(GOOGLE_KEY_SET_URL)),
      clientIds: clientIds.google,
    },
    apple: {
      keySet: createRemoteJWKSet(new URL(APPLE_KEY_SET_URL)),
      clientIds: clientIds.apple,
    },
  };
}

/** Makes a failed fetch a 503. A token that names no single key of the set is still just invalid. */
function wrapKeySetErrors(
  keySet: JWTVerifyGetKey,
  provider: AuthProvider,
): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await keySet(header, token);
    } catch (cause) {
      if (
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw cause;
      }
      throw new HttpError(
        'dependency_unavailable',
        `the key set of provider "${provider}" is unavailable`,
        { cause },
      );
    }
  };
}

/** Checks signature, algorithm, issuer, audience and expiry; throws a 401 if one is wrong. */
export async function verifyIdentityToken(
  providers: IdentityProviders,
  provider: AuthProvider,
  identityToken: string,
  now: Date,
): Promise<Identity> {
  const { keySet, clientIds } = providers[provider];
  try {
    const { payload } = await jwtVerify(
      identityToken,
      wrapKeySetErrors(keySet, provider),
      {
        algorithms: ['RS256'],
        issuer: [...ISSUERS[provider]],
        audience: clientIds,
        requiredClaims: ['exp'],
        currentDate: now,
      },
    );
    const { sub, aud, name } = claimsSchema.parse(payload);
    return { provider, subject: sub, clientId: aud, displayName: name || null };
  } catch (error) {
    if (error instanceof HttpError) {
      throw error;
    }
    const reason =
      error instanceof errors.JOSEError ? error.message : 'malformed claims';
    throw new HttpError('unauthorized', `identityToken is invalid: ${reason}`);
  }
}
