import { z } from 'zod';
import { MAX_BOUNDARY_POINTS, MAX_CORRIDOR_POINTS } from '../limits';
import { corridorWidthSchema } from './params';
import {
  createBoundedArraySchema,
  idSchema,
  latLonSchema,
  nameSchema,
  timedPointSchema,
  timestampSchema,
  versionSchema,
} from './primitives';
import { siteCodeSchema } from './sites';

export const mappingSessionInputSchema = z.object({
  id: idSchema.describe('Made by the phone. It also becomes the id of the zone.'),
  robotId: idSchema,
  siteId: idSchema,
  siteCode: siteCodeSchema,
  zoneName: nameSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  points: createBoundedArraySchema(timedPointSchema, MAX_BOUNDARY_POINTS, 'points'),
  polygon: createBoundedArraySchema(latLonSchema, MAX_BOUNDARY_POINTS, 'points'),
  extendGeofence: z.boolean().default(true),
});
export type MappingSessionInput = z.infer<typeof mappingSessionInputSchema>;

export const mappingSessionSchema = z.object({
  id: idSchema,
  robotId: idSchema,
  siteCode: z.string(),
  zoneName: z.string(),
  userId: idSchema,
  userName: z.string(),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  pointCount: z.int(),
  areaM2: z.number(),
  status: z.literal('saved'),
});
export type MappingSession = z.infer<typeof mappingSessionSchema>;

export const zoneSchema = z.object({
  id: idSchema,
  robotId: idSchema,
  name: z.string(),
  polygon: z.array(latLonSchema),
  areaM2: z.number(),
  mappingSession: mappingSessionSchema,
});
export type Zone = z.infer<typeof zoneSchema>;

export const savedMappingSchema = z.object({
  mappingSession: mappingSessionSchema,
  zone: zoneSchema,
  mapVersion: versionSchema,
});
export type SavedMapping = z.infer<typeof savedMappingSchema>;

export const corridorSchema = z.object({
  id: idSchema,
  robotId: idSchema,
  fromZoneId: idSchema,
  toZoneId: idSchema,
  path: z.array(latLonSchema),
  widthM: corridorWidthSchema,
  authorName: z.string(),
  createdAt: timestampSchema,
});
export type Corridor = z.infer<typeof corridorSchema>;

export const corridorInputSchema = corridorSchema
  .pick({ id: true, fromZoneId: true, toZoneId: true, widthM: true })
  .extend({
    path: createBoundedArraySchema(latLonSchema, MAX_CORRIDOR_POINTS, 'points'),
    extendGeofence: z.boolean().default(true),
  });
export type CorridorInput = z.infer<typeof corridorInputSchema>;

export const robotMapSchema = z.object({
  zones: z.array(zoneSchema),
  corridors: z.array(corridorSchema),
  version: versionSchema,
});
export type RobotMap = z.infer<typeof robotMapSchema>;

/** What a robot applies by id, from Bluetooth or the cloud. Geometry is an encoded polyline. */
export const mapChangesSchema = z.object({
  zones: z.array(z.object({ id: idSchema, name: z.string(), polygon: z.string() })),
  corridors: z.array(
    corridorSchema
      .pick({ id: true, fromZoneId: true, toZoneId: true, widthM: true })
      .extend({ path: z.string() }),
  ),
  deletedIds: z.array(idSchema),
});
export type MapChanges = z.infer<typeof mapChangesSchema>;
