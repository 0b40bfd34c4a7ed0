import { AI_TIMEOUT_MS } from '@reading-focus/domain/api/ai';
import { FREE_SUMMARIES_PER_DAY } from '@reading-focus/domain/limits';
import { getLocalDateInZone } from '../../clock';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import { getUserSettings } from '../account/account.repository';
import {
  isPremiumUser,
  type SubscriptionDependencies,
} from '../subscription/subscription.service';
import { acquireSummaryLease, releaseSummaryLease } from './summary.repository';

export type SummaryDependencies = SubscriptionDependencies &
  Pick<AppDependencies, 'languageModel'>;

/** Rewrites `note`, within a free account's daily quota. The app enforces a guest's quota. */
export async function summarizeNote(
  dependencies: SummaryDependencies,
  userId: string | null,
  note: string,
  signal: AbortSignal,
): Promise<string> {
  const { pool, clock, languageModel } = dependencies;
  if (userId === null || (await isPremiumUser(dependencies, userId))) {
    return languageModel.summarizeNote(note, signal);
  }

  const { timezone } = await getUserSettings(pool, userId);
  const now = clock.getCurrentTime();
  // A lease, unlike a row lock, holds no database connection while the model runs.
  const lease = {
    userId,
    localDate: getLocalDateInZone(now, timezone),
    expiresAt: new Date(now.getTime() + AI_TIMEOUT_MS),
  };
  if (!(await acquireSummaryLease(pool, lease, now))) {
    throw new HttpError(
      'summary_limit_reached',
      `the limit for a free account is ${FREE_SUMMARIES_PER_DAY} summary per day`,
    );
  }

  let isCounted = false;
  try {
    const summary = await languageModel.summarizeNote(note, signal);
    isCounted = true;
    return summary;
  } finally {
    await releaseSummaryLease(pool, lease, isCounted);
  }
}
