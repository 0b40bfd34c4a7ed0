import { Router } from 'express';
import { getUserId } from '../../middleware/authentication';
import { deleteAccount, type AccountDependencies } from './account.service';

export function createAccountRouter(dependencies: AccountDependencies): Router {
  const router = Router();

  router.delete('/', async (request, response) => {
    await deleteAccount(dependencies, getUserId(request));
    response.status(204).end();
  });

  return router;
}
