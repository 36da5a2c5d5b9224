import { EVENT_TYPES } from '@swathline/domain/monitoring/eventTypes';
import type { EventType, Severity } from '@swathline/domain/schemas/events';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { enqueueEventAlerts } from '../alerts/enqueue';
import { appendRobotEntry } from '../audit/append';
import { computeDigest } from '../audit/digest';
import type { Transaction } from '../context';
import { events } from '../db/schema/events';
import { robots } from '../db/schema/robots';
import { HttpError } from '../http/errors';
import type { Caller } from '../http/types';
import { type RobotRow, selectRobots } from '../robots/queries';
import { findSiteAt } from '../sites/siteAtTime';
import { publishChange } from '../stream/changes';

export type EventRow = typeof events.$inferSelect;

/** A period in which an observer saw a condition. `clearedAt` is null while it lasts. */
export interface EventInterval extends Pick<
  EventRow,
  'robotId' | 'type' | 'at' | 'clearedAt' | 'lat' | 'lon'
> {
  id?: string;
  /** Defaults to the severity of `type`. */
  severity?: Severity;
  /** 0 without a geofence. */
  geofenceVersion: number;
  observer: 'server' | 'phone';
  /** The first and the newest fix of a breach in telemetry, for matching it with a phone's. */
  observedFrom?: Date;
  observedUntil?: Date;
}

/** Stores an event with its alerts and returns its id. The caller holds the robot's lock. */
export async function raiseEvent(
  transaction: Transaction,
  { observer, ...interval }: EventInterval,
): Promise<string> {
  const [robot] = await selectRobots(transaction, eq(robots.id, interval.robotId));
  const { siteCode } = await findSiteAt(transaction, robot, interval.at);
  const [event] = await transaction.db
    .insert(events)
    .values({
      ...interval,
      siteCode,
      triggeredAt: interval.at,
      severity: interval.severity ?? EVENT_TYPES[interval.type].severity,
      geofenceVersion: interval.geofenceVersion || null,
      seenByServer: observer === 'server',
      seenByPhone: observer === 'phone',
    })
    .onConflictDoNothing({ target: events.id })
    .returning();
  if (!event) throw new HttpError(409, 'duplicateId', 'Another event has this id');
  await enqueueEventAlerts(transaction, robot, event);
  await publishChange(transaction.db, 'recordsChanged', [robot.id]);
  return event.id;
}

/** Returns whether an event cleared. Older telemetry does not clear what only a phone has seen. */
export async function clearEvent(
  { db }: Transaction,
  robotId: string,
  type: EventType,
  clearedAt: Date,
): Promise<boolean> {
  const { rowCount } = await db
    .update(events)
    .set({ clearedAt: sql`greatest(${events.at}, ${clearedAt})` })
    .where(
      and(
        eq(events.robotId, robotId),
        eq(events.type, type),
        isNull(events.clearedAt),
        or(eq(events.seenByServer, true), lte(events.at, clearedAt)),
      ),
    );
  await publishChange(db, 'recordsChanged', [robotId]);
  return rowCount === 1;
}

export async function acknowledgeEvent(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  eventId: string,
  note: string | null,
): Promise<void> {
  const [event] = await transaction.db
    .update(events)
    .set({ ackBy: caller.id, ackByName: caller.displayName, ackAt: transaction.now, ackNote: note })
    .where(and(eq(events.id, eventId), isNull(events.ackAt)))
    .returning();
  if (!event) return;
  await appendRobotEntry(transaction, caller, robot, {
    action: 'eventAcknowledged',
    recordId: eventId,
    digest: computeDigest('acknowledgement', event),
    eventType: event.type,
    note,
  });
}

export async function updateEvent(
  { db }: Transaction,
  { id, robotId }: EventRow,
  changes: Partial<typeof events.$inferInsert>,
): Promise<void> {
  await db.update(events).set(changes).where(eq(events.id, id));
  await publishChange(db, 'recordsChanged', [robotId]);
}
