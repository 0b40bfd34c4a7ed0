import type { User } from '@reading-focus/domain/api/auth';
import { EMPTY_LIBRARY } from '@reading-focus/domain/library';
import type { Settings } from '@reading-focus/domain/records';
import { getSettings } from '@reading-focus/domain/settings';
import type { LocalDate } from '@reading-focus/domain/time';
import type { Pool } from 'pg';
import type { Identity } from '../auth/identityToken';

interface StoredUser extends Pick<User, 'authProvider' | 'displayName'> {
  createdAt: Date;
}

type UserSettings = Omit<Settings, 'updatedAt'>;

export async function hasUser(pool: Pool, userId: string): Promise<boolean> {
  const { rowCount } = await pool.query({
    // Named, so that each connection prepares it once: it runs on every authenticated request.
    name: 'has-user',
    text: 'SELECT FROM users WHERE id = $1',
    values: [userId],
  });
  return rowCount === 1;
}

/** Returns the user id. A null `displayName` keeps the stored one, as Apple sends it only once. */
export async function upsertUser(
  pool: Pool,
  { provider, subject, displayName }: Identity,
  now: Date,
): Promise<string> {
  const { rows } = await pool.query(
    `INSERT INTO users (auth_provider, subject, display_name, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (auth_provider, subject) DO UPDATE SET display_name = coalesce($3, users.display_name)
     RETURNING id`,
    [provider, subject, displayName, now],
  );
  return rows[0].id;
}

export async function findUser(
  pool: Pool,
  userId: string,
): Promise<StoredUser | null> {
  const { rows } = await pool.query<StoredUser>(
    `SELECT auth_provider AS "authProvider", display_name AS "displayName",
       created_at AS "createdAt"
     FROM users WHERE id = $1`,
    [userId],
  );
  return rows[0] ?? null;
}

/** The defaults until the account first syncs its settings. */
export async function getUserSettings(
  pool: Pool,
  userId: string,
): Promise<UserSettings> {
  const { rows } = await pool.query<UserSettings>(
    `SELECT daily_target_min AS "dailyTargetMin", timezone, analytics_opt_in AS "analyticsOptIn"
     FROM user_settings WHERE user_id = $1`,
    [userId],
  );
  return rows[0] ?? getSettings(EMPTY_LIBRARY);
}

/** Counts the synced emergency unlocks in the calendar month of `localDate`. */
export async function countEmergencyUnlocks(
  pool: Pool,
  userId: string,
  localDate: LocalDate,
): Promise<number> {
  const { rows } = await pool.query(
    `SELECT count(*)::integer FROM sessions
     WHERE user_id = $1 AND state = 'emergencyUnlocked'
       AND date_trunc('month', local_date) = date_trunc('month', $2::date)`,
    [userId, localDate],
  );
  return rows[0].count;
}

/** Every table with an account's rows cascades from `users`, so this statement erases them all. */
export async function deleteUser(pool: Pool, userId: string): Promise<void> {
  await pool.query('DELETE FROM users WHERE id = $1', [userId]);
}
