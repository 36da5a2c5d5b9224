import { z } from 'zod';
import { MAX_GEOFENCE_POINTS } from '../limits';
import { idSchema, latLonSchema, timestampSchema, versionSchema } from './primitives';

export const DEFAULT_BUFFER_M = 5;

const BUFFER_MESSAGE = 'The buffer must be between 0 and 50 m';
export const bufferSchema = z
  .int('Use whole metres')
  .min(0, BUFFER_MESSAGE)
  .max(50, BUFFER_MESSAGE);

const polygonsSchema = z.array(z.array(latLonSchema));

const boundedPolygonsSchema = z.preprocess(
  (value, context) => {
    if (Array.isArray(value) && Math.max(value.length, value.flat().length) > MAX_GEOFENCE_POINTS) {
      context.addIssue(`At most ${MAX_GEOFENCE_POINTS.toLocaleString('en-US')} points are allowed`);
    }
    return value;
  },
  polygonsSchema.min(1, 'A geofence needs at least one area'),
);

export const geofenceWriteSchema = z.object({
  polygons: boundedPolygonsSchema,
  bufferM: bufferSchema.default(DEFAULT_BUFFER_M),
  version: versionSchema.describe('The version that the caller last read; 0 without a geofence.'),
});

export const geofenceSchema = z.object({
  robotId: idSchema,
  polygons: polygonsSchema.describe('Empty when the robot has no geofence.'),
  bufferM: bufferSchema,
  version: versionSchema,
});
export type Geofence = z.infer<typeof geofenceSchema>;

export const geofenceReasonSchema = z.enum(['edited', 'extended', 'reduced']);
export type GeofenceReason = z.infer<typeof geofenceReasonSchema>;

export const geofenceVersionSchema = z.object({
  version: versionSchema,
  bufferM: bufferSchema,
  polygonCount: z.int(),
  reason: geofenceReasonSchema,
  authorName: z.string(),
  createdAt: timestampSchema,
});
export type GeofenceVersion = z.infer<typeof geofenceVersionSchema>;
