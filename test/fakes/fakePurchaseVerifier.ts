import type { PurchaseVerifier } from '@swathline/server/entitlements/grants';

export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyReceipt(receipt) {
    const match = /^fake:([\w-]{1,40}):(\d{13})$/.exec(receipt);
    return match && { purchaseId: match[1], expiresAt: new Date(Number(match[2])) };
  },
};
