import { z } from 'zod';
import { mapParamsSchema } from './params';
import {
  createSixDigitSchema,
  idSchema,
  latLonSchema,
  nameSchema,
  timestampSchema,
  versionSchema,
} from './primitives';
import { timeZoneSchema } from './sites';
import { readingSchema } from './telemetry';

export const serialSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9-]{4,20}$/, 'A serial number has 4 to 20 letters, digits or hyphens');

export const claimInputSchema = z.object({
  serial: serialSchema,
  pin: createSixDigitSchema('PIN'),
  name: nameSchema,
  siteId: idSchema.nullish(),
  timeZone: timeZoneSchema
    .optional()
    .describe('Applies while the robot has no site. Defaults to UTC.'),
});
export type ClaimInput = z.infer<typeof claimInputSchema>;

export const robotChangeSchema = z.object({ name: nameSchema, siteId: idSchema }).partial();

export const robotStatusSchema = readingSchema.extend({
  robotId: idSchema,
  updatedAt: timestampSchema,
  positionAt: timestampSchema.nullable().describe('When lat and lon were measured.'),
});
export type RobotStatus = z.infer<typeof robotStatusSchema>;

const theftModeSchema = z.object({
  startedAt: timestampSchema,
  startedBy: idSchema,
  startedByName: z.string(),
  confirmedAt: timestampSchema.nullable(),
});
export type TheftMode = z.infer<typeof theftModeSchema>;

export const robotSchema = z.object({
  id: idSchema,
  serial: z.string(),
  name: z.string(),
  ownerId: idSchema,
  role: z.enum(['owner', 'supervisor']),
  sharedWith: z
    .array(z.string())
    .describe("Supervisors' e-mail addresses. Empty for a supervisor."),
  siteId: idSchema.nullable(),
  siteCode: z.string().nullable(),
  timeZone: z.string().describe("The site's time zone, or the claim's without a site."),
  firmware: z.string().nullable(),
  cloudEnabled: z.boolean(),
  entitlementExpiresAt: timestampSchema.nullable(),
  lastSeen: timestampSchema.nullable(),
  removedAt: timestampSchema.nullable(),
  status: robotStatusSchema.nullable(),
  alarmCount: z.int(),
  hasCriticalAlarm: z.boolean(),
  theftMode: theftModeSchema.nullable(),
  params: mapParamsSchema,
  mapVersion: versionSchema,
  appliedMapVersion: versionSchema.describe('The map version that the robot last reported.'),
  geofenceVersion: versionSchema,
  outlines: z.array(z.array(latLonSchema)).describe('Coarse zone outlines for a thumbnail.'),
});
export type Robot = z.infer<typeof robotSchema>;

export const bleCredentialsSchema = z.object({
  bleAuthKey: z.string(),
  claimVersion: versionSchema,
});
export type BleCredentials = z.infer<typeof bleCredentialsSchema>;
