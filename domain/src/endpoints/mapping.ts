import { z } from 'zod';
import { MAX_POINTS_BODY_BYTES } from '../limits';
import {
  corridorInputSchema,
  corridorSchema,
  mapChangesSchema,
  mappingSessionInputSchema,
  robotMapSchema,
  savedMappingSchema,
} from '../schemas/mapping';
import { mapParamsSchema, paramsWriteSchema } from '../schemas/params';
import { idSchema, nameSchema } from '../schemas/primitives';
import { type EndpointGroup, idParamsSchema } from './endpoint';

const zoneParamsSchema = idParamsSchema.extend({ zoneId: idSchema });
const deletionQuerySchema = z.object({
  reduceGeofence: z.stringbool().default(true).describe('Remove what it added to the geofence.'),
});

export const mappingEndpoints = {
  saveMappingSession: {
    method: 'POST',
    url: '/mapping-sessions',
    bodyLimit: MAX_POINTS_BODY_BYTES,
    schema: {
      summary: 'Save a mapping session and its zone; idempotent by id',
      body: mappingSessionInputSchema,
      response: { 200: savedMappingSchema },
    },
  },
  getMap: {
    method: 'GET',
    url: '/robots/:id/map',
    schema: {
      summary: 'Read the zones and corridors',
      params: idParamsSchema,
      querystring: z.object({
        simplified: z.stringbool().optional().describe('Simplify zones to 5 cm.'),
      }),
      response: { 200: robotMapSchema },
    },
  },
  renameZone: {
    method: 'PATCH',
    url: '/robots/:id/zones/:zoneId',
    schema: {
      summary: 'Rename a zone',
      params: zoneParamsSchema,
      body: z.object({ name: nameSchema }),
      response: { 200: mapChangesSchema },
    },
  },
  deleteZone: {
    method: 'DELETE',
    url: '/robots/:id/zones/:zoneId',
    schema: {
      summary: 'Delete a zone and its corridors',
      params: zoneParamsSchema,
      querystring: deletionQuerySchema,
      response: { 200: mapChangesSchema },
    },
  },
  addCorridor: {
    method: 'POST',
    url: '/robots/:id/corridors',
    schema: {
      summary: 'Add a corridor; idempotent by id',
      params: idParamsSchema,
      body: corridorInputSchema,
      response: { 200: corridorSchema },
    },
  },
  deleteCorridor: {
    method: 'DELETE',
    url: '/robots/:id/corridors/:corridorId',
    schema: {
      summary: 'Delete a corridor',
      params: idParamsSchema.extend({ corridorId: idSchema }),
      querystring: deletionQuerySchema,
      response: { 200: mapChangesSchema },
    },
  },
  getParams: {
    method: 'GET',
    url: '/robots/:id/params',
    schema: {
      summary: 'Read the map parameters',
      params: idParamsSchema,
      response: { 200: mapParamsSchema },
    },
  },
  writeParams: {
    method: 'PUT',
    url: '/robots/:id/params',
    schema: {
      summary: 'Queue a parameter change, or record a Bluetooth write',
      params: idParamsSchema,
      body: paramsWriteSchema,
      response: { 200: mapParamsSchema },
    },
  },
  dismissParamsConflict: {
    method: 'DELETE',
    url: '/robots/:id/params/conflict',
    schema: {
      summary: "Accept the robot's values after a conflict",
      params: idParamsSchema,
      response: { 200: mapParamsSchema },
    },
  },
} satisfies EndpointGroup;
