import { deviceEndpoints } from '@swathline/domain/endpoints/device';
import { historyEndpoints } from '@swathline/domain/endpoints/history';
import { createQueryScope, type ServerContext } from '../context';
import { listAlarms } from '../events/queries';
import type { App } from '../http/types';
import { readRobot } from '../robots/access';
import {
  aggregateTraces,
  getLastTrace,
  getPeriod,
  listWorkSessions,
  loadRawTrace,
  overlapsRange,
  requireSummary,
} from './queries';
import { resolveRange } from './range';
import { computeStatistics } from './statistics';
import { storeWorkSession } from './upload';

export function registerHistoryRoutes(app: App, context: ServerContext): void {
  const { database } = context;

  app.route({
    ...historyEndpoints.listWorkSessions,
    handler: async (request) => {
      const robot = await readRobot(context, request, 'history');
      const range = await resolveRange(createQueryScope(context), robot, request.query);
      return listWorkSessions(database, robot, range, request.query.cursor);
    },
  });

  app.route({
    ...historyEndpoints.getWorkSession,
    handler: async (request) => {
      const robot = await readRobot(context, request, 'history');
      const summary = await requireSummary(database, robot, request.params.workSessionId);
      const alarms = await listAlarms(createQueryScope(context), robot.id, getPeriod(summary));
      return { ...(await loadRawTrace(database, summary)), alarms };
    },
  });

  app.route({
    ...historyEndpoints.getAggregatedTrace,
    handler: async (request) => {
      const robot = await readRobot(context, request, 'history');
      const range = await resolveRange(createQueryScope(context), robot, request.query);
      return aggregateTraces(database, robot, overlapsRange(range));
    },
  });

  app.route({
    ...historyEndpoints.getLastTrace,
    handler: async (request) =>
      getLastTrace(database, await readRobot(context, request, 'history')),
  });

  app.route({
    ...historyEndpoints.getStatistics,
    handler: async (request) => {
      const robot = await readRobot(context, request, 'history');
      return computeStatistics(createQueryScope(context), robot, Number(request.query.days));
    },
  });
}

export function registerDeviceHistoryRoutes(app: App, context: ServerContext): void {
  app.route({
    ...deviceEndpoints.uploadWorkSession,
    handler: async ({ deviceId, body }) => {
      await storeWorkSession(context, deviceId, body);
      return {};
    },
  });
}
