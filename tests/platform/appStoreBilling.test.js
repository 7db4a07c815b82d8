import { createAppStoreClient } from '../../src/platform/billing/appStore.js';
import { createStoreBilling } from '../../src/platform/billing/createStoreBilling.js';
import {
  MONTHLY_ID,
  NO_PLAN,
  NOW,
  RECENT_PLAN,
  rejectWithCode,
} from '../support/billingFixtures.js';

const PRODUCT = { id: MONTHLY_ID, displayPrice: '£4.99', price: 4.99 };
const OFFER = { isFreeTrial: true, periodUnit: 'week', periodValue: 1 };
const PURCHASE = {
  productId: MONTHLY_ID,
  isCurrentEntitlement: true,
  isFreeTrial: false,
  expirationTimeMs: Date.parse('2027-01-09T10:00:00Z'),
  willAutoRenew: true,
};
const ENDED_PURCHASE = { ...PURCHASE, isCurrentEntitlement: false };

function createBilling(functions) {
  const nativeModule = { getProducts: async () => [PRODUCT], ...functions };
  return createStoreBilling(nativeModule, createAppStoreClient(nativeModule));
}

test('products have the store price, with the monthly one first', async () => {
  const yearly = { id: 'tallykeep.yearly', displayPrice: '£39.99', price: 39.99 };
  const billing = createBilling({ getProducts: async () => [yearly, PRODUCT] });

  expect(await billing.getProducts()).toMatchObject([
    { period: 'month', displayPrice: '£4.99', priceMicros: 4_990_000 },
    { period: 'year', displayPrice: '£39.99', priceMicros: 39_990_000 },
  ]);
});

test.each([
  [true, OFFER, { count: 1, unit: 'week' }],
  [false, OFFER, null],
  [true, undefined, null],
  [true, { ...OFFER, isFreeTrial: false }, null],
])('eligibility %s with offer %j gives trial %j', async (isEligible, offer, trial) => {
  const product = { ...PRODUCT, isEligibleForIntroOffer: isEligible, introductoryOffer: offer };
  const billing = createBilling({ getProducts: async () => [product] });

  expect(await billing.getProducts()).toMatchObject([{ trial }]);
});

test.each([
  ['trial', [{ ...PURCHASE, isFreeTrial: true }]],
  ['active', [PURCHASE]],
  ['grace', [{ ...PURCHASE, isInGracePeriod: true }]],
  ['expired', [ENDED_PURCHASE]],
])('derives the state %s', async (state, purchases) => {
  const billing = createBilling({ getPurchases: async () => purchases });

  expect(await billing.getEntitlement(NO_PLAN, NOW)).toMatchObject({ state });
});

test('an empty product list is an unavailable store', async () => {
  const billing = createBilling({ getProducts: async () => [] });

  await expect(billing.getProducts()).rejects.toMatchObject({ code: 'storeUnavailable' });
});

test('a grace period expires on its own date', async () => {
  const gracePeriodExpirationTimeMs = Date.parse('2027-01-25T10:00:00Z');
  const purchase = { ...PURCHASE, isInGracePeriod: true, gracePeriodExpirationTimeMs };
  const billing = createBilling({ getPurchases: async () => [purchase] });

  expect((await billing.getEntitlement(NO_PLAN, NOW)).expiresAt).toBe('2027-01-25T10:00:00.000Z');
});

test('a cached expiry is not applied while the store is unreachable', async () => {
  const billing = createBilling({
    getPurchases: async () => [ENDED_PURCHASE],
    getProducts: rejectWithCode('networkError'),
  });

  await expect(billing.getEntitlement(RECENT_PLAN, NOW)).rejects.toMatchObject({
    code: 'storeUnreachable',
  });
});

test('a cached expiry is not applied when no products load', async () => {
  const billing = createBilling({
    getPurchases: async () => [ENDED_PURCHASE],
    getProducts: async () => [],
  });

  await expect(billing.getEntitlement(RECENT_PLAN, NOW)).rejects.toMatchObject({
    code: 'storeUnavailable',
  });
});

test('a renewal that arrives while products load replaces a cached expiry', async () => {
  const responses = [[ENDED_PURCHASE], [PURCHASE]];
  const billing = createBilling({ getPurchases: async () => responses.shift() });

  expect(await billing.getEntitlement(RECENT_PLAN, NOW)).toMatchObject({ state: 'active' });
});

test('an expiry ends a stored plan while the store is reachable', async () => {
  const billing = createBilling({ getPurchases: async () => [ENDED_PURCHASE] });

  expect(await billing.getEntitlement(RECENT_PLAN, NOW)).toMatchObject({ state: 'expired' });
});

test.each([
  [{ result: 'success', purchase: PURCHASE }, 'purchased'],
  [{ result: 'pending' }, 'pending'],
  [{ result: 'userCancelled' }, 'cancelled'],
])('purchase result %j gives outcome %s', async (result, outcome) => {
  const billing = createBilling({ purchaseProduct: async () => result });

  expect(await billing.purchase(MONTHLY_ID)).toMatchObject({ outcome });
});

test.each([
  ['networkError', 'storeUnreachable'],
  ['purchaseError', 'storeRefused'],
  ['unverified', 'purchaseUnconfirmed'],
  ['unknown', 'storeUnavailable'],
])('native error %s becomes %s', async (nativeCode, code) => {
  const billing = createBilling({ purchaseProduct: rejectWithCode(nativeCode) });

  await expect(billing.purchase(MONTHLY_ID)).rejects.toMatchObject({ code });
});

test('dismissing the sign-in sheet cancels a restore', async () => {
  const billing = createBilling({ syncPurchases: rejectWithCode('userCancelled') });

  expect(await billing.restore()).toEqual({ outcome: 'cancelled' });
});
