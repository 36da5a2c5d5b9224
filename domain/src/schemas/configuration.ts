import { z } from 'zod';
import { createTextSchema, idSchema, nameSchema } from './primitives';

const workProfileSchema = z.object({
  id: idSchema,
  name: nameSchema,
  zoneIds: z.array(idSchema).max(500),
  cutHeightMm: z.int().min(0).max(1000),
  pattern: z.enum(['parallel', 'spiral', 'random']),
});
export type WorkProfile = z.infer<typeof workProfileSchema>;

const scheduleSlotSchema = z.object({
  weekday: z.int().min(1).max(7).describe('1 is Monday and 7 is Sunday.'),
  start: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use HH:MM'),
  end: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Use HH:MM'),
  profileId: idSchema,
});
export type ScheduleSlot = z.infer<typeof scheduleSlotSchema>;

export const configurationSchema = z.object({
  firmware: createTextSchema(40).nullable(),
  profiles: z.array(workProfileSchema).max(100),
  schedule: z.array(scheduleSlotSchema).max(500),
});
export type Configuration = z.infer<typeof configurationSchema>;
