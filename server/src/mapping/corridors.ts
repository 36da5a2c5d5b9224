import { createCorridorPolygons, findCorridorProblem } from '@swathline/domain/mapping/corridor';
import type { Corridor, CorridorInput } from '@swathline/domain/schemas/mapping';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { appendRobotEntry } from '../audit/append';
import { computeDigest } from '../audit/digest';
import type { Transaction } from '../context';
import { corridors } from '../db/schema/mapping';
import { extendGeofence } from '../geofence/adjustments';
import { createNotFoundError, HttpError } from '../http/errors';
import type { Caller } from '../http/types';
import type { RobotRow } from '../robots/queries';
import { incrementMapVersion } from './mapVersion';
import { listZones, toCorridor } from './queries';

export async function addCorridor(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  input: CorridorInput,
): Promise<Corridor> {
  const { db, now } = transaction;
  const { id, fromZoneId, toZoneId, path, widthM } = input;
  const [existing] = await db.select().from(corridors).where(eq(corridors.id, id));
  if (existing?.robotId === robot.id) return toCorridor(existing);
  if (existing)
    throw new HttpError(409, 'duplicateId', 'Another robot has a corridor with this id');

  const zones = await listZones(db, robot.id, 'simplifiedPolygon');
  const fromZone = zones.find((zone) => zone.id === fromZoneId);
  const toZone = zones.find((zone) => zone.id === toZoneId);
  if (!fromZone || !toZone) throw createNotFoundError('zone');
  const problem = findCorridorProblem(path, fromZone, toZone);
  if (problem) throw new HttpError(400, 'invalidCorridor', problem);

  const [row] = await db
    .insert(corridors)
    .values({
      id,
      robotId: robot.id,
      fromZoneId,
      toZoneId,
      path,
      widthM,
      authorId: caller.id,
      authorName: caller.displayName,
      createdAt: now,
    })
    .returning();
  await incrementMapVersion(db, robot);
  await appendRobotEntry(transaction, caller, robot, {
    action: 'corridorAdded',
    recordId: id,
    digest: computeDigest('corridor', row),
    fromZoneName: fromZone.name,
    toZoneName: toZone.name,
  });
  await extendGeofence(
    transaction,
    caller,
    robot,
    { id, polygons: createCorridorPolygons(path, widthM) },
    input.extendGeofence,
  );
  return toCorridor(row);
}

/** Returns the ids of the deleted corridors. */
export async function deleteCorridors(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  condition: SQL | undefined,
): Promise<string[]> {
  const rows = await transaction.db
    .update(corridors)
    .set({ deletedAt: transaction.now })
    .where(and(eq(corridors.robotId, robot.id), isNull(corridors.deletedAt), condition))
    .returning({ id: corridors.id });
  for (const { id } of rows)
    await appendRobotEntry(transaction, caller, robot, {
      action: 'corridorDeleted',
      corridorId: id,
    });
  return rows.map(({ id }) => id);
}
