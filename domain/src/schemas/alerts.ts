import { z } from 'zod';
import { eventTypeSchema, severitySchema } from './events';
import { createTextSchema, idSchema } from './primitives';

export const alertSchema = z.object({
  id: idSchema,
  /** Null for a test alert, and for a breach that only the phone has seen. */
  eventId: idSchema.nullable(),
  robotId: idSchema.nullable(),
  severity: severitySchema,
  title: z.string(),
  body: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertChannelsSchema = z.object({ push: z.boolean(), email: z.boolean() });
export type AlertChannels = z.infer<typeof alertChannelsSchema>;

export const alertPreferenceSchema = alertChannelsSchema.extend({ type: eventTypeSchema });
export type AlertPreference = z.infer<typeof alertPreferenceSchema>;

export const pushTokenSchema = z.object({
  token: createTextSchema(500).min(1),
  platform: createTextSchema(20).min(1),
});
