import type { TelemetryRequest } from '@swathline/domain/schemas/telemetry';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../context';
import { robots } from '../../db/schema/robots';
import { applyReportedParams } from '../../params/commands';
import { publishChange } from '../../stream/changes';
import type { TrackedRobot } from '../types';

/** Records the parameters and the map version that the robot holds, unless they are another claim's. */
export async function applySyncRule(
  transaction: Transaction,
  robot: TrackedRobot,
  claimVersion: number,
  body: TelemetryRequest,
): Promise<void> {
  if (body.claimVersion !== undefined && body.claimVersion !== claimVersion) return;
  if (body.params) robot.params = await applyReportedParams(transaction, robot.params, body.params);
  if (body.mapVersion !== undefined && body.mapVersion !== robot.appliedMapVersion) {
    robot.appliedMapVersion = body.mapVersion;
    await transaction.db
      .update(robots)
      .set({ appliedMapVersion: body.mapVersion })
      .where(eq(robots.id, robot.id));
    await publishChange(transaction.db, 'status', [robot.id]);
  }
}
