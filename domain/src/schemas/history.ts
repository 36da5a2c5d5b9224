import { z } from 'zod';
import { MAX_TRACE_POINTS } from '../limits';
import { eventTypeSchema } from './events';
import {
  createBoundedArraySchema,
  daySchema,
  idSchema,
  timedPointSchema,
  timestampSchema,
} from './primitives';

const endReasonSchema = z.enum(['completed', 'rain', 'lowBattery', 'alarm', 'manual']);
export type EndReason = z.infer<typeof endReasonSchema>;

const workSessionFieldsSchema = z.object({
  id: idSchema,
  start: timestampSchema,
  end: timestampSchema,
  areaM2: z.number().min(0).max(1e9),
  endReason: endReasonSchema,
});

export const workSessionInputSchema = workSessionFieldsSchema
  .extend({ trace: createBoundedArraySchema(timedPointSchema, MAX_TRACE_POINTS, 'points') })
  .refine(({ start, end }) => Date.parse(end) >= Date.parse(start), {
    path: ['end'],
    error: 'Must not be before start',
  });
export type WorkSessionInput = z.infer<typeof workSessionInputSchema>;

export const workSessionSummarySchema = workSessionFieldsSchema.extend({
  robotId: idSchema,
  siteCode: z.string().nullable(),
  day: z.iso.date().describe("The day of `start` in the site's time zone."),
  pointCount: z.int().describe('Points in the raw trace.'),
});
export type WorkSessionSummary = z.infer<typeof workSessionSummarySchema>;

export const workSessionSchema = workSessionSummarySchema.extend({
  trace: z.array(timedPointSchema),
  gapIndexes: z.array(z.int()).describe('Indexes of the points of `trace` that follow a gap.'),
});
export type WorkSession = z.infer<typeof workSessionSchema>;

export const aggregatedTraceSchema = z.object({
  durationS: z.number(),
  areaM2: z.number(),
  traces: z.array(
    z.object({
      workSessionId: idSchema,
      paths: z.array(z.string()).describe('One encoded polyline, precision 7, between gaps.'),
    }),
  ),
});
export type AggregatedTrace = z.infer<typeof aggregatedTraceSchema>;

export const statisticsDaysSchema = z.enum(['7', '30', '90']);
export type StatisticsDays = z.infer<typeof statisticsDaysSchema>;

export const statisticsSchema = z.object({
  hoursPerDay: z.array(z.object({ day: daySchema, hours: z.number() })),
  areaPerWeek: z.array(z.object({ weekStart: daySchema, areaM2: z.number() })),
  alarmsPerType: z.array(z.object({ type: eventTypeSchema, alarmCount: z.int() })),
});
export type Statistics = z.infer<typeof statisticsSchema>;
