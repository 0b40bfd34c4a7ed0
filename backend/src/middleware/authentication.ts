import type { Request, RequestHandler } from 'express';
import type { AppDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { hasUser } from '../services/account/account.repository';
import { verifyAccessToken } from '../services/auth/accessToken';

declare module 'express-serve-static-core' {
  interface Request {
    userId?: string;
  }
}

/** Lets a request without an `Authorization` header through as a guest's. An invalid one is a 401. */
export function createAuthenticator(
  dependencies: Pick<AppDependencies, 'pool' | 'clock' | 'tokenSigningSecret'>,
): RequestHandler {
  return async (request, _response, next) => {
    const { authorization } = request.headers;
    if (authorization !== undefined) {
      const accessToken = /^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '';
      const userId = await verifyAccessToken(dependencies, accessToken);
      if (!(await hasUser(dependencies.pool, userId))) {
        throw new HttpError('unauthorized', 'the account was deleted');
      }
      request.userId = userId;
    }
    next();
  };
}

/** The id of the request's account, or null for a guest. */
export function getOptionalUserId(
  request: Pick<Request, 'userId'>,
): string | null {
  return request.userId ?? null;
}

/** The id of the request's account. Throws a 401 for a guest. */
export function getUserId(request: Pick<Request, 'userId'>): string {
  if (!request.userId) {
    throw new HttpError(
      'unauthorized',
      'the Authorization header must carry a Bearer token',
    );
  }
  return request.userId;
}

/** Rejects a guest before the body is read. */
export const requireAccount: RequestHandler = (request, _response, next) => {
  getUserId(request);
  next();
};
