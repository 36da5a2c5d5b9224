import type { Entitlement } from '@swathline/domain/schemas/entitlements';

export interface Product {
  title: string;
  /** In the store's own format, with its period: "€19.00 / month". */
  price: string;
}

export class BillingError extends Error {
  constructor(readonly failure: 'refused' | 'unreachable') {
    super(`billing ${failure}`);
  }
}

/** The app store's billing. A purchase counts only once the server has verified it. */
export interface Billing {
  getProducts: () => Promise<Product[]>;
  purchase: (robotId: string) => Promise<Entitlement>;
  restore: () => Promise<Entitlement[]>;
  entitlements: () => Promise<Entitlement[]>;
}
