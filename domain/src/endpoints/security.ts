import { z } from 'zod';
import { MAX_POINTS_BODY_BYTES } from '../limits';
import { geofenceSchema, geofenceVersionSchema, geofenceWriteSchema } from '../schemas/geofence';
import {
  createPageSchema,
  pageQuerySchema,
  rangeQuerySchema,
  versionSchema,
} from '../schemas/primitives';
import { robotSchema } from '../schemas/robots';
import { positionSchema } from '../schemas/telemetry';
import { type EndpointGroup, idParamsSchema } from './endpoint';

export const securityEndpoints = {
  getGeofence: {
    method: 'GET',
    url: '/robots/:id/geofence',
    schema: {
      summary: 'Read the current geofence, or an earlier version',
      params: idParamsSchema,
      querystring: z.object({ version: z.coerce.number().pipe(versionSchema).optional() }),
      response: { 200: geofenceSchema },
    },
  },
  writeGeofence: {
    method: 'PUT',
    url: '/robots/:id/geofence',
    bodyLimit: MAX_POINTS_BODY_BYTES,
    schema: {
      summary: 'Store a new geofence version',
      params: idParamsSchema,
      body: geofenceWriteSchema,
      response: { 200: geofenceSchema },
    },
  },
  listGeofenceVersions: {
    method: 'GET',
    url: '/robots/:id/geofence/versions',
    schema: {
      summary: 'List geofence versions, newest first',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(geofenceVersionSchema) },
    },
  },
  setTheftMode: {
    method: 'POST',
    url: '/robots/:id/theft',
    schema: {
      summary: 'Start or end theft mode',
      params: idParamsSchema,
      body: z.object({ active: z.boolean() }),
      response: { 200: robotSchema },
    },
  },
  getTheftTrail: {
    method: 'GET',
    url: '/robots/:id/theft/trail',
    schema: {
      summary: 'Read the trail of the active theft mode; older positions are sampled',
      params: idParamsSchema,
      response: { 200: createPageSchema(positionSchema) },
    },
  },
  listPositions: {
    method: 'GET',
    url: '/robots/:id/positions',
    schema: {
      summary: 'List reported positions, oldest first',
      params: idParamsSchema,
      querystring: rangeQuerySchema.extend(pageQuerySchema.shape),
      response: { 200: createPageSchema(positionSchema) },
    },
  },
} satisfies EndpointGroup;
