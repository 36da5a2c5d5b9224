import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from './primitives';

export const siteCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9]{3,10}$/, 'A site code has 3 to 10 characters, A–Z and 0–9');

/** Returns the IANA name in its canonical letter case, or null for an unknown name. */
function findTimeZone(name: string): string | null {
  // PostgreSQL reads offsets and abbreviations (+01:00, CET) differently from Intl.
  if (!/^(UTC|[A-Z]+\/.+)$/i.test(name)) return null;
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    // Intl may resolve a current name to an obsolete alias (Asia/Kolkata to Asia/Calcutta).
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    return null;
  }
}

/** Lets a zone be given by its city alone. */
const REGION_PREFIXES = [
  '',
  'Europe/',
  'America/',
  'Asia/',
  'Africa/',
  'Australia/',
  'Pacific/',
  'Atlantic/',
];

export const UNKNOWN_TIME_ZONE_MESSAGE = 'Enter a time zone, such as Europe/Amsterdam';

export const timeZoneSchema = z
  .string()
  .trim()
  .overwrite(
    (name) =>
      REGION_PREFIXES.map((prefix) => findTimeZone(prefix + name.replace(/ +/g, '_'))).find(
        Boolean,
      ) ?? '',
  )
  .min(1, UNKNOWN_TIME_ZONE_MESSAGE);

export const siteInputSchema = z.object({
  code: siteCodeSchema,
  name: nameSchema,
  timeZone: timeZoneSchema,
});
export type SiteInput = z.infer<typeof siteInputSchema>;

export const siteChangeSchema = siteInputSchema.extend({ archived: z.boolean() }).partial();
export type SiteChange = z.infer<typeof siteChangeSchema>;

export const siteSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  code: z.string(),
  name: z.string(),
  timeZone: z.string(),
  createdAt: timestampSchema,
  archivedAt: timestampSchema.nullable(),
});
export type Site = z.infer<typeof siteSchema>;
