import { and, asc, desc, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { telemetryReports } from '../db/schema/telemetry';
import type { IncomingReport, StoredReport } from './types';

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
