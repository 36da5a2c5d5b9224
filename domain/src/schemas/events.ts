import { z } from 'zod';
import { MAX_NOTE_LENGTH } from '../limits';
import {
  createTextSchema,
  idSchema,
  latSchema,
  lonSchema,
  pageQuerySchema,
  timestampSchema,
  versionSchema,
} from './primitives';

export const eventTypeSchema = z.enum([
  'geofence',
  'theft',
  'lift',
  'tilt',
  'blade',
  'lostFix',
  'offline',
  'lowBattery',
]);
export type EventType = z.infer<typeof eventTypeSchema>;

export const severitySchema = z.enum(['critical', 'warning', 'info']);
export type Severity = z.infer<typeof severitySchema>;

export const eventSchema = z.object({
  id: idSchema,
  robotId: idSchema,
  robotName: z.string(),
  siteCode: z.string().nullable(),
  type: eventTypeSchema,
  severity: severitySchema,
  at: timestampSchema,
  day: z.iso.date().describe('The day of `at` in `timeZone`.'),
  timeZone: z.string(),
  clearedAt: timestampSchema.nullable(),
  active: z.boolean().describe('An alarm that is uncleared, or critical and unacknowledged.'),
  lat: latSchema.nullable(),
  lon: lonSchema.nullable(),
  geofenceVersion: versionSchema.nullable(),
  ackBy: idSchema.nullable(),
  ackByName: z.string().nullable(),
  ackAt: timestampSchema.nullable(),
  ackNote: z.string().nullable(),
});
export type RobotEvent = z.infer<typeof eventSchema>;

export const eventQuerySchema = pageQuerySchema.extend({
  robotId: idSchema.optional(),
  type: eventTypeSchema.optional(),
  severity: severitySchema.optional(),
  acknowledged: z.stringbool().optional(),
  active: z.stringbool().optional(),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const acknowledgementSchema = z.object({ note: noteSchema.optional() });

export const phoneBreachSchema = z
  .object({
    at: timestampSchema,
    clearedAt: timestampSchema.nullable().describe('Null while the phone still sees the breach.'),
    lat: latSchema,
    lon: lonSchema,
    geofenceVersion: versionSchema,
  })
  .refine(({ at, clearedAt }) => clearedAt === null || Date.parse(clearedAt) >= Date.parse(at), {
    path: ['clearedAt'],
    error: 'Must not be before at',
  });
export type PhoneBreach = z.infer<typeof phoneBreachSchema>;
