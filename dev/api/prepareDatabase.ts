import { Pool } from 'pg';
import { runMigrations } from '../../backend/src/database/migrations';
import { getErrorMessage, runCommand } from '../../backend/src/runCommand';
import { seedCatalog } from './catalog/seedCatalog';
import { createDevDatabaseIfMissing } from './databases';
import { loadDevConfig } from './devDependencies';

await runCommand(async () => {
  const { DATABASE_URL } = loadDevConfig(process.env);
  await createDevDatabaseIfMissing().catch(error => {
    throw new Error(
      `Cannot use PostgreSQL (${getErrorMessage(error)}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
    );
  });
  await runMigrations(DATABASE_URL);
  const pool = new Pool({ connectionString: DATABASE_URL });
  await seedCatalog(pool);
  await pool.end();
});
