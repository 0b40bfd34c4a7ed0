import { Router } from 'express';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';

export function createHealthRouter({
  pool,
}: Pick<AppDependencies, 'pool'>): Router {
  const router = Router();

  router.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });

  router.get('/ready', async (_request, response) => {
    await pool.query('SELECT FROM users LIMIT 0').catch(cause => {
      throw new HttpError(
        'dependency_unavailable',
        'the database is unavailable or not migrated',
        { cause },
      );
    });
    response.json({ status: 'ok' });
  });

  return router;
}
