import { FREE_SUMMARIES_PER_DAY } from '@reading-focus/domain/limits';
import type { LocalDate } from '@reading-focus/domain/time';
import type { Pool } from 'pg';

/** The exclusive right of one request to use the account's next rewrite of `localDate`. */
export interface SummaryLease {
  userId: string;
  localDate: LocalDate;
  expiresAt: Date;
}

/**
 * Returns false if the day's quota is used or another request holds the lease. The stored day
 * never moves back, so switching time zones back and forth earns nothing.
 */
export async function acquireSummaryLease(
  pool: Pool,
  lease: SummaryLease,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await pool.query(
    `INSERT INTO summary_quotas AS quota (user_id, local_date, lease_expires_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET
       local_date = GREATEST(quota.local_date, $2),
       summary_count = CASE WHEN quota.local_date < $2 THEN 0 ELSE quota.summary_count END,
       lease_expires_at = $3
     WHERE (quota.local_date < $2 OR quota.summary_count < $4)
       AND (quota.lease_expires_at IS NULL OR quota.lease_expires_at <= $5)`,
    [
      lease.userId,
      lease.localDate,
      lease.expiresAt,
      FREE_SUMMARIES_PER_DAY,
      now,
    ],
  );
  return rowCount === 1;
}

/** Does nothing if the lease expired and another request has acquired it since. */
export async function releaseSummaryLease(
  pool: Pool,
  lease: SummaryLease,
  isCounted: boolean,
): Promise<void> {
  await pool.query(
    `UPDATE summary_quotas
     SET summary_count = summary_count + $3, lease_expires_at = NULL
     WHERE user_id = $1 AND lease_expires_at = $2`,
    [lease.userId, lease.expiresAt, isCounted ? 1 : 0],
  );
}
