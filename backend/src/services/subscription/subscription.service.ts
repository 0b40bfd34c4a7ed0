import type { PurchaseProof } from '@reading-focus/domain/api/subscription';
import { MINUTE_MS } from '@reading-focus/domain/time';
import { withTransaction } from '../../database/transaction';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import {
  listSubscriptions,
  updateDueSubscription,
  upsertSubscription,
  type Subscription,
} from './subscription.repository';

export type SubscriptionDependencies = Pick<
  AppDependencies,
  'pool' | 'clock' | 'logger' | 'purchaseVerifier'
>;

/** The time between checks of a lapsed purchase, and between attempts during a store outage. */
const RECHECK_INTERVAL_MS = 60 * MINUTE_MS;
/** How long Premium outlasts its stored expiry while the store cannot confirm a renewal. */
const OUTAGE_GRACE_MS = 24 * 60 * MINUTE_MS;

function getRecheckTime(now: Date): Date {
  return new Date(now.getTime() + RECHECK_INTERVAL_MS);
}

function createSubscription(
  proof: PurchaseProof,
  expiresAt: Date | null,
  now: Date,
): Subscription {
  return expiresAt && expiresAt > now
    ? { ...proof, expiresAt, nextCheckAt: expiresAt }
    : { ...proof, expiresAt: null, nextCheckAt: getRecheckTime(now) };
}

/** Asks the store again if the subscription's next check is due. */
async function refreshSubscription(
  { pool, logger, purchaseVerifier }: SubscriptionDependencies,
  subscription: Subscription,
  now: Date,
): Promise<Subscription> {
  const { expiresAt, nextCheckAt, ...proof } = subscription;
  if (nextCheckAt > now) {
    return subscription;
  }
  let refreshedSubscription: Subscription;
  try {
    const purchase = await purchaseVerifier.verifyPurchase(proof);
    refreshedSubscription = createSubscription(
      proof,
      purchase?.expiresAt ?? null,
      now,
    );
  } catch (error) {
    logger.warn({ err: error }, 'subscription recheck failed');
    refreshedSubscription = {
      ...proof,
      expiresAt,
      nextCheckAt: getRecheckTime(now),
    };
  }
  await updateDueSubscription(pool, refreshedSubscription, now);
  return refreshedSubscription;
}

/** Asks the store only about purchases whose stored expiry has passed. A store outage does not reject. */
export async function isPremiumUser(
  dependencies: SubscriptionDependencies,
  userId: string,
): Promise<boolean> {
  const now = dependencies.clock.getCurrentTime();
  const storedSubscriptions = await listSubscriptions(
    dependencies.pool,
    userId,
  );
  const subscriptions = await Promise.all(
    storedSubscriptions.map(subscription =>
      refreshSubscription(dependencies, subscription, now),
    ),
  );
  // A past expiry survives a refresh only when the store gave no answer.
  return subscriptions.some(
    ({ expiresAt }) =>
      expiresAt !== null &&
      expiresAt.getTime() + OUTAGE_GRACE_MS > now.getTime(),
  );
}

/** Verifies `proof` and binds its purchase to the account. A proof unknown to the store binds nothing. */
export async function bindPurchase(
  { pool, clock, purchaseVerifier }: SubscriptionDependencies,
  userId: string,
  proof: PurchaseProof,
): Promise<void> {
  const purchase = await purchaseVerifier.verifyPurchase(proof).catch(cause => {
    throw new HttpError(
      'dependency_unavailable',
      `the purchase could not be verified with ${proof.billingProvider}`,
      { cause },
    );
  });
  if (!purchase) {
    return;
  }

  const now = clock.getCurrentTime();
  const { purchaseToken, linkedPurchaseToken, expiresAt } = purchase;
  const subscriptions = [
    createSubscription({ ...proof, purchaseToken }, expiresAt, now),
  ];
  if (linkedPurchaseToken && expiresAt) {
    // Binding the replaced token too keeps it from making a second account premium.
    subscriptions.push(
      createSubscription(
        { ...proof, purchaseToken: linkedPurchaseToken },
        null,
        now,
      ),
    );
  }
  await withTransaction(pool, async client => {
    for (const subscription of subscriptions) {
      if (!(await upsertSubscription(client, userId, subscription))) {
        throw new HttpError(
          'purchase_already_bound',
          'purchaseToken is bound to another account',
        );
      }
    }
  });
}
