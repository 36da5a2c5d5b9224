import { encodeMapChanges } from '@swathline/domain/mapping/mapChanges';
import type { MapChanges, Zone } from '@swathline/domain/schemas/mapping';
import { and, eq, isNull, or } from 'drizzle-orm';
import { appendRobotEntry } from '../audit/append';
import type { Transaction } from '../context';
import type { Queryable } from '../db/database';
import { corridors, zones } from '../db/schema/mapping';
import { createNotFoundError } from '../http/errors';
import type { Caller } from '../http/types';
import type { RobotRow } from '../robots/queries';
import { deleteCorridors } from './corridors';
import { incrementMapVersion } from './mapVersion';
import { listZones } from './queries';

async function requireZone(db: Queryable, robotId: string, zoneId: string): Promise<Zone> {
  const [zone] = await listZones(
    db,
    robotId,
    'polygon',
    and(eq(zones.id, zoneId), isNull(zones.deletedAt)),
  );
  if (!zone) throw createNotFoundError('zone');
  return zone;
}

export async function renameZone(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  zoneId: string,
  name: string,
): Promise<MapChanges> {
  const { db } = transaction;
  const zone = await requireZone(db, robot.id, zoneId);
  await db.update(zones).set({ name }).where(eq(zones.id, zoneId));
  await incrementMapVersion(db, robot);
  await appendRobotEntry(transaction, caller, robot, {
    action: 'zoneRenamed',
    zoneId,
    previousName: zone.name,
    zoneName: name,
  });
  return encodeMapChanges({ zones: [{ ...zone, name }] });
}

/** Returns the ids of the zone and of its corridors, which are deleted with it. */
export async function deleteZone(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  zoneId: string,
): Promise<string[]> {
  const zone = await requireZone(transaction.db, robot.id, zoneId);
  const corridorIds = await deleteCorridors(
    transaction,
    caller,
    robot,
    or(eq(corridors.fromZoneId, zoneId), eq(corridors.toZoneId, zoneId)),
  );
  await transaction.db
    .update(zones)
    .set({ deletedAt: transaction.now })
    .where(eq(zones.id, zoneId));
  await appendRobotEntry(transaction, caller, robot, {
    action: 'zoneDeleted',
    zoneId,
    zoneName: zone.name,
  });
  return [zoneId, ...corridorIds];
}
