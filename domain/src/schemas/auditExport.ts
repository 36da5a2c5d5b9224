import { z } from 'zod';
import { auditEntrySchema } from './audit';
import { eventSchema } from './events';
import { geofenceSchema } from './geofence';
import { aggregatedTraceSchema, workSessionSummarySchema } from './history';
import { zoneSchema } from './mapping';
import { idSchema, rangeQuerySchema, timestampSchema } from './primitives';

export const exportQuerySchema = rangeQuerySchema.extend({
  workSessionId: idSchema.optional().describe('Exports one work session instead of a range.'),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export const pointFormatSchema = z.enum(['geojson', 'csv']);
export type PointFormat = z.infer<typeof pointFormatSchema>;

export const POINT_FORMAT_MIME_TYPES: Record<PointFormat, string> = {
  geojson: 'application/geo+json',
  csv: 'text/csv',
};

/** The contents of the PDF. */
export const auditExportSchema = z.object({
  robotName: z.string(),
  serial: z.string(),
  siteCodes: z.array(z.string()),
  timeZone: z.string(),
  from: z.iso.datetime(),
  to: z.iso.datetime(),
  exportedAt: timestampSchema,
  exportedByName: z.string(),
  zones: z.array(zoneSchema),
  geofence: geofenceSchema.describe('The version in force at the end of the period.'),
  aggregatedTrace: aggregatedTraceSchema,
  workSessions: z.array(workSessionSummarySchema),
  alarms: z.array(eventSchema),
  mapChanges: z.array(auditEntrySchema),
  newestHash: z.string(),
});
export type AuditExport = z.infer<typeof auditExportSchema>;
