import { Router } from 'express';
import { parseInput } from '../../http/parseInput';
import { getUserId } from '../../middleware/authentication';
import { syncChanges, type SyncDependencies } from './sync.service';
import { syncRequestSchema } from './syncRequest';

export function createSyncRouter(dependencies: SyncDependencies): Router {
  const router = Router();

  router.post('/', async (request, response) => {
    response.json(
      await syncChanges(
        dependencies,
        getUserId(request),
        parseInput(syncRequestSchema, request.body),
      ),
    );
  });

  return router;
}
