import { randomUUID } from 'node:crypto';
import type { Timestamp } from '@reading-focus/domain/time';
import type { Pool, PoolClient } from 'pg';
import type { Queryable } from '../../database/pool';
import { INITIAL_CURSOR, type Cursor } from './cursor';

interface HeadRow {
  change_number: string;
  commit_id: string | null;
}

function toCursor(row: HeadRow): Cursor {
  return { changeNumber: Number(row.change_number), commitId: row.commit_id };
}

// A named statement is prepared once per connection. These run in most sync calls.

/** The cursor of the account's latest change. */
export async function readHead(pool: Pool, userId: string): Promise<Cursor> {
  const { rows } = await pool.query<HeadRow>({
    name: 'read-head',
    text: 'SELECT change_number, commit_id FROM sync_counters WHERE user_id = $1',
    values: [userId],
  });
  return rows[0] ? toCursor(rows[0]) : INITIAL_CURSOR;
}

/** As `readHead`, and blocks the account's other pushes until the transaction ends. Null for a deleted account. */
export async function lockHead(
  client: PoolClient,
  userId: string,
): Promise<Cursor | null> {
  // Account deletion locks the user before the counter. The same order prevents a deadlock.
  // A shared lock would let overlapping pushes starve the deletion.
  const { rows } = await client.query<HeadRow>({
    name: 'lock-head',
    text: `INSERT INTO sync_counters (user_id)
     SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE
     ON CONFLICT (user_id) DO UPDATE SET change_number = sync_counters.change_number
     RETURNING change_number, commit_id`,
    values: [userId],
  });
  return rows[0] ? toCursor(rows[0]) : null;
}

export async function advanceHead(
  client: PoolClient,
  userId: string,
  changeNumber: number,
): Promise<Cursor> {
  const commitId = randomUUID();
  await client.query({
    name: 'advance-head',
    text: `WITH new_commit AS (
       INSERT INTO sync_commits (user_id, change_number, id) VALUES ($1, $2, $3)
     )
     UPDATE sync_counters SET change_number = $2, commit_id = $3 WHERE user_id = $1`,
    values: [userId, changeNumber, commitId],
  });
  return { changeNumber, commitId };
}

export async function isInHistory(
  database: Queryable,
  userId: string,
  cursor: Cursor,
  head: Cursor,
): Promise<boolean> {
  if (cursor.commitId === null || cursor.commitId === head.commitId) {
    return cursor.changeNumber <= head.changeNumber;
  }
  const { rowCount } = await database.query(
    'SELECT FROM sync_commits WHERE user_id = $1 AND id = $2 AND change_number >= $3',
    [userId, cursor.commitId, cursor.changeNumber],
  );
  return rowCount === 1;
}

/** Maps each of `pushedTimes` to `clampedTime`, unless an earlier push has mapped it. */
export async function saveClampedTimes(
  client: PoolClient,
  userId: string,
  pushedTimes: Timestamp[],
  clampedTime: Timestamp,
): Promise<void> {
  await client.query(
    `INSERT INTO clamped_timestamps (user_id, pushed_time, clamped_time)
     SELECT $1, unnest($2::timestamptz[]), $3
     ON CONFLICT DO NOTHING`,
    [userId, pushedTimes, clampedTime],
  );
}

/** The clamped time of each of `pushedTimes` that has one. */
export async function findClampedTimes(
  client: PoolClient,
  userId: string,
  pushedTimes: Timestamp[],
): Promise<Map<Timestamp, Timestamp>> {
  if (pushedTimes.length === 0) {
    return new Map();
  }
  const { rows } = await client.query<{
    pushed_time: Date;
    clamped_time: Date;
  }>(
    'SELECT pushed_time, clamped_time FROM clamped_timestamps WHERE user_id = $1 AND pushed_time = ANY($2)',
    [userId, pushedTimes],
  );
  return new Map(
    rows.map(row => [
      row.pushed_time.toISOString(),
      row.clamped_time.toISOString(),
    ]),
  );
}
