import { eq, sql } from 'drizzle-orm';
import { appendRobotEntry } from '../audit/append';
import type { Transaction } from '../context';
import { devices, robots } from '../db/schema/robots';
import { liveStates } from '../db/schema/telemetry';
import { HttpError } from '../http/errors';
import type { Caller } from '../http/types';
import type { RobotRow } from './queries';
import { endShares } from './shares';

/** Ends a supervisor's own share, or for the owner unlinks the device and ends every share. */
export async function removeRobot(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
): Promise<void> {
  if (robot.ownerId !== caller.id) {
    return endShares(
      transaction,
      caller,
      robot,
      robot.supervisors.filter(({ id }) => id === caller.id),
    );
  }
  if (robot.theftMode)
    throw new HttpError(409, 'theftModeActive', `End theft mode for ${robot.name} first`);

  const { db, now } = transaction;
  await endShares(transaction, caller, robot, robot.supervisors);
  await db.update(robots).set({ removedAt: now }).where(eq(robots.id, robot.id));
  await db.delete(liveStates).where(eq(liveStates.robotId, robot.id));
  await db
    .update(devices)
    .set({ claimVersion: sql`${devices.claimVersion} + 1` })
    .where(eq(devices.id, robot.deviceId));
  await appendRobotEntry(transaction, caller, robot, { action: 'robotRemoved' });
}
