import { deviceEndpoints } from '@swathline/domain/endpoints/device';
import { securityEndpoints } from '@swathline/domain/endpoints/security';
import { createQueryScope, type ServerContext } from '../context';
import { resolveRange } from '../history/range';
import type { App } from '../http/types';
import { readRobot } from '../robots/access';
import { createBatchedIngest } from './batch';
import { listPositions } from './positions';

export function registerTelemetryRoutes(app: App, context: ServerContext): void {
  const ingestUpload = createBatchedIngest(context);
  app.route({
    ...deviceEndpoints.sendTelemetry,
    config: { rechecksDeviceToken: true },
    // `createInstructions` builds exactly the response type, so it is not validated again.
    serializerCompiler: () => JSON.stringify,
    handler: ({ deviceId, deviceTokenHash, body }) =>
      ingestUpload({
        deviceId,
        tokenHash: deviceTokenHash,
        body,
        receivedAt: context.clock.getNow(),
      }),
  });
}

export function registerPositionRoutes(app: App, context: ServerContext): void {
  app.route({
    ...securityEndpoints.listPositions,
    handler: async (request) => {
      const robot = await readRobot(context, request, 'history');
      const range = await resolveRange(createQueryScope(context), robot, request.query);
      return listPositions(context.database, robot, range, request.query.cursor);
    },
  });
}
