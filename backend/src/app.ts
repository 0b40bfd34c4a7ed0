import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { AppDependencies } from './dependencies';
import { HttpError } from './http/httpError';
import {
  createAuthenticator,
  requireAccount,
} from './middleware/authentication';
import { handleError } from './middleware/errorHandler';
import { parseJsonBody } from './middleware/jsonBody';
import { createRateLimiter } from './middleware/rateLimiter';
import { createRequestLogger } from './middleware/requestLogger';
import { createAccountRouter } from './services/account/account.routes';
import { createAiRouter } from './services/ai/ai.routes';
import { createAuthRouter } from './services/auth/auth.routes';
import { createBooksRouter } from './services/books/books.routes';
import { createEventsRouter } from './services/events/events.routes';
import { createHealthRouter } from './services/health/health.routes';
import { createLegalRouter } from './services/legal/legal.routes';
import { createSubscriptionRouter } from './services/subscription/subscription.routes';
import { createSyncRouter } from './services/sync/sync.routes';

export function createApp(dependencies: AppDependencies): Express {
  function limitRate(name: string): RequestHandler {
    return createRateLimiter(dependencies.pool, {
      name,
      limit: dependencies.rateLimitPerMinute,
      windowSeconds: 60,
    });
  }

  const authenticate = createAuthenticator(dependencies);
  const optionalToken = [authenticate, limitRate('requests'), parseJsonBody];
  const requiredToken = [
    authenticate,
    requireAccount,
    limitRate('requests'),
    parseJsonBody,
  ];

  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet());

  app.use(createHealthRouter(dependencies));
  app.use('/legal', createLegalRouter());
  app.use('/books', optionalToken, createBooksRouter(dependencies));
  app.use('/ai', optionalToken, createAiRouter(dependencies));
  app.use(
    ['/sync', '/auth/link'],
    requiredToken,
    createSyncRouter(dependencies),
  );
  app.use('/account', requiredToken, createAccountRouter(dependencies));
  app.use(
    '/subscription',
    requiredToken,
    createSubscriptionRouter(dependencies),
  );
  // Everyone behind one address shares these counters, so they are separate from the rest:
  // analytics cannot block scoring, and searches cannot block a token refresh.
  app.use(
    '/events',
    authenticate,
    limitRate('events'),
    parseJsonBody,
    createEventsRouter(dependencies),
  );
  app.use(
    '/auth',
    limitRate('auth'),
    parseJsonBody,
    createAuthRouter(dependencies),
  );

  app.use(({ method, path }) => {
    throw new HttpError('not_found', `no endpoint matches ${method} ${path}`);
  });
  app.use(handleError);
  return app;
}
