import { MINUTE_MS } from '@reading-focus/domain/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

type Dependencies = Pick<AppDependencies, 'clock' | 'tokenSigningSecret'>;

export function signAccessToken(
  { clock, tokenSigningSecret }: Dependencies,
  userId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setExpirationTime(
      new Date(clock.getCurrentTime().getTime() + ACCESS_TOKEN_LIFETIME_MS),
    )
    .sign(Buffer.from(tokenSigningSecret));
}

/** Returns the user id in `accessToken`, or throws a 401. */
export async function verifyAccessToken(
  { clock, tokenSigningSecret }: Dependencies,
  accessToken: string,
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(
      accessToken,
      Buffer.from(tokenSigningSecret),
      {
        algorithms: [ALGORITHM],
        requiredClaims: ['sub', 'exp'],
        currentDate: clock.getCurrentTime(),
      },
    );
    return payload.sub;
  } catch (error) {
    const reason = error instanceof errors.JWTExpired ? 'expired' : 'invalid';
    throw new HttpError('unauthorized', `the access token is ${reason}`);
  }
}
