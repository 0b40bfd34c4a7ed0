import { Router } from 'express';
import { getUserId } from '../../middleware/authentication';
import {
  deleteAccount,
  getUser,
  type AccountDependencies,
} from './account.service';

export function createAccountRouter(dependencies: AccountDependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json(await getUser(dependencies, getUserId(request)));
  });

  router.delete('/', async (request, response) => {
    await deleteAccount(dependencies, getUserId(request));
    response.status(204).end();
  });

  return router;
}
