import { z } from 'zod';
import { idSchema, versionSchema } from './primitives';

const OFFSET_MESSAGE = 'Cutting height offset must be between −10 and +10 mm';
const OVERLAP_MESSAGE = 'Edge overlap must be between 0 and 30 cm';
const WIDTH_MESSAGE = 'Corridor width must be between 0.5 and 3.0 m';

export const corridorWidthSchema = z.number().min(0.5, WIDTH_MESSAGE).max(3, WIDTH_MESSAGE);

export const paramValuesSchema = z.object({
  cutHeightOffsetMm: z
    .int('Use whole millimetres')
    .min(-10, OFFSET_MESSAGE)
    .max(10, OFFSET_MESSAGE),
  edgeOverlapCm: z.int('Use whole centimetres').min(0, OVERLAP_MESSAGE).max(30, OVERLAP_MESSAGE),
  corridorWidthM: corridorWidthSchema,
});
export type ParamValues = z.infer<typeof paramValuesSchema>;

/** The robot's values. The limits do not apply, so an odd value never rejects its telemetry. */
export const versionedParamsSchema = z.object({
  cutHeightOffsetMm: z.int32(),
  edgeOverlapCm: z.int32(),
  corridorWidthM: z.number(),
  version: versionSchema,
});
export type VersionedParams = z.infer<typeof versionedParamsSchema>;

const syncStateSchema = z.enum(['synced', 'pending', 'failed']);
export type SyncState = z.infer<typeof syncStateSchema>;

export const mapParamsSchema = versionedParamsSchema.extend({
  robotId: idSchema,
  syncState: syncStateSchema,
  conflict: versionedParamsSchema.nullable().describe("The values that the robot's own replaced."),
});
export type MapParams = z.infer<typeof mapParamsSchema>;

export const paramsWriteSchema = paramValuesSchema.extend({
  version: versionSchema.describe('The version that the caller last read.'),
  appliedVersion: versionSchema.optional().describe('The version written over Bluetooth.'),
});
export type ParamsWrite = z.infer<typeof paramsWriteSchema>;
