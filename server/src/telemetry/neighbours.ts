import { evaluateGeofence } from '@swathline/domain/monitoring/geofence';
import { and, asc, desc, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { telemetryReports } from '../db/schema/telemetry';
import type { IncomingReport, StoredReport } from './types';

type GeofenceResult = 'breach' | 'inside';

export const hasFix = ne(telemetryReports.fixType, 'none');

/** Finds the robot's nearest stored report before or after `report` that meets `condition`. */
export async function findNeighbour(
  db: Queryable,
  report: IncomingReport,
  direction: 'previous' | 'next',
  condition: SQL | undefined,
): Promise<StoredReport | undefined> {
  const { robotId, deviceId, id, at, sequence } = telemetryReports;
  const ownSequence = db
    .select({ sequence })
    .from(telemetryReports)
    .where(and(eq(deviceId, report.deviceId), eq(id, report.id)));
  const [operator, order] = direction === 'next' ? [sql`>`, asc] : [sql`<`, desc];
  const [neighbour] = await db
    .select()
    .from(telemetryReports)
    .where(
      and(
        sql`${robotId} = ${report.robotId}`,
        sql`(${at}, ${sequence}) ${operator} (${report.at}, ${ownSequence})`,
        condition,
      ),
    )
    .orderBy(order(at), order(sequence))
    .limit(1);
  return neighbour;
}

/** Returns the second of two consecutive fixes that include `fix` and give `result`. */
export async function findPairAround(
  db: Queryable,
  fix: IncomingReport,
  result: GeofenceResult,
): Promise<IncomingReport | undefined> {
  const previous = await findNeighbour(db, fix, 'previous', hasFix);
  if (previous && evaluateGeofence(previous.isOutside, fix.isOutside) === result) return fix;
  const next = await findNeighbour(db, fix, 'next', hasFix);
  return next && evaluateGeofence(fix.isOutside, next.isOutside) === result ? next : undefined;
}

/** Returns the second of the first two consecutive fixes after `report` that give `result`. */
export async function findPairAfter(
  db: Queryable,
  report: IncomingReport,
  result: GeofenceResult,
): Promise<IncomingReport | undefined> {
  const first = await findNeighbour(
    db,
    report,
    'next',
    and(hasFix, eq(telemetryReports.isOutside, result === 'breach')),
  );
  const second = first && (await findNeighbour(db, first, 'next', hasFix));
  if (!first || !second) return undefined;
  return evaluateGeofence(first.isOutside, second.isOutside) === result
    ? second
    : findPairAfter(db, second, result);
}

export async function findNewestFixTime(db: Queryable, robotId: string): Promise<Date | undefined> {
  const { at } = telemetryReports;
  const [newest] = await db
    .select({ at })
    .from(telemetryReports)
    .where(and(eq(telemetryReports.robotId, robotId), hasFix))
    .orderBy(desc(at))
    .limit(1);
  return newest?.at;
}
