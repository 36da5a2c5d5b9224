import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const entitlementSchema = z.object({
  userId: idSchema,
  robotId: idSchema,
  active: z.boolean(),
  expiresAt: timestampSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const purchaseInputSchema = z.object({ receipt: createTextSchema(100_000).min(1) });
