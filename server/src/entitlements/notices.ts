import { addMs, DAY_MS } from '@swathline/domain/time';
import { and, eq, gt, isNull, lte, ne, notExists, type SQL } from 'drizzle-orm';
import { formatSiteTime } from '../alerts/messages';
import { runTransaction, type ServerContext, type Transaction } from '../context';
import { entitlements } from '../db/schema/entitlements';
import { theftModes } from '../db/schema/events';
import { robots } from '../db/schema/robots';
import { type RobotRow, selectRobots } from '../robots/queries';

const ADVANCE_NOTICE_MS = 7 * DAY_MS;

type Notice = 'expiring' | 'expired';

function composeNotice(
  notice: Notice,
  { name, serial, timeZone }: RobotRow,
  expiresAt: Date,
): { subject: string; text: string } {
  const expiry = formatSiteTime(expiresAt, timeZone);
  return notice === 'expiring'
    ? {
        subject: `Cloud monitoring for ${name} ends soon`,
        text: `The subscription for ${name} (${serial}) ends on ${expiry}. Renew it to keep its geofence and theft alerts.`,
      }
    : {
        subject: `Alerts for ${name} have stopped`,
        text: `The subscription for ${name} (${serial}) ended on ${expiry}, so nobody receives its alerts. Its reports are still recorded, and appear when you renew.`,
      };
}

async function enqueueNotices(
  transaction: Transaction,
  notice: Notice,
  isDue: SQL | undefined,
): Promise<void> {
  for (const { robotId, expiresAt } of await transaction.db
    .update(entitlements)
    .set({ sentNotice: notice })
    .where(isDue)
    .returning()) {
    const [robot] = await selectRobots(
      transaction,
      and(eq(robots.id, robotId), isNull(robots.removedAt)),
    );
    if (robot)
      await transaction.enqueueMail({
        userId: robot.ownerId,
        robotId,
        ...composeNotice(notice, robot, expiresAt),
      });
  }
}

export function sendExpiryNotices(context: ServerContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const { expiresAt, sentNotice, robotId } = entitlements;
    const hasNoTheftMode = notExists(
      db.select().from(theftModes).where(eq(theftModes.robotId, robotId)),
    );
    await enqueueNotices(
      transaction,
      'expiring',
      and(
        eq(sentNotice, 'none'),
        gt(expiresAt, now),
        lte(expiresAt, addMs(now, ADVANCE_NOTICE_MS)),
      ),
    );
    await enqueueNotices(
      transaction,
      'expired',
      and(ne(sentNotice, 'expired'), lte(expiresAt, now), hasNoTheftMode),
    );
  });
}
