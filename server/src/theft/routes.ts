import { securityEndpoints } from '@swathline/domain/endpoints/security';
import { eq } from 'drizzle-orm';
import { appendRobotEntry } from '../audit/append';
import type { ServerContext, Transaction } from '../context';
import { theftModes } from '../db/schema/events';
import { clearEvent, raiseEvent } from '../events/commands';
import { createSinglePage } from '../http/pagination';
import type { App, Caller } from '../http/types';
import { readRobot, requireSubscription, writeRobot } from '../robots/access';
import type { RobotRow } from '../robots/queries';
import { toRobot } from '../robots/serialize';
import { listTrail } from '../telemetry/positions';

async function startTheftMode(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
): Promise<void> {
  if (robot.theftMode) return;
  requireSubscription(robot.cloudEnabled);
  const { db, now } = transaction;
  const { id: robotId, status, geofenceVersion } = robot;
  await db.insert(theftModes).values({
    robotId,
    startedAt: now,
    startedBy: caller.id,
    startedByName: caller.displayName,
    trailFrom: new Date(status?.positionAt ?? now),
  });
  await raiseEvent(transaction, {
    robotId,
    type: 'theft',
    at: now,
    clearedAt: null,
    lat: status?.lat ?? null,
    lon: status?.lon ?? null,
    geofenceVersion,
    observer: 'server',
  });
  await appendRobotEntry(transaction, caller, robot, { action: 'theftModeStarted' });
}

async function endTheftMode(
  transaction: Transaction,
  caller: Caller,
  robot: RobotRow,
): Promise<void> {
  if (!robot.theftMode) return;
  await transaction.db.delete(theftModes).where(eq(theftModes.robotId, robot.id));
  await clearEvent(transaction, robot.id, 'theft', transaction.now);
  await appendRobotEntry(transaction, caller, robot, { action: 'theftModeEnded' });
}

export function registerTheftRoutes(app: App, context: ServerContext): void {
  app.route({
    ...securityEndpoints.setTheftMode,
    handler: async (request) => {
      const { caller, body } = request;
      if (body.active)
        await writeRobot(context, request, 'member', (transaction, robot) =>
          startTheftMode(transaction, caller, robot),
        );
      else
        await writeRobot(context, request, 'owner', (transaction, robot) =>
          endTheftMode(transaction, caller, robot),
        );
      return toRobot(await readRobot(context, request, 'member'), caller.id);
    },
  });

  app.route({
    ...securityEndpoints.getTheftTrail,
    handler: async (request) => {
      const { id, theftMode } = await readRobot(context, request, 'member');
      return createSinglePage(
        theftMode ? await listTrail(context.database, id, theftMode.trailFrom) : [],
      );
    },
  });
}
