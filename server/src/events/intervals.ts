import type { EventType } from '@swathline/domain/schemas/events';
import { addMs, MINUTE_MS } from '@swathline/domain/time';
import { and, eq, gt, gte, isNull, lte, or } from 'drizzle-orm';
import type { Transaction } from '../context';
import type { Queryable } from '../db/database';
import { events } from '../db/schema/events';
import { publishChange } from '../stream/changes';
import { clearEvent, type EventInterval, type EventRow, raiseEvent } from './commands';

/**
 * A phone may never upload the end of a breach, so its open interval covers only this long. That is
 * enough for telemetry to confirm the same breach, and cannot suppress a later alarm.
 */
const OPEN_PHONE_INTERVAL_MS = 2 * MINUTE_MS;

type Coverage = Pick<EventRow, 'at' | 'clearedAt' | 'seenByServer'>;

/** Returns null for an interval that lasts until telemetry ends it. */
function getCoverageEnd({ at, clearedAt, seenByServer }: Coverage): Date | null {
  return clearedAt ?? (seenByServer ? null : addMs(at, OPEN_PHONE_INTERVAL_MS));
}

function endsBefore(interval: Coverage, time: Date): boolean {
  const end = getCoverageEnd(interval);
  return end !== null && end < time;
}

function isOverlapping(event: Coverage, interval: Coverage): boolean {
  // Reports can share one time, so the server may see a condition end and return at that instant.
  const followsEvent =
    event.seenByServer &&
    interval.seenByServer &&
    event.clearedAt?.getTime() === interval.at.getTime();
  return !followsEvent && !endsBefore(event, interval.at) && !endsBefore(interval, event.at);
}

function mergeClearedAt(event: Coverage, interval: Coverage): Date | null {
  if (getCoverageEnd(event) === null || getCoverageEnd(interval) === null) return null;
  if (!event.clearedAt || !interval.clearedAt) return event.clearedAt ?? interval.clearedAt;
  return event.clearedAt > interval.clearedAt ? event.clearedAt : interval.clearedAt;
}

/**
 * Merges `interval` into the newest event that it overlaps, or raises a new event. Returns the
 * event's id. The caller holds the robot's lock.
 */
export async function recordInterval(
  transaction: Transaction,
  interval: EventInterval,
): Promise<string> {
  const { db } = transaction;
  const { id, robotId, type, at, lat, lon, observer } = interval;
  const coverage: Coverage = { ...interval, seenByServer: observer === 'server' };
  const candidates = await db
    .select()
    .from(events)
    .where(
      and(
        eq(events.robotId, robotId),
        eq(events.type, type),
        or(isNull(events.clearedAt), gte(events.clearedAt, at), id ? eq(events.id, id) : undefined),
      ),
    )
    .orderBy(events.at);
  const overlapping = candidates.filter(
    (event) => event.id === id || isOverlapping(event, coverage),
  );
  const target = overlapping.at(-1);
  let clearedAt = target ? mergeClearedAt(target, coverage) : interval.clearedAt;

  // A robot has one uncleared event per type. Of two, the earlier is a phone's, and it ends.
  const otherUncleared = candidates.find((event) => !event.clearedAt && event !== target);
  if (!clearedAt && otherUncleared) {
    if (endsBefore(coverage, otherUncleared.at)) clearedAt = getCoverageEnd(coverage);
    else await clearEvent(transaction, robotId, type, getCoverageEnd(otherUncleared) ?? at);
  }
  if (!target) return raiseEvent(transaction, { ...interval, clearedAt });

  const startsEarlier = overlapping.length === 1 && at < target.at;
  await db
    .update(events)
    .set({
      ...(startsEarlier && { at, lat: lat ?? target.lat, lon: lon ?? target.lon }),
      clearedAt,
      seenByServer: target.seenByServer || observer === 'server',
      seenByPhone: target.seenByPhone || observer === 'phone',
    })
    .where(eq(events.id, target.id));
  await publishChange(db, 'recordsChanged', [robotId]);
  return target.id;
}

export async function isCoveredByServerEvent(
  db: Queryable,
  robotId: string,
  type: EventType,
  time: Date,
): Promise<boolean> {
  const coversTime = and(
    lte(events.at, time),
    or(isNull(events.clearedAt), gt(events.clearedAt, time)),
  );
  return (
    (await db.$count(
      events,
      and(
        eq(events.robotId, robotId),
        eq(events.type, type),
        eq(events.seenByServer, true),
        coversTime,
      ),
    )) > 0
  );
}
