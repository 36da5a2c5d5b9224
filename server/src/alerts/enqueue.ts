import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../context';
import { alertPreferences } from '../db/schema/alerts';
import type { events } from '../db/schema/events';
import { isAnyOf } from '../db/sql';
import { listMemberIds, type RobotRow } from '../robots/queries';
import { composeEventMessage } from './messages';
import { resolveChannels } from './preferences';
import { enqueuePush } from './pushQueue';

export async function enqueueEventAlerts(
  transaction: Transaction,
  robot: RobotRow,
  event: typeof events.$inferSelect,
): Promise<void> {
  if (!robot.isMonitored || robot.removedAt) return;
  const { id: eventId, robotId, type, severity } = event;
  const userIds = listMemberIds(robot);
  const preferences = await transaction.db
    .select()
    .from(alertPreferences)
    .where(and(isAnyOf(alertPreferences.userId, userIds), eq(alertPreferences.type, type)));
  const { title, pushBody, mailText } = composeEventMessage(robot, event);

  for (const userId of userIds) {
    const { push, email } = resolveChannels(
      preferences.find((preference) => preference.userId === userId),
      severity,
    );
    if (push)
      await enqueuePush(transaction, userId, { eventId, robotId, severity, title, body: pushBody });
    if (email) await transaction.enqueueMail({ userId, robotId, subject: title, text: mailText });
  }
}
