import { z } from 'zod';

export const MIN_HISTORY_RETENTION_MONTHS = 12;

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string('Set it to the address of PostgreSQL')
    .regex(/^postgres(ql)?:\/\//, 'Use the form postgres://user:password@host:5432/database'),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Use the form smtps://user:password@host:465' }),
  MAIL_FROM: z.string("Set it to the sender's e-mail address").includes('@'),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.union([z.stringbool(), z.string().min(1)]).default(false),
  HISTORY_RETENTION_MONTHS: z.coerce
    .number()
    .int()
    .min(MIN_HISTORY_RETENTION_MONTHS)
    .max(1200)
    .default(MIN_HISTORY_RETENTION_MONTHS),
});

/** Parses the environment, or exits with a message that names each invalid setting. */
export function readSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  for (const { path, message } of result.error.issues)
    console.error(`${path.join('.')}: ${message}`);
  process.exit(1);
}
