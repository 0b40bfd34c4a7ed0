import type { Pool, PoolClient } from 'pg';

/**
 * Returns a connection in a transaction that is set up for bulk work. The caller
 * ends it with `release(true)`: closing the connection rolls back whatever is
 * uncommitted, even in the middle of a COPY, and drops the temporary tables.
 */
export async function beginImportTransaction(pool: Pool): Promise<PoolClient> {
  const client = await pool.connect();
  // A lost connection also rejects the current or next query, which reports it.
  client.on('error', () => {});
  try {
    await client.query(`
      BEGIN;
      SET statement_timeout = 0;
      SET idle_in_transaction_session_timeout = 0;
      SET work_mem = '128MB';
      SET maintenance_work_mem = '256MB';
      SET jit = off`);
    return client;
  } catch (error) {
    client.release(true);
    throw error;
  }
}
