import { createPrivateKey } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { ISSUERS } from './identityToken';

const [APPLE_ISSUER] = ISSUERS.apple;
const DEFAULT_TIMEOUT_MS = 5_000;

/** A user's authorization of one of our client ids at Apple. */
export interface AppleGrant {
  clientId: string;
  refreshToken: string;
}

export interface AppleTokenClient {
  /** Rejects unless Apple confirms that `authorizationCode` belongs to `subject`. */
  exchangeCode(
    authorizationCode: string,
    identity: { clientId: string; subject: string },
  ): Promise<AppleGrant>;
  revokeGrant(grant: AppleGrant): Promise<void>;
}

export interface AppleTokenClientOptions {
  teamId: string;
  keyId: string;
  /** The Sign in with Apple key, in PEM format. */
  privateKey: string;
  /** The client id of the web flow, which Android uses. */
  servicesId: string;
  /** The address that the web flow posts its result to. */
  redirectUri: string;
  baseUrl?: string;
  timeoutMs?: number;
}

const tokenResponseSchema = z.object({
  refresh_token: z.string(),
  id_token: z.string(),
});

export function createAppleTokenClient(
  options: AppleTokenClientOptions,
): AppleTokenClient {
  const { baseUrl = APPLE_ISSUER, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const privateKey = createPrivateKey(options.privateKey);

  function signClientSecret(clientId: string): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
      .setIssuer(options.teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
  }

  async function postForm(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<string> {
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: await signClientSecret(clientId),
        ...fields,
      }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(`Apple answered ${path} with status ${response.status}`);
    }
    return body;
  }

  return {
    async exchangeCode(authorizationCode, { clientId, subject }) {
      const body = await postForm('/auth/token', clientId, {
        grant_type: 'authorization_code',
        code: authorizationCode,
        // OAuth requires the `redirect_uri` of the authorization request; the iOS sheet has none.
        ...(clientId === options.servicesId && {
          redirect_uri: options.redirectUri,
        }),
      });
      const tokens = tokenResponseSchema.parse(JSON.parse(body));
      if (decodeJwt(tokens.id_token).sub !== subject) {
        throw new Error(
          'authorizationCode belongs to another subject than identityToken',
        );
      }
      return { clientId, refreshToken: tokens.refresh_token };
    },

    async revokeGrant({ clientId, refreshToken }) {
      await postForm('/auth/revoke', clientId, {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
