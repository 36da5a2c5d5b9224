import { deriveBleAuthKey } from '@swathline/domain/ble/authentication';
import { robotEndpoints } from '@swathline/domain/endpoints/robots';
import { and, eq, isNull } from 'drizzle-orm';
import { createQueryScope, type ServerContext } from '../context';
import { devices, robots } from '../db/schema/robots';
import { createSinglePage } from '../http/pagination';
import type { App } from '../http/types';
import { requireSite, requireUnarchived } from '../sites/queries';
import { readRobot, requireSubscription, writeRobot } from './access';
import { moveRobot, renameRobot } from './changes';
import { claimRobot } from './claims';
import { isVisibleTo, selectRobots } from './queries';
import { removeRobot } from './removal';
import { toRobot } from './serialize';
import { addShare, endShares } from './shares';

export function registerRobotRoutes(app: App, context: ServerContext): void {
  app.route({
    ...robotEndpoints.listRobots,
    // `toRobot` builds exactly the response type. Validating every outline point again is slow.
    serializerCompiler: () => JSON.stringify,
    handler: async ({ caller }) => {
      const rows = await selectRobots(
        createQueryScope(context),
        and(isVisibleTo(caller.id), isNull(robots.removedAt)),
      );
      return createSinglePage(rows.map((row) => toRobot(row, caller.id)));
    },
  });

  app.route({
    ...robotEndpoints.claimRobot,
    handler: async ({ caller, body }) => {
      const id = await claimRobot(context, caller, body);
      return toRobot(await readRobot(context, { caller, params: { id } }, 'owner'), caller.id);
    },
  });

  app.route({
    ...robotEndpoints.getRobot,
    handler: async (request) =>
      toRobot(await readRobot(context, request, 'history'), request.caller.id),
  });

  app.route({
    ...robotEndpoints.updateRobot,
    handler: async (request) => {
      const { caller, body } = request;
      await writeRobot(context, request, 'owner', async (transaction, robot) => {
        if (body.siteId && body.siteId !== robot.siteId) {
          const site = await requireSite(transaction.db, caller.id, body.siteId, 'share');
          requireUnarchived(site, transaction.now);
          await moveRobot(transaction, caller, robot, site);
        }
        if (body.name && body.name !== robot.name) {
          await renameRobot(
            transaction,
            caller,
            { ...robot, siteId: body.siteId ?? robot.siteId },
            body.name,
          );
        }
      });
      return toRobot(await readRobot(context, request, 'owner'), caller.id);
    },
  });

  app.route({
    ...robotEndpoints.removeRobot,
    handler: async (request) => {
      await writeRobot(context, request, 'member', (transaction, robot) =>
        removeRobot(transaction, request.caller, robot),
      );
      return {};
    },
  });

  app.route({
    ...robotEndpoints.getStatus,
    handler: async (request) => {
      const robot = await readRobot(context, request, 'member');
      requireSubscription(robot.isMonitored);
      return robot.status;
    },
  });

  app.route({
    ...robotEndpoints.getBleCredentials,
    // The lock keeps a concurrent removal from exposing the next claim's key.
    handler: (request) =>
      writeRobot(context, request, 'owner', async ({ db }, robot) => {
        const [{ bleAuthSecret, claimVersion }] = await db
          .select()
          .from(devices)
          .where(eq(devices.id, robot.deviceId));
        return { bleAuthKey: deriveBleAuthKey(bleAuthSecret, claimVersion), claimVersion };
      }),
  });

  app.route({
    ...robotEndpoints.addShare,
    handler: async (request) => {
      const { caller, body } = request;
      await writeRobot(context, request, 'owner', (transaction, robot) =>
        addShare(transaction, caller, robot, body.email),
      );
      return toRobot(await readRobot(context, request, 'owner'), caller.id);
    },
  });

  app.route({
    ...robotEndpoints.revokeShare,
    handler: async (request) => {
      const { caller, query } = request;
      await writeRobot(context, request, 'owner', (transaction, robot) =>
        endShares(
          transaction,
          caller,
          robot,
          robot.supervisors.filter(({ email }) => email === query.email),
        ),
      );
      return toRobot(await readRobot(context, request, 'owner'), caller.id);
    },
  });
}
