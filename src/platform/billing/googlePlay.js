import { AppError } from '../../domain/errors.js';
import { findProductPeriod, PRODUCT_IDS } from '../../domain/plan/planProducts.js';

// One subscription with two base plans, so that nobody can hold both.
const SUBSCRIPTION_ID = 'tallykeep.plan';
const BASE_PLAN_IDS = { month: 'monthly', year: 'yearly' };

// Purchase.PurchaseState and BillingClient.BillingResponseCode.
const PURCHASE_STATES = { purchased: 1, pending: 2 };
const RESPONSE_CODES = {
  serviceDisconnected: '-1',
  userCanceled: '1',
  serviceUnavailable: '2',
  billingUnavailable: '3',
  itemAlreadyOwned: '7',
  networkError: '12',
};

const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** Parses an offer that is one free phase, such as `P1W`, followed by the recurring price. */
function parseTrial({ pricingPhases }) {
  const [firstPhase] = pricingPhases;
  const match = /^P(\d+)([DWMY])$/.exec(firstPhase.billingPeriod);
  const isTrial = match && pricingPhases.length === 2 && firstPhase.priceAmountMicros === 0;
  return isTrial ? { count: Number(match[1]), unit: PERIOD_UNITS[match[2]] } : null;
}

// Play lists the base plan beside the offers that the user is eligible for.
function selectOffer(offers, period) {
  const planOffers = offers.filter(({ basePlanId }) => basePlanId === BASE_PLAN_IDS[period]);
  return planOffers.find(parseTrial) ?? planOffers.find(({ offerId }) => !offerId);
}

function deriveProduct(offer, period) {
  const recurringPhase = offer.pricingPhases.at(-1);
  return {
    productId: PRODUCT_IDS[period],
    period,
    displayPrice: recurringPhase.formattedPrice,
    priceMicros: recurringPhase.priceAmountMicros,
    trial: parseTrial(offer),
  };
}

function findPurchase(purchases, state) {
  return purchases.find(
    ({ products, purchaseState }) => products.includes(SUBSCRIPTION_ID) && purchaseState === state,
  );
}

/** Interprets the Play Billing fields from modules/store-billing/android. */
export function createGooglePlayClient(nativeModule, packageName) {
  let loadedOffers = [];

  // The client library reports neither the base plan, the trial, the grace period nor any date.
  function acceptPurchases(purchases) {
    const purchase = findPurchase(purchases, PURCHASE_STATES.purchased);
    if (!purchase) {
      return null;
    }
    if (!purchase.isAcknowledged) {
      // Play refunds after three days without this. Every query retries it, and none waits for it.
      Promise.allSettled([nativeModule.acknowledgePurchase(purchase.purchaseToken)]);
    }
    return {
      state: 'active',
      productId: null,
      expiresAt: null,
      willRenew: purchase.isAutoRenewing,
    };
  }

  async function launchPurchaseFlow(offerToken) {
    try {
      return await nativeModule.purchaseOffer(offerToken);
    } catch (error) {
      if (error.code === RESPONSE_CODES.itemAlreadyOwned) {
        return nativeModule.getPurchases();
      }
      throw error;
    }
  }

  return {
    storeName: 'Google Play',
    managementUrl: `https://play.google.com/store/account/subscriptions?sku=${SUBSCRIPTION_ID}&package=${packageName}`,
    cancellationCode: RESPONSE_CODES.userCanceled,
    errorCodes: {
      [RESPONSE_CODES.serviceDisconnected]: 'storeUnreachable',
      [RESPONSE_CODES.serviceUnavailable]: 'storeUnreachable',
      [RESPONSE_CODES.networkError]: 'storeUnreachable',
      [RESPONSE_CODES.billingUnavailable]: 'storeRefused',
    },

    async getProducts() {
      loadedOffers = await nativeModule.getOffers(SUBSCRIPTION_ID);
      return Object.keys(BASE_PLAN_IDS).flatMap((period) => {
        const offer = selectOffer(loadedOffers, period);
        return offer ? [deriveProduct(offer, period)] : [];
      });
    },

    findEntitlement: async () => acceptPurchases(await nativeModule.getPurchases()),

    async purchase(productId) {
      const offer = selectOffer(loadedOffers, findProductPeriod(productId));
      if (!offer) {
        throw new AppError('storeUnavailable', `getProducts found no offer for ${productId}`);
      }
      const purchases = await launchPurchaseFlow(offer.offerToken);
      const entitlement = acceptPurchases(purchases);
      if (entitlement) {
        return { outcome: 'purchased', entitlement };
      }
      if (findPurchase(purchases, PURCHASE_STATES.pending)) {
        return { outcome: 'pending' };
      }
      throw new AppError('purchaseUnconfirmed', `Play returned no purchase for ${productId}`);
    },

    // Play has no restore call: the query that follows a restore is all that it needs.
    syncPurchases: async () => {},
  };
}
