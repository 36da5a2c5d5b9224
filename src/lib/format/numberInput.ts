import { z } from 'zod';

/** Reads a number as people type it: with spaces, a decimal comma or point, and any minus sign. */
export function createNumberInputSchema(numberSchema: z.ZodNumber): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .overwrite((text) =>
      text
        .replace(/^[−–-]\s*/, '-')
        .replace(/^\+\s*/, '')
        .replace(',', '.'),
    )
    .regex(/^-?(\d{1,9}\.?\d*|\.\d+)$/, 'Enter a number')
    .transform(Number)
    .pipe(numberSchema);
}
