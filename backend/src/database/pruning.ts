import type { Pool } from 'pg';

/** Only reclaims space: every reader of these tables checks the expiry itself. */
export async function pruneExpiredRows(pool: Pool, now: Date): Promise<void> {
  await pool.query('DELETE FROM refresh_tokens WHERE expires_at <= $1', [now]);
  await pool.query('DELETE FROM rate_limits WHERE expire <= $1', [
    now.getTime(),
  ]);
}
