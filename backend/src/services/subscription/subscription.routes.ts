import { purchaseProofSchema } from '@reading-focus/domain/api/subscription';
import { Router } from 'express';
import { parseInput } from '../../http/parseInput';
import { getUserId } from '../../middleware/authentication';
import {
  bindPurchase,
  isPremiumUser,
  type SubscriptionDependencies,
} from './subscription.service';

export function createSubscriptionRouter(
  dependencies: SubscriptionDependencies,
): Router {
  const router = Router();

  router.put('/', async (request, response) => {
    const userId = getUserId(request);
    const proof = parseInput(purchaseProofSchema, request.body);
    await bindPurchase(dependencies, userId, proof);
    response.json({ isPremium: await isPremiumUser(dependencies, userId) });
  });

  return router;
}
