import { eq } from 'drizzle-orm';
import type { Transaction } from '../../context';
import { robots } from '../../db/schema/robots';
import { applyReportedParams } from '../../params/commands';
import { publishChange } from '../../stream/changes';
import type { IngestItem, TrackedRobot } from '../types';

/** A device that omits `claimVersion` learns of a new claim from its first answer under that claim. */
function describesEarlierClaim(robot: TrackedRobot, { device, upload }: IngestItem): boolean {
  const { claimVersion } = upload.body;
  return claimVersion === undefined
    ? device.claims.length > 1 && !robot.liveState
    : claimVersion !== device.claimVersion;
}

/** Records the parameters and the map version that the robot holds. */
export async function applySyncRule(
  transaction: Transaction,
  robot: TrackedRobot,
  item: IngestItem,
): Promise<void> {
  if (describesEarlierClaim(robot, item)) return;
  const { params, mapVersion } = item.upload.body;
  if (params) robot.params = await applyReportedParams(transaction, robot.params, params);
  if (mapVersion !== undefined && mapVersion !== robot.appliedMapVersion) {
    robot.appliedMapVersion = mapVersion;
    await transaction.db
      .update(robots)
      .set({ appliedMapVersion: mapVersion })
      .where(eq(robots.id, robot.id));
    await publishChange(transaction.db, 'status', [robot.id]);
  }
}
