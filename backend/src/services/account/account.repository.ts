import type { Pool } from 'pg';

export async function hasUser(pool: Pool, userId: string): Promise<boolean> {
  const { rowCount } = await pool.query({
    // Named, so that each connection prepares it once: it runs on every authenticated request.
    name: 'has-user',
    text: 'SELECT FROM users WHERE id = $1',
    values: [userId],
  });
  return rowCount === 1;
}
