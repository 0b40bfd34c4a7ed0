import { createHash } from 'node:crypto';
import type { Pool } from 'pg';
import type { AppleGrant } from './appleTokenClient';

export interface RefreshToken {
  value: string;
  expiresAt: Date;
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export async function insertRefreshToken(
  pool: Pool,
  userId: string,
  token: RefreshToken,
): Promise<void> {
  await pool.query(
    'INSERT INTO refresh_tokens (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [hashToken(token.value), userId, token.expiresAt],
  );
}

/** Leaves only `usedToken` and `successor` valid. Returns the user id, or null for an invalid token. */
export async function rotateRefreshToken(
  pool: Pool,
  usedToken: string,
  successor: RefreshToken,
  now: Date,
): Promise<string | null> {
  const { rows } = await pool.query<{ user_id: string }>(
    `UPDATE refresh_tokens SET previous_token_hash = $1, token_hash = $2, expires_at = $3
     WHERE $1 IN (token_hash, previous_token_hash) AND expires_at > $4
     RETURNING user_id`,
    [
      hashToken(usedToken),
      hashToken(successor.value),
      successor.expiresAt,
      now,
    ],
  );
  return rows[0]?.user_id ?? null;
}

/** Also invalidates the token's predecessor or successor. */
export async function deleteRefreshToken(
  pool: Pool,
  token: string,
): Promise<void> {
  await pool.query(
    'DELETE FROM refresh_tokens WHERE $1 IN (token_hash, previous_token_hash)',
    [hashToken(token)],
  );
}

export async function upsertAppleGrant(
  pool: Pool,
  userId: string,
  grant: AppleGrant,
): Promise<void> {
  await pool.query(
    `INSERT INTO apple_grants (user_id, client_id, refresh_token) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, client_id) DO UPDATE SET refresh_token = $3`,
    [userId, grant.clientId, grant.refreshToken],
  );
}

export async function listAppleGrants(
  pool: Pool,
  userId: string,
): Promise<AppleGrant[]> {
  const { rows } = await pool.query<AppleGrant>(
    `SELECT client_id AS "clientId", refresh_token AS "refreshToken"
     FROM apple_grants WHERE user_id = $1`,
    [userId],
  );
  return rows;
}
