import type { PurchaseProof } from '@reading-focus/domain/api/subscription';
import type { Queryable } from '../../database/pool';

export interface Subscription extends PurchaseProof {
  /** Null when the store's last answer was that the purchase grants nothing. */
  expiresAt: Date | null;
  nextCheckAt: Date;
}

export async function listSubscriptions(
  database: Queryable,
  userId: string,
): Promise<Subscription[]> {
  const { rows } = await database.query<Subscription>(
    `SELECT billing_provider AS "billingProvider", purchase_token AS "purchaseToken",
            expires_at AS "expiresAt", next_check_at AS "nextCheckAt"
     FROM subscriptions WHERE user_id = $1`,
    [userId],
  );
  return rows;
}

/** Returns false, and changes nothing, if the purchase is bound to another account. */
export async function upsertSubscription(
  database: Queryable,
  userId: string,
  { billingProvider, purchaseToken, expiresAt, nextCheckAt }: Subscription,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `INSERT INTO subscriptions (user_id, billing_provider, purchase_token, expires_at, next_check_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (billing_provider, purchase_token)
     DO UPDATE SET expires_at = $4, next_check_at = $5 WHERE subscriptions.user_id = $1`,
    [userId, billingProvider, purchaseToken, expiresAt, nextCheckAt],
  );
  return rowCount === 1;
}

/** Does nothing if another request has stored a newer answer since the check fell due. */
export async function updateDueSubscription(
  database: Queryable,
  { billingProvider, purchaseToken, expiresAt, nextCheckAt }: Subscription,
  now: Date,
): Promise<void> {
  await database.query(
    `UPDATE subscriptions SET expires_at = $3, next_check_at = $4
     WHERE billing_provider = $1 AND purchase_token = $2 AND next_check_at <= $5`,
    [billingProvider, purchaseToken, expiresAt, nextCheckAt, now],
  );
}
