import type { Clock } from '@swathline/domain/time';
import type { FastifyBaseLogger } from 'fastify';
import { type Database, type Queryable, runOnConnection } from './db/database';
import type { PurchaseVerifier } from './entitlements/grants';
import type { Mailer } from './mail/mailer';
import type { MailJob, MailQueue } from './mail/mailQueue';

export interface ServerDependencies {
  database: Database;
  mailer: Mailer;
  clock: Clock;
  historyRetentionMonths: number;
  /** Without one, only the admin command grants entitlements. */
  purchaseVerifier?: PurchaseVerifier;
}

export interface ServerContext extends ServerDependencies {
  mailQueue: MailQueue;
  log: FastifyBaseLogger;
}

/** What a read needs: a connection, and one value of the clock. */
export interface QueryScope {
  db: Queryable;
  now: Date;
}

export interface Transaction extends QueryScope {
  /** The job commits or rolls back with the transaction. */
  enqueueMail: (job: MailJob) => Promise<void>;
}

export function createQueryScope({ database, clock }: ServerContext): QueryScope {
  return { db: database, now: clock.getNow() };
}

export function runTransaction<Result>(
  { database, clock, mailQueue }: ServerContext,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runOnConnection(database, (connection) =>
    connection.transaction(() =>
      run({
        db: connection,
        now: clock.getNow(),
        enqueueMail: (job) => mailQueue.enqueueJob(job, connection.$client),
      }),
    ),
  );
}
