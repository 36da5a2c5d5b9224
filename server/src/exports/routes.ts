import { Readable } from 'node:stream';
import { historyEndpoints } from '@swathline/domain/endpoints/history';
import { POINT_FORMAT_MIME_TYPES } from '@swathline/domain/schemas/auditExport';
import type { WorkSession, WorkSessionSummary } from '@swathline/domain/schemas/history';
import { createQueryScope, type ServerContext } from '../context';
import type { Queryable } from '../db/database';
import { loadRawTrace } from '../history/queries';
import type { App } from '../http/types';
import { readRobot } from '../robots/access';
import { buildAuditExport } from './auditExport';
import { generateCsv } from './csv';
import { generateGeoJson } from './geojson';

const GENERATORS = { csv: generateCsv, geojson: generateGeoJson };

/** Holds one raw trace in memory at a time, and no connection between them. */
async function* iterateRawTraces(
  db: Queryable,
  summaries: WorkSessionSummary[],
): AsyncGenerator<WorkSession> {
  for (const summary of summaries) yield await loadRawTrace(db, summary);
}

export function registerExportRoutes(app: App, context: ServerContext): void {
  app.route({
    ...historyEndpoints.getAuditExport,
    handler: async (request) => {
      const robot = await readRobot(context, request, 'history');
      return buildAuditExport(
        createQueryScope(context),
        request.caller,
        robot,
        request.query,
        'simplifiedPolygon',
      );
    },
  });

  app.route({
    ...historyEndpoints.exportPoints,
    handler: async (request, reply) => {
      const { format } = request.params;
      const robot = await readRobot(context, request, 'history');
      const auditExport = await buildAuditExport(
        createQueryScope(context),
        request.caller,
        robot,
        request.query,
        'polygon',
      );
      const chunks = GENERATORS[format](
        auditExport,
        iterateRawTraces(context.database, auditExport.workSessions),
      );
      return reply
        .type(`${POINT_FORMAT_MIME_TYPES[format]}; charset=utf-8`)
        .header('Content-Disposition', `attachment; filename="swathline-${robot.serial}.${format}"`)
        .send(Readable.from(chunks, { objectMode: false }));
    },
  });
}
