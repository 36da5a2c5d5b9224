import helmet from '@fastify/helmet';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { registerAccountRoutes } from './accounts/routes';
import { registerAlertRoutes } from './alerts/routes';
import { requireDeviceToken, requireUserToken } from './auth/authentication';
import { registerSignInRoutes } from './auth/routes';
import {
  registerConfigurationRoutes,
  registerDeviceConfigurationRoutes,
} from './configuration/routes';
import type { ServerContext } from './context';
import { registerEntitlementRoutes } from './entitlements/routes';
import { registerEventRoutes } from './events/routes';
import { registerExportRoutes } from './exports/routes';
import { registerGeofenceRoutes } from './geofence/routes';
import { registerDeviceHistoryRoutes, registerHistoryRoutes } from './history/routes';
import type { App } from './http/types';
import { registerDeviceMapRoutes, registerMappingRoutes } from './mapping/routes';
import { registerParamsRoutes } from './params/routes';
import { registerRobotRoutes } from './robots/routes';
import { registerSiteRoutes } from './sites/routes';
import { registerStreamRoutes } from './stream/routes';
import { registerPositionRoutes, registerTelemetryRoutes } from './telemetry/routes';
import { registerTheftRoutes } from './theft/routes';

export function registerRoutes(app: App, context: ServerContext): void {
  app.register(async (publicScope: App) => {
    await publicScope.register(helmet);
    publicScope.get(
      '/health',
      {
        schema: {
          summary: 'Check that the database answers',
          response: { 200: z.object({ status: z.literal('ok') }) },
        },
      },
      async () => {
        await context.database.execute(sql`select 1`);
        return { status: 'ok' as const };
      },
    );
    publicScope.get('/openapi.json', { schema: { summary: 'Read this document' } }, () =>
      app.swagger(),
    );
    registerSignInRoutes(publicScope, context);
  });

  app.register(async (userScope: App) => {
    await userScope.register(helmet);
    requireUserToken(userScope, context);
    registerAccountRoutes(userScope, context);
    registerSiteRoutes(userScope, context);
    registerRobotRoutes(userScope, context);
    registerEntitlementRoutes(userScope, context);
    registerMappingRoutes(userScope, context);
    registerParamsRoutes(userScope, context);
    registerGeofenceRoutes(userScope, context);
    registerPositionRoutes(userScope, context);
    registerEventRoutes(userScope, context);
    registerTheftRoutes(userScope, context);
    registerAlertRoutes(userScope, context);
    registerHistoryRoutes(userScope, context);
    registerConfigurationRoutes(userScope, context);
    registerExportRoutes(userScope, context);
    await registerStreamRoutes(userScope, context);
  });

  // No browser security headers here: they would triple each answer on a metered connection.
  app.register(async (deviceScope: App) => {
    requireDeviceToken(deviceScope, context);
    registerTelemetryRoutes(deviceScope, context);
    registerDeviceMapRoutes(deviceScope, context);
    registerDeviceHistoryRoutes(deviceScope, context);
    registerDeviceConfigurationRoutes(deviceScope, context);
  });
}
