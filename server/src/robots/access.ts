import { and, eq, isNull } from 'drizzle-orm';
import {
  createQueryScope,
  type QueryScope,
  runTransaction,
  type ServerContext,
  type Transaction,
} from '../context';
import { robots } from '../db/schema/robots';
import { createNotFoundError, HttpError } from '../http/errors';
import type { Caller } from '../http/types';
import { acquireRobotLocks, isVisibleTo, type RobotRow, selectRobots } from './queries';

/**
 * - `history`: the owner or a supervisor, and the former owner of a removed robot
 * - `member`: the owner or a supervisor of a linked robot
 * - `owner`: the owner of a linked robot
 */
type RequiredAccess = 'history' | 'member' | 'owner';

/** A request whose `id` parameter names a robot. */
interface RobotRequest {
  caller: Caller;
  params: { id: string };
}

async function requireRobot(
  scope: QueryScope,
  { caller, params }: RobotRequest,
  level: RequiredAccess,
): Promise<RobotRow> {
  const [robot] = await selectRobots(scope, and(eq(robots.id, params.id), isVisibleTo(caller.id)));
  if (!robot || (robot.removedAt && level !== 'history')) throw createNotFoundError('robot');
  if (level === 'owner' && robot.ownerId !== caller.id) {
    throw new HttpError(403, 'ownerOnly', "Only the robot's owner can do this");
  }
  return robot;
}

export function readRobot(
  context: ServerContext,
  request: RobotRequest,
  level: RequiredAccess,
): Promise<RobotRow> {
  return requireRobot(createQueryScope(context), request, level);
}

/** Checks access, then calls `run` in a transaction that holds the robot's lock. */
export function writeRobot<Result>(
  context: ServerContext,
  request: RobotRequest,
  level: RequiredAccess,
  run: (transaction: Transaction, robot: RobotRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (transaction) => {
    await acquireRobotLocks(
      transaction.db,
      and(eq(robots.id, request.params.id), isVisibleTo(request.caller.id)),
    );
    return run(transaction, await requireRobot(transaction, request, level));
  });
}

export function requireSubscription(isSubscribed: boolean): void {
  if (!isSubscribed) throw new HttpError(403, 'subscriptionNeeded', 'Subscription needed');
}

export function createUnclaimedError(): HttpError {
  return new HttpError(409, 'deviceNotClaimed', 'The device has no owner');
}

export async function requireLinkedRobot(scope: QueryScope, deviceId: string): Promise<RobotRow> {
  const [robot] = await selectRobots(
    scope,
    and(eq(robots.deviceId, deviceId), isNull(robots.removedAt)),
  );
  if (!robot) throw createUnclaimedError();
  return robot;
}
