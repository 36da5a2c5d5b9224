import type { WorkSessionInput } from '@swathline/domain/schemas/history';
import { eq } from 'drizzle-orm';
import { appendRobotEntry, createRobotActor } from '../audit/append';
import { computeDigest } from '../audit/digest';
import { createQueryScope, runTransaction, type ServerContext } from '../context';
import { workSessions } from '../db/schema/history';
import { robots } from '../db/schema/robots';
import { HttpError } from '../http/errors';
import { createUnclaimedError } from '../robots/access';
import { findClaimAt } from '../robots/claims';
import { selectRobots } from '../robots/queries';
import { findSiteAt } from '../sites/siteAtTime';
import { simplifyTrace } from './simplification';

/** Processes the trace before its transaction, so that a large one holds no lock. */
export async function storeWorkSession(
  context: ServerContext,
  deviceId: string,
  input: WorkSessionInput,
): Promise<void> {
  const start = new Date(input.start);
  const scope = createQueryScope(context);
  const claims = await selectRobots(scope, eq(robots.deviceId, deviceId));
  const robot = findClaimAt(claims, start);
  if (!robot) {
    throw claims.every(({ removedAt }) => removedAt)
      ? createUnclaimedError()
      : new HttpError(410, 'betweenClaims', `The device had no owner at start (${input.start})`);
  }

  const trace = input.trace.toSorted((first, second) => first[2] - second[2]);
  const row = {
    ...input,
    ...simplifyTrace(trace),
    robotId: robot.id,
    ...(await findSiteAt(scope, robot, start)),
    start,
    end: new Date(input.end),
    pointCount: trace.length,
    trace,
  };
  const digest = computeDigest('workSession', row);

  await runTransaction(context, async (transaction) => {
    const { rowCount } = await transaction.db
      .insert(workSessions)
      .values(row)
      .onConflictDoNothing();
    if (!rowCount) return;
    await appendRobotEntry(transaction, createRobotActor(robot), robot, {
      action: 'workSessionStored',
      recordId: row.id,
      digest,
      pointCount: row.pointCount,
    });
  });
}
