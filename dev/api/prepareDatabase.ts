import { Pool } from 'pg';
import { runMigrations } from '../../backend/src/database/migrations';
import { getErrorMessage, runCommand } from '../../backend/src/runCommand';
import { createDevDatabaseIfMissing, DEV_DATABASE_URL } from './databases';

await runCommand(async () => {
  await createDevDatabaseIfMissing().catch(error => {
    throw new Error(
      `Cannot use PostgreSQL (${getErrorMessage(error)}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
    );
  });
  await runMigrations(DEV_DATABASE_URL);
  const pool = new Pool({ connectionString: DEV_DATABASE_URL });
  await pool.end();
});
