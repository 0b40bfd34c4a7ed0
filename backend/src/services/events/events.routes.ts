import { analyticsEventSchema } from '@reading-focus/domain/api/events';
import { Router } from 'express';
import type { AppDependencies } from '../../dependencies';
import { parseInput } from '../../http/parseInput';
import { insertEvent } from './events.repository';

export function createEventsRouter({
  pool,
}: Pick<AppDependencies, 'pool'>): Router {
  const router = Router();

  router.post('/', async (request, response) => {
    await insertEvent(pool, parseInput(analyticsEventSchema, request.body));
    response.status(204).end();
  });

  return router;
}
