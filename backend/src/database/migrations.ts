import { runner } from 'node-pg-migrate';

/** Relative to the repository root, which is the working directory of every npm script. */
const MIGRATIONS_DIRECTORY = 'backend/migrations';

/** Applies the pending migrations in one transaction and returns their names. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    // Several instances may run this at once during a deployment.
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map(migration => migration.name);
}
