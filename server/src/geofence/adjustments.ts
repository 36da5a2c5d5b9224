import { countPoints } from '@swathline/domain/geometry/simplify';
import { MAX_GEOFENCE_POINTS } from '@swathline/domain/limits';
import { createCorridorPolygons } from '@swathline/domain/mapping/corridor';
import { reachesOutside } from '@swathline/domain/monitoring/coverage';
import type { LatLon } from '@swathline/domain/schemas/primitives';
import type { Transaction } from '../context';
import type { Queryable } from '../db/database';
import type { Caller } from '../http/types';
import { listCorridors, listZones } from '../mapping/queries';
import type { RobotRow } from '../robots/queries';
import { addGeofenceVersion, type GeofencePart, getGeofence } from './versions';

/** A zone or a corridor, as the polygons that it adds to a geofence. */
interface GeofenceSource {
  id: string;
  polygons: LatLon[][];
}

/** Returns `parts` itself when `source` is covered already, or would exceed MAX_GEOFENCE_POINTS. */
function coverSource(parts: GeofencePart[], source: GeofenceSource): GeofencePart[] {
  const polygons = parts.map(({ polygon }) => polygon);
  const exceedsLimit = countPoints(polygons) + countPoints(source.polygons) > MAX_GEOFENCE_POINTS;
  if (exceedsLimit || !reachesOutside(source.polygons, polygons)) return parts;
  return [...parts, ...source.polygons.map((polygon) => ({ polygon, sourceId: source.id }))];
}

async function listSources(db: Queryable, robotId: string): Promise<GeofenceSource[]> {
  const zones = await listZones(db, robotId, 'simplifiedPolygon');
  const corridors = await listCorridors(db, robotId);
  return [
    ...zones.map(({ id, polygon }) => ({ id, polygons: [polygon] })),
    ...corridors.map(({ id, path, widthM }) => ({
      id,
      polygons: createCorridorPolygons(path, widthM),
    })),
  ];
}

/** Without a geofence, `source` becomes it whether or not `isRequested`. */
export async function extendGeofence(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  source: GeofenceSource,
  isRequested: boolean,
): Promise<void> {
  const current = await getGeofence(transaction.db, robot.id, robot.geofenceVersion);
  if (!isRequested && current.parts.length > 0) return;
  const parts = coverSource(current.parts, source);
  if (parts !== current.parts)
    await addGeofenceVersion(transaction, caller, robot, {
      parts,
      bufferM: current.bufferM,
      reason: 'extended',
    });
}

/** Removes what `deletedIds` added. Zones and corridors that were covered stay covered. */
export async function reduceGeofence(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  deletedIds: string[],
): Promise<void> {
  const current = await getGeofence(transaction.db, robot.id, robot.geofenceVersion);
  let parts = current.parts.filter(({ sourceId }) => !sourceId || !deletedIds.includes(sourceId));
  if (parts.length === current.parts.length) return;
  for (const source of await listSources(transaction.db, robot.id)) {
    const hasOwnPart = parts.some(({ sourceId }) => sourceId === source.id);
    if (hasOwnPart) continue;
    // As after a first save, a zone becomes the geofence when there would be none.
    if (parts.length === 0 || !reachesOutside(source.polygons, current.polygons))
      parts = coverSource(parts, source);
  }
  await addGeofenceVersion(transaction, caller, robot, {
    parts,
    bufferM: current.bufferM,
    reason: 'reduced',
  });
}
