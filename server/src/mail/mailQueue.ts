import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import { type Database, runWithMigrationLock } from '../db/database';
import { unwrapQueryError } from '../db/errors';

const QUEUE_NAME = 'mail';
const BATCH_SIZE = 10;
const RETRY_DELAY_S = 10;
const RETRY_PERIOD_S = 3 * 24 * 60 * 60;
/** A job held by a crashed process is retried after this time and the next maintenance run. */
const JOB_TIMEOUT_S = 30;
const MAINTENANCE_INTERVAL_S = 5;

export interface MailJob {
  userId: string;
  /** The mail is dropped if the user has lost access to this robot. */
  robotId: string | null;
  subject: string;
  text: string;
}

export interface MailQueue {
  enqueueJob: (job: MailJob, client: pg.ClientBase) => Promise<void>;
  /** Runs one batch of due jobs and returns their count. A rejected job is retried. */
  processJobs: (runJob: (job: MailJob) => Promise<void>) => Promise<number>;
  close: () => Promise<void>;
}

export async function openMailQueue(
  database: Database,
  log: FastifyBaseLogger,
): Promise<MailQueue> {
  // `work` and `schedule` of pg-boss 10 leave a rejection unhandled when the database connection
  // is lost, which ends the process. `fetch` has no such fault.
  const boss = new PgBoss({
    db: { executeSql: (text, values) => database.$client.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_S,
  });
  boss.on('error', (error) => log.error({ err: error }, 'mail queue maintenance failed'));
  await runWithMigrationLock(database, async () => {
    await boss.start();
    await boss.createQueue(QUEUE_NAME);
  });

  return {
    async enqueueJob(job, client) {
      await boss.send(QUEUE_NAME, job, {
        db: { executeSql: (text, values) => client.query(text, values) },
        retryDelay: RETRY_DELAY_S,
        retryLimit: RETRY_PERIOD_S / RETRY_DELAY_S,
        expireInSeconds: JOB_TIMEOUT_S,
      });
    },
    async processJobs(runJob) {
      const jobs = await boss.fetch<MailJob>(QUEUE_NAME, { batchSize: BATCH_SIZE });
      await Promise.all(
        jobs.map(async ({ id, data }) => {
          try {
            await runJob(data);
            await boss.complete(QUEUE_NAME, id);
          } catch (error) {
            log.warn({ err: unwrapQueryError(error), jobId: id }, 'mail job failed');
            await boss.fail(QUEUE_NAME, id);
          }
        }),
      );
      return jobs.length;
    },
    close: () => boss.stop({ graceful: false }),
  };
}
