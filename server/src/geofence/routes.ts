import { securityEndpoints } from '@swathline/domain/endpoints/security';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { App } from '../http/types';
import { requireValidBoundary } from '../mapping/boundaries';
import { readRobot, writeRobot } from '../robots/access';
import { addGeofenceVersion, getGeofence, listGeofenceVersions } from './versions';

export function registerGeofenceRoutes(app: App, context: ServerContext): void {
  app.route({
    ...securityEndpoints.getGeofence,
    handler: async (request) => {
      const robot = await readRobot(context, request, 'history');
      return getGeofence(
        context.database,
        robot.id,
        request.query.version ?? robot.geofenceVersion,
      );
    },
  });

  app.route({
    ...securityEndpoints.writeGeofence,
    handler: (request) =>
      writeRobot(context, request, 'owner', async (transaction, robot) => {
        const { polygons, bufferM, version } = request.body;
        if (version !== robot.geofenceVersion) {
          throw new HttpError(
            409,
            'versionConflict',
            'The geofence changed while you were editing. Open it again to see the new version.',
          );
        }
        // An unchanged polygon keeps the link to the zone or corridor that added it.
        const current = await getGeofence(transaction.db, robot.id, version);
        const currentParts = new Map(
          current.parts.map((part) => [JSON.stringify(part.polygon), part]),
        );
        const parts = polygons.map(
          (polygon) =>
            currentParts.get(JSON.stringify(polygon)) ?? {
              polygon: requireValidBoundary(polygon).polygon,
              sourceId: null,
            },
        );
        return addGeofenceVersion(transaction, request.caller, robot, {
          parts,
          bufferM,
          reason: 'edited',
        });
      }),
  });

  app.route({
    ...securityEndpoints.listGeofenceVersions,
    handler: async (request) => {
      const robot = await readRobot(context, request, 'history');
      return listGeofenceVersions(context.database, robot.id, request.query.cursor);
    },
  });
}
