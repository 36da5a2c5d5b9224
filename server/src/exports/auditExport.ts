import type { AuditChange } from '@swathline/domain/schemas/audit';
import type { AuditExport, ExportQuery } from '@swathline/domain/schemas/auditExport';
import { and, between, eq, gte, isNull, lte, or } from 'drizzle-orm';
import { hasAction, toAuditEntry } from '../audit/queries';
import type { QueryScope } from '../context';
import { auditChains, auditEntries } from '../db/schema/audit';
import { workSessions } from '../db/schema/history';
import { zones } from '../db/schema/mapping';
import { listAlarms } from '../events/queries';
import { findVersionAt, getGeofence, listVersionStarts } from '../geofence/versions';
import {
  aggregateTraces,
  getPeriod,
  listSummaries,
  overlapsRange,
  requireSummary,
} from '../history/queries';
import { getHistoryEnd, resolveRange } from '../history/range';
import type { Caller } from '../http/types';
import { listZones } from '../mapping/queries';
import type { RobotRow } from '../robots/queries';

const MAP_ACTIONS: AuditChange['action'][] = [
  'mappingSessionSaved',
  'zoneRenamed',
  'zoneDeleted',
  'corridorAdded',
  'corridorDeleted',
  'paramsChanged',
  'geofenceChanged',
];

/** Collects one robot's records of a period, with the zones and the geofence of that time. */
export async function buildAuditExport(
  scope: QueryScope,
  caller: Caller,
  robot: RobotRow,
  query: ExportQuery,
  polygonColumn: 'polygon' | 'simplifiedPolygon',
): Promise<AuditExport> {
  const { db, now } = scope;
  const { workSessionId } = query;
  const range = workSessionId
    ? getPeriod(await requireSummary(db, robot, workSessionId))
    : await resolveRange(scope, robot, query);
  const isSelected = workSessionId ? eq(workSessions.id, workSessionId) : overlapsRange(range);
  const zoneExisted = and(
    lte(zones.createdAt, range.to),
    or(isNull(zones.deletedAt), gte(zones.deletedAt, range.from)),
  );

  const summaries = await listSummaries(db, robot, isSelected);
  const alarms = await listAlarms(scope, robot.id, range);
  const mapEntries = await db
    .select()
    .from(auditEntries)
    .where(
      and(
        eq(auditEntries.robotId, robot.id),
        between(auditEntries.at, range.from, range.to),
        hasAction(MAP_ACTIONS),
      ),
    )
    .orderBy(auditEntries.sequence);
  // Read after the records, so that the hash covers all of them.
  const [{ newestHash }] = await db
    .select()
    .from(auditChains)
    .where(eq(auditChains.ownerId, robot.ownerId));
  const coveredUntilMs = Math.min(
    range.to.getTime(),
    now.getTime(),
    getHistoryEnd(robot).getTime(),
  );
  const siteRecords = summaries.length + alarms.length > 0 ? [...summaries, ...alarms] : [robot];

  return {
    robotName: robot.name,
    serial: robot.serial,
    siteCodes: [...new Set(siteRecords.flatMap(({ siteCode }) => siteCode ?? []))],
    timeZone: robot.timeZone,
    from: range.from.toISOString(),
    // The period claims no time that the records cannot cover yet.
    to: new Date(Math.max(range.from.getTime(), coveredUntilMs)).toISOString(),
    exportedAt: now.toISOString(),
    exportedByName: caller.displayName,
    zones: await listZones(db, robot.id, polygonColumn, zoneExisted),
    geofence: await getGeofence(
      db,
      robot.id,
      findVersionAt(await listVersionStarts(db, robot.id), range.to),
    ),
    aggregatedTrace: await aggregateTraces(db, robot, isSelected),
    workSessions: summaries,
    alarms,
    mapChanges: mapEntries.map(toAuditEntry),
    newestHash,
  };
}
