import { entitlementSchema, purchaseInputSchema } from '../schemas/entitlements';
import { createPageSchema } from '../schemas/primitives';
import { type EndpointGroup, idParamsSchema } from './endpoint';

export const entitlementEndpoints = {
  listEntitlements: {
    method: 'GET',
    url: '/entitlements',
    schema: {
      summary: "List the entitlements of the caller's robots",
      response: { 200: createPageSchema(entitlementSchema) },
    },
  },
  redeemPurchase: {
    method: 'POST',
    url: '/robots/:id/purchases',
    schema: {
      summary: 'Verify a store receipt and grant its entitlement',
      params: idParamsSchema,
      body: purchaseInputSchema,
      response: { 200: entitlementSchema },
    },
  },
} satisfies EndpointGroup;
