import { randomUUID } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';
import { runMigrations } from '../../backend/src/database/migrations';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/reading_focus_dev';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** The URL of the database `name` on the server of `DEV_DATABASE_URL`. */
function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runAdminStatement(statement: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty, migrated database for a test or a benchmark. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `reading_focus_test_${randomUUID().replaceAll('-', '')}`;
  const database = {
    url: getDatabaseUrl(name),
    drop: () =>
      runAdminStatement(`DROP DATABASE ${escapeIdentifier(name)} WITH (FORCE)`),
  };
  await runAdminStatement(
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  try {
    await runMigrations(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
