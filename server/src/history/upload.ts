import type { WorkSessionInput } from '@swathline/domain/schemas/history';
import { eq } from 'drizzle-orm';
import { appendRobotEntry, createRobotActor } from '../audit/append';
import { computeDigest } from '../audit/digest';
import type { Transaction } from '../context';
import { workSessions } from '../db/schema/history';
import { robots } from '../db/schema/robots';
import { createUnclaimedError } from '../robots/access';
import { findClaimAt } from '../robots/claims';
import { selectRobots } from '../robots/queries';
import { simplifyTrace } from './simplification';

/** Takes no robot lock, so that a large trace does not delay the robot's telemetry. */
export async function storeWorkSession(
  transaction: Transaction,
  deviceId: string,
  input: WorkSessionInput,
): Promise<void> {
  const start = new Date(input.start);
  const robot = findClaimAt(await selectRobots(transaction, eq(robots.deviceId, deviceId)), start);
  if (!robot) throw createUnclaimedError();

  const trace = input.trace.toSorted((first, second) => first[2] - second[2]);
  const row = {
    ...input,
    ...simplifyTrace(trace),
    robotId: robot.id,
    siteId: robot.siteId,
    siteCode: robot.siteCode,
    start,
    end: new Date(input.end),
    pointCount: trace.length,
    trace,
  };
  const { rowCount } = await transaction.db.insert(workSessions).values(row).onConflictDoNothing();
  if (!rowCount) return;
  await appendRobotEntry(transaction, createRobotActor(robot), robot, {
    action: 'workSessionStored',
    recordId: row.id,
    digest: computeDigest('workSession', row),
    pointCount: row.pointCount,
  });
}
