import { entitlementEndpoints } from '@swathline/domain/endpoints/entitlements';
import type { Entitlement } from '@swathline/domain/schemas/entitlements';
import { type Billing, BillingError } from '@/adapters/billing';
import type { ApiClient } from './apiClient';

/** Billing without a store: it sells nothing, and reports what the administrator has granted. */
export function createServerBilling(api: ApiClient): Billing {
  async function listEntitlements(): Promise<Entitlement[]> {
    return (await api.request(entitlementEndpoints.listEntitlements, {})).items;
  }
  return {
    getProducts: () => Promise.resolve([]),
    purchase: () => Promise.reject(new BillingError('refused')),
    restore: listEntitlements,
    entitlements: listEntitlements,
  };
}
