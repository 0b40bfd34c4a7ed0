import type { TestContext } from 'node:test';
import { Client } from 'pg';

/** Blocks writes to `tableName`, to hold a request in flight until `release` or the test's end. */
export async function lockTable(
  context: TestContext,
  databaseUrl: string,
  tableName: string,
) {
  const client = new Client(databaseUrl);
  await client.connect();
  context.after(() => client.end());
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);

  async function hasBlockedQuery() {
    const { rowCount } = await client.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
    );
    return rowCount !== 0;
  }

  return {
    async waitForBlockedQuery() {
      while (!(await hasBlockedQuery()));
    },
    release: () => client.query('ROLLBACK'),
  };
}
