import { deviceEndpoints } from '@swathline/domain/endpoints/device';
import { mappingEndpoints } from '@swathline/domain/endpoints/mapping';
import { encodeMapChanges } from '@swathline/domain/mapping/mapChanges';
import type { MapChanges } from '@swathline/domain/schemas/mapping';
import { eq } from 'drizzle-orm';
import { createQueryScope, type ServerContext, type Transaction } from '../context';
import { corridors } from '../db/schema/mapping';
import { reduceGeofence } from '../geofence/adjustments';
import { createNotFoundError } from '../http/errors';
import type { App, Caller } from '../http/types';
import { readRobot, requireLinkedRobot, writeRobot } from '../robots/access';
import type { RobotRow } from '../robots/queries';
import { addCorridor, deleteCorridors } from './corridors';
import { saveMappingSession } from './mappingSessions';
import { incrementMapVersion } from './mapVersion';
import { listCorridors, listDeletedIds, listZones } from './queries';
import { deleteZone, renameZone } from './zones';

async function completeDeletion(
  transaction: Transaction,
  { caller, query }: { caller: Caller; query: { reduceGeofence: boolean } },
  robot: RobotRow,
  deletedIds: string[],
): Promise<MapChanges> {
  await incrementMapVersion(transaction.db, robot);
  if (query.reduceGeofence) await reduceGeofence(transaction, caller, robot, deletedIds);
  return encodeMapChanges({ deletedIds });
}

export function registerMappingRoutes(app: App, context: ServerContext): void {
  app.route({
    ...mappingEndpoints.saveMappingSession,
    handler: ({ caller, body }) => saveMappingSession(context, caller, body),
  });

  app.route({
    ...mappingEndpoints.getMap,
    handler: async (request) => {
      const robot = await readRobot(context, request, 'history');
      return {
        zones: await listZones(
          context.database,
          robot.id,
          request.query.simplified ? 'simplifiedPolygon' : 'polygon',
        ),
        corridors: await listCorridors(context.database, robot.id),
        version: robot.mapVersion,
      };
    },
  });

  app.route({
    ...mappingEndpoints.renameZone,
    handler: (request) =>
      writeRobot(context, request, 'owner', (transaction, robot) =>
        renameZone(transaction, request.caller, robot, request.params.zoneId, request.body.name),
      ),
  });

  app.route({
    ...mappingEndpoints.deleteZone,
    handler: (request) =>
      writeRobot(context, request, 'owner', async (transaction, robot) => {
        const deletedIds = await deleteZone(
          transaction,
          request.caller,
          robot,
          request.params.zoneId,
        );
        return completeDeletion(transaction, request, robot, deletedIds);
      }),
  });

  app.route({
    ...mappingEndpoints.addCorridor,
    handler: (request) =>
      writeRobot(context, request, 'owner', (transaction, robot) =>
        addCorridor(transaction, request.caller, robot, request.body),
      ),
  });

  app.route({
    ...mappingEndpoints.deleteCorridor,
    handler: (request) =>
      writeRobot(context, request, 'owner', async (transaction, robot) => {
        const deletedIds = await deleteCorridors(
          transaction,
          request.caller,
          robot,
          eq(corridors.id, request.params.corridorId),
        );
        if (deletedIds.length === 0) throw createNotFoundError('corridor');
        return completeDeletion(transaction, request, robot, deletedIds);
      }),
  });
}

export function registerDeviceMapRoutes(app: App, context: ServerContext): void {
  app.route({
    ...deviceEndpoints.getMap,
    handler: async ({ deviceId }) => {
      // The version is read first: after a concurrent change it is stale, so the robot fetches again.
      const { id, mapVersion } = await requireLinkedRobot(createQueryScope(context), deviceId);
      const changes = encodeMapChanges({
        zones: await listZones(context.database, id, 'polygon'),
        corridors: await listCorridors(context.database, id),
        deletedIds: await listDeletedIds(context.database, id),
      });
      return { ...changes, mapVersion };
    },
  });
}
