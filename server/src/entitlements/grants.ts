import type { Queryable } from '../db/database';
import { entitlements } from '../db/schema/entitlements';
import { publishChange } from '../stream/changes';

export interface PurchaseVerifier {
  /** Returns null for a receipt that the store does not confirm. `purchaseId` survives renewals. */
  verifyReceipt: (receipt: string) => Promise<{ purchaseId: string; expiresAt: Date } | null>;
}

export async function grantEntitlement(
  db: Queryable,
  robotId: string,
  expiresAt: Date,
): Promise<void> {
  await db
    .insert(entitlements)
    .values({ robotId, expiresAt })
    .onConflictDoUpdate({ target: entitlements.robotId, set: { expiresAt, sentNotice: 'none' } });
  await publishChange(db, 'recordsChanged', [robotId]);
}
