import { z } from 'zod';
import { databaseUrlSchema, parseEnvironment } from '../src/config/environment';
import { runMigrations } from '../src/database/migrations';
import { runCommand } from '../src/runCommand';

await runCommand(async () => {
  const { DATABASE_URL } = parseEnvironment(
    z.object({ DATABASE_URL: databaseUrlSchema }),
  );
  const names = await runMigrations(DATABASE_URL);
  console.log(
    names.length > 0
      ? `Applied ${names.join(', ')}.`
      : 'No pending migrations.',
  );
});
