import { isIP } from 'node:net';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from '../http/httpError';
import { getOptionalUserId } from './authentication';

const IPV6_PREFIX_LENGTH = 56;

interface RateLimitOptions {
  /** Separates this limit's counters from those of other limits. Must not contain a colon. */
  name: string;
  limit: number;
  windowSeconds: number;
  /** The counter that a request increments, or null to exempt it. Defaults to `getClientKey`. */
  getKey?: (request: Request) => string | null;
}

/** The account, or a guest's IPv4 address or IPv6 /56 network. */
function getClientKey(request: Request): string {
  const userId = getOptionalUserId(request);
  if (userId) {
    return `user:${userId}`;
  }
  // Behind a proxy `ip` is header text, which need not be an address.
  const { ip = '' } = request;
  return `ip:${isIP(ip) ? ipKeyGenerator(ip, IPV6_PREFIX_LENGTH) : 'unknown'}`;
}

/** A fixed-window limit. Its counters are in PostgreSQL, so all instances share them. */
export function createRateLimiter(
  pool: Pool,
  { name, limit, windowSeconds, getKey = getClientKey }: RateLimitOptions,
): RequestHandler {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: windowSeconds,
  });

  return async (request, response, next) => {
    const key = getKey(request);
    try {
      if (key !== null) {
        await limiter.consume(key);
      }
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      response.setHeader(
        'Retry-After',
        Math.ceil(rejection.msBeforeNext / 1000),
      );
      throw new HttpError(
        'rate_limited',
        `the limit is ${limit} requests in ${windowSeconds} seconds`,
      );
    }
    next();
  };
}
