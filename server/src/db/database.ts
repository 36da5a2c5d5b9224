import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
/** Together these keep a frozen process's locks from using up the other processes' connections. */
const LOCK_TIMEOUT_MS = 4000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const MIGRATION_LOCK_ID = 0x53574c4e;
/** Resolved through the package, because this file runs both from `src/` and bundled in `dist/`. */
const PACKAGE_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@swathline/server/package.json'),
);

/** The pool, or one of its connections inside a transaction. */
export type Queryable = NodePgDatabase & { $client: Pick<pg.Pool, 'query'> };
export type Database = NodePgDatabase & { $client: pg.Pool };
type Connection = NodePgDatabase & { $client: pg.PoolClient };

const connections = new WeakMap<pg.PoolClient, Connection>();

export function openDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // A lost connection rejects its queries and leaves the pool. It also emits `error`, which would
  // end the process without a listener.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return drizzle(pool, { casing: 'snake_case' });
}

export async function runOnConnection<Result>(
  database: Database,
  run: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const connection = connections.get(client) ?? drizzle(client, { casing: 'snake_case' });
    connections.set(client, connection);
    return await run(connection);
  } finally {
    client.release();
  }
}

/** Serializes schema changes between processes that start together. */
export function runWithMigrationLock<Result>(
  database: Database,
  run: () => Promise<Result>,
): Promise<Result> {
  return runOnConnection(database, async ({ $client }) => {
    await $client.query(
      `set local lock_timeout = 0; select pg_advisory_lock(${MIGRATION_LOCK_ID})`,
    );
    try {
      return await run();
    } finally {
      await $client.query('select pg_advisory_unlock($1)', [MIGRATION_LOCK_ID]);
    }
  });
}

export function migrateDatabase(database: Database): Promise<void> {
  return runWithMigrationLock(database, () =>
    migrate(database, { migrationsFolder: join(PACKAGE_DIRECTORY, 'migrations') }),
  );
}
