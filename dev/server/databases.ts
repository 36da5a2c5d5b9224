import { randomBytes } from 'node:crypto';
import { describeError } from '@swathline/server/db/errors';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/swathline_dev';

function replaceDatabaseName(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs a statement in the `postgres` database of the development PostgreSQL server. */
async function runMaintenanceQuery(text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName('postgres'));
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new Error(
      `${describeError(error)}\nStart PostgreSQL, and set DATABASE_URL to a role that may create databases:\n  export DATABASE_URL=postgres://user:password@localhost:5432/swathline_dev`,
    );
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    name,
  ]);
  if (!rowCount)
    await runMaintenanceQuery(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
}

/** Returns the URL of a new, empty database. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(`swathline_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
