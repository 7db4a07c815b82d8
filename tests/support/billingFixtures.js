export const NOW = new Date('2027-01-11T10:00:00Z');
export const NO_PLAN = { state: 'none', productId: null, expiresAt: null, lastCheckedAt: null };
export const RECENT_PLAN = { ...NO_PLAN, state: 'active', lastCheckedAt: '2027-01-10T10:00:00Z' };
export const UNCONFIRMED_PLAN = { ...RECENT_PLAN, lastCheckedAt: '2027-01-01T10:00:00Z' };
export const CANCELLED_PLAN = { ...RECENT_PLAN, willRenew: false };
export const MONTHLY_ID = 'tallykeep.monthly';

export function rejectWithCode(code) {
  return () => Promise.reject(Object.assign(new Error('Native call failed'), { code }));
}
