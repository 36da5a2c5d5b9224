import { deviceEndpoints } from '@swathline/domain/endpoints/device';
import { historyEndpoints } from '@swathline/domain/endpoints/history';
import { eq } from 'drizzle-orm';
import { runTransaction, type ServerContext } from '../context';
import { devices, robotConfigurations } from '../db/schema/robots';
import type { App } from '../http/types';
import { readRobot, requireLinkedRobot } from '../robots/access';
import { publishChange } from '../stream/changes';

export function registerConfigurationRoutes(app: App, context: ServerContext): void {
  app.route({
    ...historyEndpoints.getConfiguration,
    handler: async (request) => {
      const { id, firmware } = await readRobot(context, request, 'history');
      const [stored] = await context.database
        .select()
        .from(robotConfigurations)
        .where(eq(robotConfigurations.robotId, id));
      return { firmware, profiles: stored?.profiles ?? [], schedule: stored?.schedule ?? [] };
    },
  });
}

export function registerDeviceConfigurationRoutes(app: App, context: ServerContext): void {
  app.route({
    ...deviceEndpoints.uploadConfiguration,
    handler: ({ deviceId, body: { firmware, profiles, schedule } }) =>
      runTransaction(context, async (transaction) => {
        const { db } = transaction;
        const robot = await requireLinkedRobot(transaction, deviceId);
        await db.update(devices).set({ firmware }).where(eq(devices.id, deviceId));
        await db
          .insert(robotConfigurations)
          .values({ robotId: robot.id, profiles, schedule })
          .onConflictDoUpdate({ target: robotConfigurations.robotId, set: { profiles, schedule } });
        await publishChange(db, 'recordsChanged', [robot.id]);
        return {};
      }),
  });
}
