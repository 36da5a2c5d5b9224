import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../limits';

export const idSchema = z.guid().toLowerCase();
export const versionSchema = z.int().min(0).max(1_000_000_000);

const MAX_EPOCH_MS = Date.UTC(3000, 0) - 1;
const YEAR_MESSAGE = 'The year must be between 1970 and 2999';

function isSupportedTime(text: string): boolean {
  const epochMs = Date.parse(text);
  return epochMs >= 0 && epochMs <= MAX_EPOCH_MS;
}

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(isSupportedTime, YEAR_MESSAGE);
export const daySchema = z.iso.date().refine(isSupportedTime, YEAR_MESSAGE);

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);

export const latLonSchema = z.tuple([latSchema, lonSchema]);
export type LatLon = z.infer<typeof latLonSchema>;

export const timedPointSchema = z.tuple([
  latSchema,
  lonSchema,
  z.number().min(0).max(MAX_EPOCH_MS),
]);
/** `[lat, lon, epochMs]` */
export type TimedPoint = z.infer<typeof timedPointSchema>;

export type GeoPoint = LatLon | TimedPoint;

/** Trimmed text without NUL or lone surrogates, which PostgreSQL cannot store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !/[\0\uD800-\uDFFF]/u.test(text), 'Remove the unsupported characters');
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { error: 'Use at most 254 characters', abort: true })
  .regex(z.regexes.email, 'Enter an e-mail address, such as name@example.com');

export function createSixDigitSchema(label: string): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/\s/g, ''))
    .regex(/^\d{6}$/, `The ${label} has 6 digits`);
}

const MAX_REPORTED_ISSUES = 1000;

/**
 * An input array that fails fast: at its length, or at the first invalid item of a long array.
 * `z.array().max()` alone would first build an issue for every invalid item.
 */
export function createBoundedArraySchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
  itemLabel: string,
): z.ZodType<z.output<Item>[]> {
  const message = `At most ${maxLength.toLocaleString('en-US')} ${itemLabel} are allowed`;
  return z.preprocess((value, context) => {
    if (!Array.isArray(value)) return value;
    const items: unknown[] = value;
    if (items.length > maxLength) context.addIssue(message);
    if (items.length > maxLength || items.length <= MAX_REPORTED_ISSUES) return items;
    const invalidIndex = items.findIndex((item) => !itemSchema.safeParse(item).success);
    return invalidIndex === -1 ? items : items.slice(0, invalidIndex + 1);
  }, z.array(itemSchema).max(maxLength));
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const pageQuerySchema = z.object({ cursor: z.string().max(100).optional() });

const rangeBoundSchema = z
  .union([daySchema, timestampSchema], 'Use an ISO 8601 day or time')
  .describe("An ISO 8601 time, or a whole day (YYYY-MM-DD) in the site's time zone. Inclusive.");

export const rangeQuerySchema = z.object({
  from: rangeBoundSchema.optional(),
  to: rangeBoundSchema.optional(),
});
export type RangeQuery = z.infer<typeof rangeQuerySchema>;

export const errorSchema = z.object({ code: z.string(), message: z.string() });
export const emptySchema = z.object({});
