import type { Billing, Entitlements } from './billing';

const FREE_ENTITLEMENTS: Entitlements = { planName: 'Free', availableProducts: [] };

/** Nothing is for sale, so every user has the free plan and no store is called. */
export const freePlanBilling: Billing = {
  getEntitlements: async () => FREE_ENTITLEMENTS,
  purchase: async () => ({ status: 'refused' }),
  restore: async () => ({ status: 'completed', entitlements: FREE_ENTITLEMENTS }),
};
