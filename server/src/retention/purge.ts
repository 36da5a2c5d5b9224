import { addMs, DAY_MS } from '@swathline/domain/time';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { appendRobotEntry } from '../audit/append';
import { runTransaction, type ServerContext, type Transaction } from '../context';
import { rateLimits, signInCodes } from '../db/schema/accounts';
import { pushDeliveries } from '../db/schema/alerts';
import { robots } from '../db/schema/robots';
import { telemetryReports } from '../db/schema/telemetry';
import { lockRobots } from '../robots/queries';

const PUSH_RETENTION_MS = 30 * DAY_MS;
const SERVER_ACTOR = { id: null, displayName: 'Swathline' };

async function purgeRobot(transaction: Transaction, robotId: string): Promise<void> {
  const [robot] = await lockRobots(transaction, eq(robots.id, robotId));
  if (!robot) return;
  await transaction.db.delete(telemetryReports).where(eq(telemetryReports.robotId, robotId));
  await transaction.db.delete(robots).where(eq(robots.id, robotId));
  await appendRobotEntry(transaction, SERVER_ACTOR, robot, { action: 'historyPurged' });
}

/** Deletes the history of robots removed before the retention period, and expired transient rows. */
export async function purgeExpiredData(context: ServerContext): Promise<void> {
  const { database, clock, historyRetentionMonths } = context;
  const now = clock.getNow();
  const cutoff = sql`${now}::timestamptz - make_interval(months => ${historyRetentionMonths})`;

  for (const { id } of await database
    .select({ id: robots.id })
    .from(robots)
    .where(lt(robots.removedAt, cutoff))) {
    await runTransaction(context, (transaction) => purgeRobot(transaction, id));
  }
  await database
    .delete(telemetryReports)
    .where(and(isNull(telemetryReports.robotId), lt(telemetryReports.at, cutoff)));
  await database
    .delete(pushDeliveries)
    .where(lt(pushDeliveries.createdAt, addMs(now, -PUSH_RETENTION_MS)));
  await database.delete(rateLimits).where(lt(rateLimits.expiresAt, now));
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, addMs(now, -DAY_MS)));
}
