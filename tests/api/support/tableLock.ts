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

  async function countBlockedQueries() {
    // A transaction otherwise keeps its first view of pg_stat_activity.
    await client.query('SELECT pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount;
  }

  return {
    /** Resolves once `queryCount` queries wait for this lock or for one another. */
    async waitForBlockedQuery(queryCount = 1) {
      while ((await countBlockedQueries()) < queryCount);
    },
    release: () => client.query('ROLLBACK'),
  };
}
