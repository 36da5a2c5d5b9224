import { addMs, MINUTE_MS } from '@swathline/domain/time';
import { and, eq, gte, isNull, or } from 'drizzle-orm';
import type { Transaction } from '../context';
import { events } from '../db/schema/events';
import { type EventInterval, type EventRow, raiseEvent, updateEvent } from './commands';

/**
 * How far apart the server and a phone can see the start of one breach. An unfinished observation
 * matches the other observer's for no longer than this, so it cannot suppress a later alarm.
 */
const OBSERVER_LAG_MS = 2 * MINUTE_MS;

function getAssumedEnd({ at, clearedAt }: Pick<EventRow, 'at' | 'clearedAt'>): Date {
  return clearedAt ?? addMs(at, OBSERVER_LAG_MS);
}

function getObservedStart({ at, observedFrom = at }: EventInterval): Date {
  return addMs(observedFrom, OBSERVER_LAG_MS) >= at ? observedFrom : at;
}

function isOverlapping(event: EventRow, interval: EventInterval): boolean {
  const { at, clearedAt, observedUntil = at } = interval;
  if (event.seenByServer && interval.observer === 'server') {
    // Exclusive at the event's end, because reports can share one time.
    return (!event.clearedAt || event.clearedAt > at) && (!clearedAt || clearedAt >= event.at);
  }
  const lastsUntilStart =
    (event.seenByServer && !event.clearedAt) || getAssumedEnd(event) >= getObservedStart(interval);
  return lastsUntilStart && getAssumedEnd({ at: observedUntil, clearedAt }) >= event.at;
}

/** Only telemetry keeps an event open; a phone may never upload the end of its breach. */
function mergeClearedAt(event: EventRow, { clearedAt, observer }: EventInterval): Date | null {
  if (!event.clearedAt) return event.seenByServer ? null : clearedAt;
  if (!clearedAt) return observer === 'server' ? null : event.clearedAt;
  return event.clearedAt > clearedAt ? event.clearedAt : clearedAt;
}

function mergeInterval(
  transaction: Transaction,
  event: EventRow,
  interval: EventInterval,
  canStartEarlier: boolean,
): Promise<void> {
  const { at, lat, lon, observer } = interval;
  const isServer = observer === 'server';
  // A phone cannot rewrite what telemetry has shown.
  const isTrusted =
    isServer || !event.seenByServer || addMs(at, OBSERVER_LAG_MS) >= event.triggeredAt;
  const startsEarlier = canStartEarlier && isTrusted && at < event.at;
  return updateEvent(transaction, event, {
    ...(startsEarlier && { at }),
    ...(startsEarlier && isServer && lat !== null && { lat, lon }),
    clearedAt: mergeClearedAt(event, interval),
    seenByServer: event.seenByServer || isServer,
    seenByPhone: event.seenByPhone || !isServer,
  });
}

/**
 * Merges `interval` into the event that it overlaps, or raises a new event. Returns the event's id.
 * The caller holds the robot's lock.
 */
export async function recordInterval(
  transaction: Transaction,
  interval: EventInterval,
): Promise<string> {
  const { id, robotId, type } = interval;
  const mayOverlap = or(
    isNull(events.clearedAt),
    gte(events.clearedAt, getObservedStart(interval)),
    id ? eq(events.id, id) : undefined,
  );
  const candidates = await transaction.db
    .select()
    .from(events)
    .where(and(eq(events.robotId, robotId), eq(events.type, type), mayOverlap))
    .orderBy(events.at);
  const overlapping = candidates.filter((event) => isOverlapping(event, interval));
  const target = candidates.find((event) => event.id === id) ?? overlapping.at(-1);
  if (target?.seenByServer && !overlapping.includes(target)) return target.id;

  // A robot has one uncleared event per type. Of two, a phone's ends; of two phones', the earlier.
  const staysUncleared = !(target ? mergeClearedAt(target, interval) : interval.clearedAt);
  const otherUncleared = candidates.find((event) => !event.clearedAt && event !== target);
  if (staysUncleared && otherUncleared) {
    if (interval.observer === 'phone' && interval.at < otherUncleared.at) {
      return raiseEvent(transaction, { ...interval, clearedAt: getAssumedEnd(interval) });
    }
    await updateEvent(transaction, otherUncleared, { clearedAt: getAssumedEnd(otherUncleared) });
  }

  if (!target) return raiseEvent(transaction, interval);
  await mergeInterval(transaction, target, interval, overlapping.length === 1);
  return target.id;
}
