import { createStoreBilling } from '../../src/platform/billing/createStoreBilling.js';
import { createGooglePlayClient } from '../../src/platform/billing/googlePlay.js';
import {
  CANCELLED_PLAN,
  MONTHLY_ID,
  NO_PLAN,
  NOW,
  RECENT_PLAN,
  rejectWithCode,
  UNCONFIRMED_PLAN,
} from '../support/billingFixtures.js';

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

test.each([
  ['no plan', NO_PLAN],
  ['an expired plan', { ...RECENT_PLAN, state: 'expired' }],
  ['a renewing plan confirmed within 7 days', RECENT_PLAN],
])('an empty list leaves %s unchanged', async (name, storedPlan) => {
  const { billing } = await createFixture();

  expect(await billing.getEntitlement(storedPlan, NOW)).toBeNull();
});

test.each([
  ['an unconfirmed plan', UNCONFIRMED_PLAN],
  ['a cancelled plan', CANCELLED_PLAN],
])('an empty list expires %s', async (name, storedPlan) => {
  const { billing } = await createFixture();

  expect(await billing.getEntitlement(storedPlan, NOW)).toMatchObject({ state: 'expired' });
});

test('an empty list does not expire a cancelled plan while offline', async () => {
  const { billing, nativeModule } = await createFixture();
  nativeModule.getOffers = rejectWithCode('12');

  await expect(billing.getEntitlement(CANCELLED_PLAN, NOW)).rejects.toMatchObject({
    code: 'storeUnreachable',
  });
});
