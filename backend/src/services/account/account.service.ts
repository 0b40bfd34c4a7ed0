import type { User } from '@reading-focus/domain/api/auth';
import { getLocalDateInZone } from '../../clock';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import { listAppleGrants } from '../auth/auth.repository';
import {
  isPremiumUser,
  type SubscriptionDependencies,
} from '../subscription/subscription.service';
import {
  countEmergencyUnlocks,
  deleteUser,
  findUser,
  getUserSettings,
} from './account.repository';

export type AccountDependencies = SubscriptionDependencies &
  Pick<AppDependencies, 'appleTokenClient'>;

export async function getUser(
  dependencies: AccountDependencies,
  userId: string,
): Promise<User> {
  const { pool, clock } = dependencies;
  const storedUser = await findUser(pool, userId);
  if (!storedUser) {
    throw new HttpError('unauthorized', 'the account was deleted');
  }
  const { authProvider, displayName, createdAt } = storedUser;
  const { dailyTargetMin, timezone, analyticsOptIn } = await getUserSettings(
    pool,
    userId,
  );
  const today = getLocalDateInZone(clock.getCurrentTime(), timezone);
  return {
    id: userId,
    authProvider,
    displayName,
    createdAt: createdAt.toISOString(),
    isPremium: await isPremiumUser(dependencies, userId),
    dailyTargetMin,
    timezone,
    analyticsOptIn,
    emergencyUnlocksThisMonth: await countEmergencyUnlocks(pool, userId, today),
  };
}

/** Erases first and revokes afterwards, so that an outage at Apple cannot stop the erasure. */
export async function deleteAccount(
  { pool, logger, appleTokenClient }: AccountDependencies,
  userId: string,
): Promise<void> {
  const grants = await listAppleGrants(pool, userId);
  await deleteUser(pool, userId);
  await Promise.all(
    grants.map(grant =>
      appleTokenClient.revokeGrant(grant).catch(error => {
        logger.warn({ err: error }, 'Apple token revocation failed');
      }),
    ),
  );
}
