import { randomUUID } from 'node:crypto';
import type { Alert } from '@swathline/domain/schemas/alerts';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import type { Transaction } from '../context';
import type { Queryable } from '../db/database';
import { authSessions } from '../db/schema/accounts';
import { pushDeliveries, pushTokens } from '../db/schema/alerts';
import type { Caller } from '../http/types';
import { hasLinkedRobot } from '../robots/queries';
import { publishChange } from '../stream/changes';

/** Queues one alert for each phone on which the user has a push token. */
export async function enqueuePush(
  { db, now }: Transaction,
  userId: string,
  content: Omit<Alert, 'id'>,
): Promise<void> {
  const registeredIds = db
    .select({ id: pushTokens.authSessionId })
    .from(pushTokens)
    .where(eq(pushTokens.userId, userId));
  // The lock keeps a concurrent sign-out from failing the insert, and with it the event.
  const phones = await db
    .select({ id: authSessions.id })
    .from(authSessions)
    .where(inArray(authSessions.id, registeredIds))
    .for('key share');
  if (phones.length === 0) return;

  const alert = { ...content, id: randomUUID() };
  await db.insert(pushDeliveries).values(
    phones.map(({ id }) => ({
      authSessionId: id,
      alertId: alert.id,
      alert,
      robotId: alert.robotId,
      createdAt: now,
    })),
  );
  await publishChange(db, 'alertsQueued', [userId]);
}

/** Lists the unconfirmed alerts of robots that the caller can still see, oldest first. */
export async function listQueuedAlerts(db: Queryable, caller: Caller): Promise<Alert[]> {
  const { authSessionId, robotId, alert, createdAt } = pushDeliveries;
  const rows = await db
    .select({ alert })
    .from(pushDeliveries)
    .where(
      and(
        eq(authSessionId, caller.authSessionId),
        or(isNull(robotId), hasLinkedRobot(caller.id, robotId)),
      ),
    )
    .orderBy(createdAt);
  return rows.map((row) => row.alert);
}

export async function confirmAlert(db: Queryable, caller: Caller, alertId: string): Promise<void> {
  await db
    .delete(pushDeliveries)
    .where(
      and(
        eq(pushDeliveries.authSessionId, caller.authSessionId),
        eq(pushDeliveries.alertId, alertId),
      ),
    );
}
