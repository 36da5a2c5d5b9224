import { z } from 'zod';
import { MAX_REPORTS_PER_REQUEST } from '../limits';
import { versionedParamsSchema } from './params';
import {
  createBoundedArraySchema,
  idSchema,
  latSchema,
  lonSchema,
  timestampSchema,
  versionSchema,
} from './primitives';

const robotStateSchema = z.enum([
  'idle',
  'mowing',
  'returning',
  'charging',
  'paused',
  'error',
  'theft',
]);
export type RobotState = z.infer<typeof robotStateSchema>;

export const fixTypeSchema = z.enum(['none', 'single', 'float', 'fixed']);
export type FixType = z.infer<typeof fixTypeSchema>;

export const faultSchema = z.enum(['lift', 'tilt', 'blade', 'lowBattery', 'lostFix']);
export type Fault = z.infer<typeof faultSchema>;

export const fixSchema = z.object({
  lat: latSchema.nullable(),
  lon: lonSchema.nullable(),
  fixType: fixTypeSchema,
});
export type Fix = z.infer<typeof fixSchema>;

/** What a robot says about itself, over Bluetooth or in a report. */
export const readingSchema = fixSchema.extend({
  state: robotStateSchema,
  batteryPct: z.int().min(0).max(100),
  charging: z.boolean(),
  activeProfileId: idSchema.nullish(),
  faults: z.array(faultSchema).max(20).optional(),
});
export type Reading = z.infer<typeof readingSchema>;

/** Any year is accepted, because the server corrects a wrong robot clock. */
const deviceTimestampSchema = z.iso.datetime({ offset: true });

const telemetryReportSchema = readingSchema.extend({ id: idSchema, at: deviceTimestampSchema });

export const telemetryRequestSchema = z.object({
  sentAt: deviceTimestampSchema,
  reports: createBoundedArraySchema(telemetryReportSchema, MAX_REPORTS_PER_REQUEST, 'reports'),
  params: versionedParamsSchema.optional(),
  mapVersion: versionSchema.optional(),
  claimVersion: versionSchema
    .optional()
    .describe('The claim that params and mapVersion belong to.'),
});
export type TelemetryRequest = z.infer<typeof telemetryRequestSchema>;

export const telemetryResultSchema = z.object({
  reportIntervalS: z.int(),
  theftMode: z.boolean(),
  pendingParams: versionedParamsSchema.nullable(),
  mapVersion: versionSchema,
  claimVersion: versionSchema,
});
export type TelemetryResult = z.infer<typeof telemetryResultSchema>;

export const positionSchema = z.object({
  at: timestampSchema,
  lat: latSchema,
  lon: lonSchema,
  fixType: fixTypeSchema,
});
export type Position = z.infer<typeof positionSchema>;
