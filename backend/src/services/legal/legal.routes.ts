import { Router } from 'express';
import { renderLegalPage } from './legalPage';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

export function createLegalRouter(): Router {
  // The pages link to each other by relative URL, which a trailing slash would break.
  const router = Router({ strict: true });

  router.get('/terms', (_request, response) => {
    response.send(renderLegalPage(TERMS_OF_USE));
  });

  router.get('/privacy', (_request, response) => {
    response.send(renderLegalPage(PRIVACY_POLICY));
  });

  return router;
}
