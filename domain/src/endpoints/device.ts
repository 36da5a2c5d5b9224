import { MAX_POINTS_BODY_BYTES } from '../limits';
import { configurationSchema } from '../schemas/configuration';
import { workSessionInputSchema } from '../schemas/history';
import { mapChangesSchema } from '../schemas/mapping';
import { emptySchema, versionSchema } from '../schemas/primitives';
import { telemetryRequestSchema, telemetryResultSchema } from '../schemas/telemetry';
import type { EndpointGroup } from './endpoint';

export const deviceEndpoints = {
  sendTelemetry: {
    method: 'POST',
    url: '/device/telemetry',
    schema: {
      summary: 'Store reports and receive instructions',
      body: telemetryRequestSchema,
      response: { 200: telemetryResultSchema },
    },
  },
  getMap: {
    method: 'GET',
    url: '/device/map',
    schema: {
      summary: 'Read the map, with the ids of deleted zones and corridors',
      response: { 200: mapChangesSchema.extend({ mapVersion: versionSchema }) },
    },
  },
  uploadWorkSession: {
    method: 'POST',
    url: '/device/work-sessions',
    bodyLimit: MAX_POINTS_BODY_BYTES,
    schema: {
      summary: 'Store a work session; idempotent by id',
      body: workSessionInputSchema,
      response: { 200: emptySchema },
    },
  },
  uploadConfiguration: {
    method: 'PUT',
    url: '/device/configuration',
    schema: {
      summary: 'Replace the firmware version, work profiles and schedule',
      body: configurationSchema,
      response: { 200: emptySchema },
    },
  },
} satisfies EndpointGroup;
