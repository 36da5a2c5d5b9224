import { and, eq, gt, isNull, or } from 'drizzle-orm';
import type { Transaction } from '../../context';
import { events } from '../../db/schema/events';
import { type EventInterval, type EventRow, updateEvent } from '../../events/commands';
import { recordInterval } from '../../events/intervals';
import { type Condition, CONDITIONS } from '../conditions';
import { findNewestFixTime } from '../neighbours';
import { createReportInterval } from '../trackedEvents';
import type { IncomingReport } from '../types';

async function measureInterval(
  { db }: Transaction,
  robotId: string,
  condition: Condition,
  start: IncomingReport,
): Promise<EventInterval> {
  const end = await condition.findNextConfirmation(db, start, false);
  return {
    ...createReportInterval(robotId, condition.type, start),
    clearedAt: end?.at ?? null,
    observedUntil: await findNewestFixTime(db, robotId),
  };
}

/**
 * Divides `event` at `end`, where its condition turns out to have stopped. The event keeps the part
 * that it alerted for, with its acknowledgement, and the other part becomes a new event.
 */
async function splitEvent(
  transaction: Transaction,
  event: EventRow,
  condition: Condition,
  end: IncomingReport,
): Promise<void> {
  const { robotId, type, at, lat, lon, geofenceVersion } = event;
  const restart = await condition.findNextConfirmation(transaction.db, end, true);
  if (restart && restart.at <= event.triggeredAt) {
    await updateEvent(transaction, event, { at: restart.at, lat: restart.lat, lon: restart.lon });
    await recordInterval(transaction, {
      robotId,
      type,
      at,
      clearedAt: end.at,
      lat,
      lon,
      geofenceVersion: geofenceVersion ?? 0,
      observer: 'server',
    });
  } else {
    await updateEvent(transaction, event, { clearedAt: end.at });
    if (restart)
      await recordInterval(
        transaction,
        await measureInterval(transaction, robotId, condition, restart),
      );
  }
}

/** Corrects the events wherever a late report, with its stored neighbours, contradicts them. */
export async function evaluateLateReports(
  transaction: Transaction,
  robotId: string,
  reports: IncomingReport[],
): Promise<void> {
  const { db } = transaction;
  const sortedReports = reports.toSorted(
    (first, second) => first.at.getTime() - second.at.getTime(),
  );
  const isRelevant = and(
    eq(events.robotId, robotId),
    eq(events.seenByServer, true),
    or(isNull(events.clearedAt), gt(events.clearedAt, sortedReports[0].at)),
  );
  let storedEvents = await db.select().from(events).where(isRelevant);

  for (const report of sortedReports) {
    for (const condition of CONDITIONS) {
      const isPresent = condition.isPresentIn(report);
      const event = storedEvents.find(
        ({ type, at, clearedAt }) =>
          type === condition.type && at <= report.at && (!clearedAt || clearedAt > report.at),
      );
      if (isPresent === undefined || isPresent === (event !== undefined)) continue;

      const confirmation = await condition.findConfirmation(db, report, isPresent);
      if (!confirmation) continue;
      if (event) await splitEvent(transaction, event, condition, confirmation);
      else
        await recordInterval(
          transaction,
          await measureInterval(transaction, robotId, condition, confirmation),
        );
      storedEvents = await db.select().from(events).where(isRelevant);
    }
  }
}
