import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5_000;
/** How much longer than the server the client waits, for a host that no longer answers at all. */
const CLIENT_TIMEOUT_MARGIN_MS = 2_000;

/** The pool, or the client of an open transaction. */
export type Queryable = Pool | PoolClient;

export interface PoolOptions {
  databaseUrl: string;
  poolSize: number;
  statementTimeoutMs: number;
}

export function createPool(options: PoolOptions, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: options.databaseUrl,
    application_name: 'reading-focus-api',
    max: options.poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: options.statementTimeoutMs,
    idle_in_transaction_session_timeout: options.statementTimeoutMs,
    query_timeout: options.statementTimeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
  });
  // An `error` event without a listener ends the process. A client emits one whenever it loses its
  // connection, and the pool repeats it if that client was idle. The pool reconnects on demand.
  pool.on('connect', client => {
    client.on('error', error => {
      logger.warn({ err: error }, 'database connection lost');
    });
  });
  pool.on('error', () => {});
  return pool;
}
