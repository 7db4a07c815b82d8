import { createAppStoreClient } from '../../src/platform/billing/appStore.js';
import { createBillingAdapters } from '../../src/platform/billing/createBillingAdapters.js';
import { createStoreBilling } from '../../src/platform/billing/createStoreBilling.js';
import { createGooglePlayClient } from '../../src/platform/billing/googlePlay.js';

const NOW = new Date('2027-01-11T10:00:00Z');
const NO_PLAN = { state: 'none', productId: null, expiresAt: null, lastCheckedAt: null };
const RECENT_PLAN = { ...NO_PLAN, state: 'active', lastCheckedAt: '2027-01-10T10:00:00Z' };
const UNCONFIRMED_PLAN = { ...RECENT_PLAN, lastCheckedAt: '2027-01-01T10:00:00Z' };
const MONTHLY_ID = 'tallykeep.monthly';

function rejectWithCode(code) {
  return () => Promise.reject(Object.assign(new Error('Native call failed'), { code }));
}

describe('App Store', () => {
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
    ['none', []],
    ['trial', [{ ...PURCHASE, isFreeTrial: true }]],
    ['active', [PURCHASE]],
    ['grace', [{ ...PURCHASE, isInGracePeriod: true }]],
    ['expired', [ENDED_PURCHASE]],
  ])('derives the state %s', async (state, purchases) => {
    const billing = createBilling({ getPurchases: async () => purchases });

    expect(await billing.getEntitlement(NO_PLAN, NOW)).toMatchObject({ state });
  });

  test('a grace period expires on its own date', async () => {
    const gracePeriodExpirationTimeMs = Date.parse('2027-01-25T10:00:00Z');
    const purchase = { ...PURCHASE, isInGracePeriod: true, gracePeriodExpirationTimeMs };
    const billing = createBilling({ getPurchases: async () => [purchase] });

    expect((await billing.getEntitlement(NO_PLAN, NOW)).expiresAt).toBe('2027-01-25T10:00:00.000Z');
  });

  test('a cached expiry is not believed while the store is unreachable', async () => {
    const billing = createBilling({
      getPurchases: async () => [ENDED_PURCHASE],
      getProducts: rejectWithCode('networkError'),
    });

    await expect(billing.getEntitlement(RECENT_PLAN, NOW)).rejects.toMatchObject({
      code: 'storeUnreachable',
    });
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
});

describe('Google Play', () => {
  const PAID_PHASE = {
    formattedPrice: '£4.99',
    priceAmountMicros: 4_990_000,
    billingPeriod: 'P1M',
  };
  const FREE_PHASE = { formattedPrice: 'Free', priceAmountMicros: 0, billingPeriod: 'P7D' };
  const BASE_OFFER = {
    basePlanId: 'monthly',
    offerId: null,
    offerToken: 'base-token',
    pricingPhases: [PAID_PHASE],
  };
  const TRIAL_OFFER = {
    ...BASE_OFFER,
    offerId: 'trial',
    offerToken: 'trial-token',
    pricingPhases: [FREE_PHASE, PAID_PHASE],
  };
  const PURCHASE = {
    products: ['tallykeep.plan'],
    purchaseState: 1,
    purchaseToken: 'purchase-token',
    isAcknowledged: false,
    isAutoRenewing: true,
  };

  async function createFixture(functions) {
    const nativeModule = {
      getOffers: async () => [BASE_OFFER, TRIAL_OFFER],
      getPurchases: async () => [],
      purchaseOffer: jest.fn(async () => [PURCHASE]),
      acknowledgePurchase: jest.fn(async () => {}),
      ...functions,
    };
    const billing = createStoreBilling(nativeModule, createGooglePlayClient(nativeModule, 'app'));
    return { billing, nativeModule, products: await billing.getProducts() };
  }

  test('a trial offer shows the recurring price', async () => {
    const { products } = await createFixture();

    expect(products).toMatchObject([{ displayPrice: '£4.99', trial: { count: 7, unit: 'day' } }]);
  });

  test('a user who is offered only the base plan has no trial', async () => {
    const { products } = await createFixture({ getOffers: async () => [BASE_OFFER] });

    expect(products).toMatchObject([{ trial: null }]);
  });

  test('a purchase uses the token of the offer that was shown', async () => {
    const { billing, nativeModule } = await createFixture();

    await billing.purchase(MONTHLY_ID);

    expect(nativeModule.purchaseOffer).toHaveBeenCalledWith('trial-token');
  });

  test('a purchase is acknowledged', async () => {
    const { billing, nativeModule } = await createFixture();

    await billing.purchase(MONTHLY_ID);

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });

  test('a failed acknowledgement grants the plan and is retried by the next query', async () => {
    const { billing, nativeModule } = await createFixture({
      getPurchases: async () => [PURCHASE],
      acknowledgePurchase: jest.fn(rejectWithCode('12')),
    });

    expect(await billing.purchase(MONTHLY_ID)).toMatchObject({ outcome: 'purchased' });
    await billing.getEntitlement(RECENT_PLAN, NOW);

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  test('a pending purchase is neither granted nor acknowledged', async () => {
    const { billing, nativeModule } = await createFixture({
      purchaseOffer: async () => [{ ...PURCHASE, purchaseState: 2 }],
    });

    expect(await billing.purchase(MONTHLY_ID)).toEqual({ outcome: 'pending' });
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('USER_CANCELED is a cancellation', async () => {
    const { billing } = await createFixture({ purchaseOffer: rejectWithCode('1') });

    expect(await billing.purchase(MONTHLY_ID)).toEqual({ outcome: 'cancelled' });
  });

  test('ITEM_ALREADY_OWNED grants the plan that is owned', async () => {
    const { billing } = await createFixture({
      purchaseOffer: rejectWithCode('7'),
      getPurchases: async () => [PURCHASE],
    });

    expect(await billing.purchase(MONTHLY_ID)).toMatchObject({ outcome: 'purchased' });
  });

  test('an active plan has no invented product or date', async () => {
    const { billing } = await createFixture({ getPurchases: async () => [PURCHASE] });

    expect(await billing.getEntitlement(NO_PLAN, NOW)).toEqual({
      state: 'active',
      productId: null,
      expiresAt: null,
      willRenew: true,
    });
  });

  test('an empty list is inconclusive within 7 days of a confirmation', async () => {
    const { billing } = await createFixture();

    expect(await billing.getEntitlement(RECENT_PLAN, NOW)).toBeNull();
  });

  test.each([
    ['an unconfirmed plan', UNCONFIRMED_PLAN],
    ['an expired plan', { ...RECENT_PLAN, state: 'expired' }],
  ])('an empty list after %s is expired, so records stay viewable', async (name, storedPlan) => {
    const { billing } = await createFixture();

    expect(await billing.getEntitlement(storedPlan, NOW)).toMatchObject({ state: 'expired' });
  });
});

describe('a build without the native module', () => {
  test.each(['getProducts', 'getEntitlement', 'purchase', 'restore'])(
    '%s reports that the store is unavailable',
    async (functionName) => {
      const { billing } = createBillingAdapters();

      await expect(billing[functionName]()).rejects.toMatchObject({ code: 'storeUnavailable' });
    },
  );

  test('subscribing and unsubscribing do nothing', () => {
    const { billing } = createBillingAdapters();

    expect(billing.subscribe(() => {})).not.toThrow();
  });
});
