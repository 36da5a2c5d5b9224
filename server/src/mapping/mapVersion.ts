import { limitTotalPointCount } from '@swathline/domain/geometry/simplify';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { robots } from '../db/schema/robots';
import type { RobotRow } from '../robots/queries';
import { listZones } from './queries';

const MAX_OUTLINE_POINTS = 32;

/** Makes the robot fetch its map again, and refreshes the thumbnail. Returns the new version. */
export async function incrementMapVersion(db: Queryable, robot: RobotRow): Promise<number> {
  const zones = await listZones(db, robot.id, 'simplifiedPolygon');
  const outlines = limitTotalPointCount(
    zones.map(({ polygon }) => polygon),
    MAX_OUTLINE_POINTS,
  );
  const mapVersion = robot.mapVersion + 1;
  await db.update(robots).set({ mapVersion, outlines }).where(eq(robots.id, robot.id));
  return mapVersion;
}
