import { evaluateGeofence } from '@swathline/domain/monitoring/geofence';
import { and, arrayContains, not } from 'drizzle-orm';
import type { Transaction } from '../../context';
import type { Queryable } from '../../db/database';
import { telemetryReports } from '../../db/schema/telemetry';
import { isCoveredByServerEvent, recordInterval } from '../../events/intervals';
import { findNeighbour, hasFix } from '../neighbours';
import { createReportInterval } from '../trackedEvents';
import type { IncomingReport } from '../types';

const isInsideFix = and(hasFix, not(telemetryReports.isOutside));

/** Returns the second of two consecutive outside fixes that include `report`. */
async function findBreachStart(
  db: Queryable,
  report: IncomingReport,
): Promise<IncomingReport | null> {
  const previous = await findNeighbour(db, report, 'previous', hasFix);
  if (previous && evaluateGeofence(previous.isOutside, report.isOutside) === 'breach')
    return report;
  const next = await findNeighbour(db, report, 'next', hasFix);
  return next && evaluateGeofence(report.isOutside, next.isOutside) === 'breach' ? next : null;
}

async function findBreachEnd(db: Queryable, outsideFix: IncomingReport): Promise<Date | null> {
  const first = await findNeighbour(db, outsideFix, 'next', isInsideFix);
  const second = first && (await findNeighbour(db, first, 'next', hasFix));
  if (!first || !second) return null;
  return evaluateGeofence(first.isOutside, second.isOutside) === 'inside'
    ? second.at
    : findBreachEnd(db, second);
}

/** Evaluates the fix and the faults of a stored late report with its stored neighbours. */
export async function evaluateLateReport(
  transaction: Transaction,
  robotId: string,
  report: IncomingReport,
): Promise<void> {
  const { db } = transaction;
  if (report.isOutside && !(await isCoveredByServerEvent(db, robotId, 'geofence', report.at))) {
    const start = await findBreachStart(db, report);
    if (start) {
      await recordInterval(transaction, {
        ...createReportInterval(robotId, 'geofence', start),
        clearedAt: await findBreachEnd(db, start),
      });
    }
  }
  for (const fault of report.faults) {
    if (await isCoveredByServerEvent(db, robotId, fault, report.at)) continue;
    const end = await findNeighbour(
      db,
      report,
      'next',
      not(arrayContains(telemetryReports.faults, [fault])),
    );
    await recordInterval(transaction, {
      ...createReportInterval(robotId, fault, report),
      clearedAt: end?.at ?? null,
    });
  }
}
