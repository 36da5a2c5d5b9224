import { z } from 'zod';
import { eventTypeSchema } from './events';
import { geofenceReasonSchema } from './geofence';
import { versionedParamsSchema } from './params';
import { idSchema, timestampSchema } from './primitives';

function defineAction<Action extends string, Shape extends z.ZodRawShape>(
  action: Action,
  shape: Shape,
): z.ZodObject<{ action: z.ZodLiteral<Action> } & Shape> {
  return z.object({ action: z.literal(action), ...shape });
}

/** `digest` is the SHA-256 of the stored record `recordId`, points included. */
const digestFields = { recordId: idSchema, digest: z.string() };

const auditChangeSchema = z.discriminatedUnion('action', [
  defineAction('siteCreated', { siteCode: z.string(), siteName: z.string() }),
  defineAction('siteEdited', {
    siteCode: z.string(),
    siteName: z.string(),
    timeZone: z.string(),
    archived: z.boolean(),
  }),
  defineAction('siteDeleted', { siteCode: z.string() }),
  defineAction('robotClaimed', { serial: z.string() }),
  defineAction('robotRemoved', {}),
  defineAction('robotRenamed', { previousName: z.string() }),
  defineAction('robotMoved', {
    fromSiteCode: z.string().nullable(),
    toSiteCode: z.string().nullable(),
  }),
  defineAction('shareAdded', { email: z.string() }),
  defineAction('shareEnded', { email: z.string() }),
  defineAction('mappingSessionSaved', {
    ...digestFields,
    zoneName: z.string(),
    siteCode: z.string(),
    pointCount: z.int(),
  }),
  defineAction('zoneRenamed', { zoneId: idSchema, previousName: z.string(), zoneName: z.string() }),
  defineAction('zoneDeleted', { zoneId: idSchema, zoneName: z.string() }),
  defineAction('corridorAdded', {
    ...digestFields,
    fromZoneName: z.string(),
    toZoneName: z.string(),
  }),
  defineAction('corridorDeleted', { corridorId: idSchema }),
  defineAction('paramsChanged', {
    params: versionedParamsSchema,
    channel: z.enum(['cloud', 'bluetooth', 'robot']),
  }),
  defineAction('geofenceChanged', {
    ...digestFields,
    version: z.int(),
    bufferM: z.int(),
    reason: geofenceReasonSchema,
  }),
  defineAction('eventAcknowledged', {
    ...digestFields,
    eventType: eventTypeSchema,
    note: z.string().nullable(),
  }),
  defineAction('theftModeStarted', {}),
  defineAction('theftModeEnded', {}),
  defineAction('workSessionStored', { ...digestFields, pointCount: z.int() }),
  defineAction('historyPurged', {}),
]);
export type AuditChange = z.infer<typeof auditChangeSchema>;

export const auditEntrySchema = z.object({
  sequence: z.int(),
  at: timestampSchema,
  actorName: z.string(),
  robotName: z.string().nullable(),
  change: auditChangeSchema,
  hash: z.string(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
