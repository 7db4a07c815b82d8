export const PLAN_STATES = ['none', 'trial', 'active', 'grace', 'expired'];

export function createFakeBilling() {
  let entitlement = { state: 'none', productId: null, expiresAt: null };
  return {
    getEntitlement: async () => entitlement,
    async purchase(productId) {
      entitlement = { state: 'trial', productId, expiresAt: null };
    },
    setState(state) {
      entitlement = { state, productId: 'tallykeep.monthly', expiresAt: null };
    },
  };
}
