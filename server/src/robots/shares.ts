import { and, eq } from 'drizzle-orm';
import { findOrCreateUser } from '../accounts/users';
import { appendRobotEntry } from '../audit/append';
import type { Transaction } from '../context';
import { robotShares } from '../db/schema/robots';
import { HttpError } from '../http/errors';
import type { Caller } from '../http/types';
import { publishChange } from '../stream/changes';
import type { RobotRow } from './queries';

export async function addShare(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  email: string,
): Promise<void> {
  const supervisor = await findOrCreateUser(transaction, email);
  if (supervisor.id === robot.ownerId)
    throw new HttpError(400, 'invalidInput', 'You already own this robot');
  if (robot.supervisors.some(({ id }) => id === supervisor.id)) return;
  await transaction.db.insert(robotShares).values({ robotId: robot.id, userId: supervisor.id });
  await appendRobotEntry(transaction, caller, robot, { action: 'shareAdded', email });
}

export async function endShares(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
  supervisors: RobotRow['supervisors'],
): Promise<void> {
  for (const { id, email } of supervisors) {
    await transaction.db
      .delete(robotShares)
      .where(and(eq(robotShares.robotId, robot.id), eq(robotShares.userId, id)));
    await appendRobotEntry(transaction, caller, robot, { action: 'shareEnded', email });
    await publishChange(transaction.db, 'accessEnded', [id]);
  }
}
