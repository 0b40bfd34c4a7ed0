import { randomUUID } from 'node:crypto';
import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { runMigrations } from '../../backend/src/database/migrations';

const CONNECTION_TIMEOUT_MS = 5_000;
/** The SQLSTATE of a connection to a database that does not exist. */
const INVALID_CATALOG_NAME = '3D000';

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

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs `statement` in the maintenance database, as some cannot run in the database that they name. */
export function runAdminStatement(statement: string): Promise<void> {
  return runStatement(getDatabaseUrl('postgres'), statement);
}

function createDatabase(name: string): Promise<void> {
  return runAdminStatement(
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  try {
    await runStatement(DEV_DATABASE_URL, 'SELECT 1');
  } catch (error) {
    if (!(
      error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME
    )) {
      throw error;
    }
    await createDatabase(
      decodeURI(new URL(DEV_DATABASE_URL).pathname.slice(1)),
    );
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
  await createDatabase(name);
  try {
    await runMigrations(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
