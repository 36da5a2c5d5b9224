import { z } from 'zod';
import { auditExportSchema, exportQuerySchema, pointFormatSchema } from '../schemas/auditExport';
import { configurationSchema } from '../schemas/configuration';
import { eventSchema } from '../schemas/events';
import {
  aggregatedTraceSchema,
  statisticsDaysSchema,
  statisticsSchema,
  workSessionSchema,
} from '../schemas/history';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  rangeQuerySchema,
} from '../schemas/primitives';
import { type EndpointGroup, idParamsSchema } from './endpoint';

export const historyEndpoints = {
  listWorkSessions: {
    method: 'GET',
    url: '/robots/:id/sessions',
    schema: {
      summary: 'List work sessions with simplified traces, newest first',
      params: idParamsSchema,
      querystring: rangeQuerySchema.extend(pageQuerySchema.shape),
      response: { 200: createPageSchema(workSessionSchema) },
    },
  },
  getWorkSession: {
    method: 'GET',
    url: '/robots/:id/sessions/:workSessionId',
    schema: {
      summary: 'Read a work session with its raw trace and its alarms',
      params: idParamsSchema.extend({ workSessionId: idSchema }),
      response: { 200: workSessionSchema.extend({ alarms: z.array(eventSchema) }) },
    },
  },
  getAggregatedTrace: {
    method: 'GET',
    url: '/robots/:id/trace',
    schema: {
      summary: 'Read every trace of a range, with a bounded point count',
      params: idParamsSchema,
      querystring: rangeQuerySchema,
      response: { 200: aggregatedTraceSchema },
    },
  },
  getLastTrace: {
    method: 'GET',
    url: '/robots/:id/last-trace',
    schema: {
      summary: 'Read the trace of the newest work session',
      params: idParamsSchema,
      response: { 200: aggregatedTraceSchema },
    },
  },
  getStatistics: {
    method: 'GET',
    url: '/robots/:id/statistics',
    schema: {
      summary: "Aggregate work and alarms by the site's days and weeks",
      params: idParamsSchema,
      querystring: z.object({ days: statisticsDaysSchema.default('7') }),
      response: { 200: statisticsSchema },
    },
  },
  getConfiguration: {
    method: 'GET',
    url: '/robots/:id/configuration',
    schema: {
      summary: 'Read the work profiles and the schedule',
      params: idParamsSchema,
      response: { 200: configurationSchema },
    },
  },
  getAuditExport: {
    method: 'GET',
    url: '/robots/:id/audit-export',
    schema: {
      summary: 'Read the contents of an audit export',
      params: idParamsSchema,
      querystring: exportQuerySchema,
      response: { 200: auditExportSchema },
    },
  },
  exportPoints: {
    method: 'GET',
    url: '/robots/:id/export/:format',
    schema: {
      summary: 'Stream the raw traces as GeoJSON or CSV',
      params: idParamsSchema.extend({ format: pointFormatSchema }),
      querystring: exportQuerySchema,
      response: { 200: z.unknown().describe('An application/geo+json or text/csv file.') },
    },
  },
} satisfies EndpointGroup;
