import { entitlementEndpoints } from '@swathline/domain/endpoints/entitlements';
import type { Entitlement } from '@swathline/domain/schemas/entitlements';
import { DAY_MS } from '@swathline/domain/time';
import { type Billing, BillingError } from '@/adapters/billing';
import type { ApiClient } from '@/lib/api/apiClient';
import { createServerBilling } from '@/lib/api/serverBilling';

export const STORE_BEHAVIOURS = ['granted', 'refused', 'unreachable'] as const;
export type StoreBehaviour = (typeof STORE_BEHAVIOURS)[number];

export function createFakeReceipt(purchaseId: string, expiresAtMs: number): string {
  return `fake:${purchaseId}:${expiresAtMs}`;
}

/** A store that sells one product. The server checks its receipts with `fakePurchaseVerifier`. */
export function createFakeBilling(
  api: ApiClient,
  getBehaviour: () => Promise<StoreBehaviour>,
): Billing {
  const receiptsByRobotId = new Map<string, string>();

  async function requireStore(): Promise<StoreBehaviour> {
    const behaviour = await getBehaviour();
    if (behaviour === 'unreachable') throw new BillingError('unreachable');
    return behaviour;
  }

  function redeemReceipt(id: string, receipt: string): Promise<Entitlement> {
    return api.request(entitlementEndpoints.redeemPurchase, { params: { id }, body: { receipt } });
  }

  return {
    entitlements: createServerBilling(api).entitlements,
    async getProducts() {
      await requireStore();
      return [{ title: 'Cloud monitoring', price: '€19.00 / month' }];
    },
    async purchase(robotId) {
      if ((await requireStore()) === 'refused') throw new BillingError('refused');
      const receipt = createFakeReceipt(robotId, Date.now() + 30 * DAY_MS);
      receiptsByRobotId.set(robotId, receipt);
      return redeemReceipt(robotId, receipt);
    },
    async restore() {
      await requireStore();
      return Promise.all(
        [...receiptsByRobotId].map(([robotId, receipt]) => redeemReceipt(robotId, receipt)),
      );
    },
  };
}
