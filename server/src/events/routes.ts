import { eventEndpoints } from '@swathline/domain/endpoints/events';
import type { PhoneBreach } from '@swathline/domain/schemas/events';
import { addMs } from '@swathline/domain/time';
import { and, eq, isNull } from 'drizzle-orm';
import { createQueryScope, type ServerContext } from '../context';
import { robots } from '../db/schema/robots';
import { createNotFoundError, HttpError } from '../http/errors';
import type { App } from '../http/types';
import { readRobot, writeRobot } from '../robots/access';
import { isVisibleTo } from '../robots/queries';
import { acknowledgeEvent } from './commands';
import { recordInterval } from './intervals';
import { listEvents, requireEvent } from './queries';

/** A phone's clock can be fast, and an interval in the future would cover a later alarm. */
function correctInterval(
  { at, clearedAt }: PhoneBreach,
  now: Date,
): { at: Date; clearedAt: Date | null } {
  const start = new Date(at);
  const end = new Date(clearedAt ?? at);
  const shiftMs = Math.min(0, now.getTime() - end.getTime());
  return {
    at: start > now ? new Date(Math.max(0, start.getTime() + shiftMs)) : start,
    clearedAt: clearedAt === null ? null : addMs(end, shiftMs),
  };
}

export function registerEventRoutes(app: App, context: ServerContext): void {
  app.route({
    ...eventEndpoints.listEvents,
    handler: ({ caller, query }) => {
      const isSelected = query.robotId ? eq(robots.id, query.robotId) : isNull(robots.removedAt);
      return listEvents(createQueryScope(context), and(isVisibleTo(caller.id), isSelected), query);
    },
  });

  app.route({
    ...eventEndpoints.listRobotEvents,
    handler: async (request) => {
      const robot = await readRobot(context, request, 'history');
      return listEvents(createQueryScope(context), eq(robots.id, robot.id), request.query);
    },
  });

  app.route({
    ...eventEndpoints.getEvent,
    handler: ({ caller, params }) => requireEvent(createQueryScope(context), caller.id, params.id),
  });

  app.route({
    ...eventEndpoints.acknowledgeEvent,
    handler: async ({ caller, params, body }) => {
      const { robotId } = await requireEvent(createQueryScope(context), caller.id, params.id);
      return writeRobot(
        context,
        { caller, params: { id: robotId } },
        'history',
        async (transaction, robot) => {
          await acknowledgeEvent(transaction, caller, robot, params.id, body?.note || null);
          return requireEvent(transaction, caller.id, params.id);
        },
      );
    },
  });

  app.route({
    ...eventEndpoints.uploadBreach,
    handler: (request) =>
      writeRobot(context, request, 'history', async (transaction, robot) => {
        const interval = correctInterval(request.body, transaction.now);
        if (robot.removedAt && interval.at >= robot.removedAt) throw createNotFoundError('robot');
        const { lat, lon, geofenceVersion } = request.body;
        if (geofenceVersion > robot.geofenceVersion) {
          throw new HttpError(
            400,
            'invalidInput',
            `Geofence version ${geofenceVersion} does not exist (geofenceVersion)`,
          );
        }
        const eventId = await recordInterval(transaction, {
          id: request.params.eventId,
          robotId: robot.id,
          type: 'geofence',
          ...interval,
          lat,
          lon,
          geofenceVersion,
          observer: 'phone',
        });
        return requireEvent(transaction, request.caller.id, eventId);
      }),
  });
}
