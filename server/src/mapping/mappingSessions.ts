import { simplifyPath } from '@swathline/domain/geometry/simplify';
import { validateBoundary } from '@swathline/domain/mapping/boundary';
import { ZONE_SIMPLIFICATION_M } from '@swathline/domain/monitoring/coverage';
import type { MappingSessionInput, SavedMapping } from '@swathline/domain/schemas/mapping';
import { eq } from 'drizzle-orm';
import { appendRobotEntry } from '../audit/append';
import { computeDigest } from '../audit/digest';
import type { ServerContext, Transaction } from '../context';
import { mappingSessions, zones } from '../db/schema/mapping';
import { extendGeofence } from '../geofence/adjustments';
import { HttpError } from '../http/errors';
import type { Caller } from '../http/types';
import { readRobot, writeRobot } from '../robots/access';
import { moveRobot } from '../robots/changes';
import type { RobotRow } from '../robots/queries';
import { requireSite, requireUnarchived } from '../sites/queries';
import { requireValidBoundary } from './boundaries';
import { incrementMapVersion } from './mapVersion';
import { listZones } from './queries';

type MappingSessionRow = typeof mappingSessions.$inferSelect;

function createRow(caller: Caller, input: MappingSessionInput): MappingSessionRow {
  const { id, robotId, siteId, siteCode, zoneName, points } = input;
  const { polygon, areaM2 } = requireValidBoundary(input.polygon);
  // Simplification can make two edges that were centimetres apart cross.
  const simplified = validateBoundary(simplifyPath(polygon, ZONE_SIMPLIFICATION_M));
  return {
    id,
    robotId,
    siteId,
    siteCode,
    zoneName,
    authorId: caller.id,
    authorName: caller.displayName,
    startedAt: new Date(input.startedAt),
    endedAt: new Date(input.endedAt),
    pointCount: points.length,
    areaM2,
    points,
    polygon,
    simplifiedPolygon: simplified.problem ? polygon : simplified.polygon,
  };
}

async function insertMappingSession(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  row: MappingSessionRow,
  digest: string,
): Promise<void> {
  const { db, now } = transaction;
  const { id, zoneName, siteCode, pointCount } = row;
  const site = await requireSite(db, caller.id, row.siteId, 'share');
  requireUnarchived(site, row.startedAt);
  if (siteCode !== site.code && !site.formerCodes.some(({ code }) => code === siteCode)) {
    throw new HttpError(400, 'wrongSiteCode', `${siteCode} is not a code of the site ${site.code}`);
  }

  const { rowCount } = await db.insert(mappingSessions).values(row).onConflictDoNothing();
  if (!rowCount)
    throw new HttpError(409, 'duplicateId', 'Another robot has a mapping session with this id');
  await db.insert(zones).values({ id, name: zoneName, createdAt: now });
  if (!robot.siteId) await moveRobot(transaction, caller, robot, site);
  await appendRobotEntry(
    transaction,
    caller,
    robot,
    { action: 'mappingSessionSaved', recordId: id, digest, zoneName, siteCode, pointCount },
    site.id,
  );
}

export async function saveMappingSession(
  context: ServerContext,
  caller: Caller,
  input: MappingSessionInput,
): Promise<SavedMapping> {
  const request = { caller, params: { id: input.robotId } };
  await readRobot(context, request, 'owner');
  // Computed before the lock, which telemetry for this robot waits on.
  const row = createRow(caller, input);
  const digest = computeDigest('mappingSession', row);

  return writeRobot(context, request, 'owner', async (transaction, robot) => {
    const { db } = transaction;
    let { mapVersion } = robot;
    const [existingZone] = await listZones(db, robot.id, 'simplifiedPolygon', eq(zones.id, row.id));
    if (!existingZone) {
      await insertMappingSession(transaction, caller, robot, row, digest);
      mapVersion = await incrementMapVersion(db, robot);
      const source = { id: row.id, polygons: [row.simplifiedPolygon] };
      await extendGeofence(
        transaction,
        caller,
        { ...robot, siteId: robot.siteId ?? row.siteId },
        source,
        input.extendGeofence,
      );
    }
    const [zone] = await listZones(db, robot.id, 'polygon', eq(zones.id, row.id));
    return { mappingSession: zone.mappingSession, zone, mapVersion };
  });
}
