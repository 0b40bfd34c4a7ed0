import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppDependencies } from './dependencies';
import { HttpError } from './http/httpError';
import { createAuthenticator } from './middleware/authentication';
import { handleError } from './middleware/errorHandler';
import { createRateLimiter } from './middleware/rateLimiter';
import { createRequestLogger } from './middleware/requestLogger';
import { createLegalRouter } from './services/legal/legal.routes';

/** Authentication, the per-minute limit and body parsing run here, ahead of the feature routers. */
export function createApp(dependencies: AppDependencies): Express {
  const authenticate = createAuthenticator(dependencies);
  const limitRate = createRateLimiter(dependencies.pool, {
    name: 'requests',
    limit: dependencies.rateLimitPerMinute,
    windowSeconds: 60,
  });
  const parseJson = express.json({ limit: '2mb' });

  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet());

  app.use('/legal', createLegalRouter());
  app.use(authenticate, limitRate, parseJson);

  app.use(({ method, path }) => {
    throw new HttpError('not_found', `no endpoint matches ${method} ${path}`);
  });
  app.use(handleError);
  return app;
}
