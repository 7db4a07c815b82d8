import { findProductPeriod, PRODUCT_IDS } from '../../domain/plan/planProducts.js';

const APP_STORE_PRODUCT_IDS = Object.values(PRODUCT_IDS);
const MICROS_PER_UNIT = 1_000_000;

// isEligibleForIntroOffer can be true when no offer exists, so both are required.
function deriveProduct({ id, displayPrice, price, introductoryOffer, isEligibleForIntroOffer }) {
  const hasTrial = isEligibleForIntroOffer && introductoryOffer?.isFreeTrial;
  return {
    productId: id,
    period: findProductPeriod(id),
    displayPrice,
    priceMicros: Math.round(price * MICROS_PER_UNIT),
    trial: hasTrial
      ? { count: introductoryOffer.periodValue, unit: introductoryOffer.periodUnit }
      : null,
  };
}

// The expiration date is not compared with the clock: in a grace period it is already past.
function deriveState({ isCurrentEntitlement, isInGracePeriod, isFreeTrial }) {
  if (!isCurrentEntitlement) {
    return 'expired';
  }
  if (isInGracePeriod) {
    return 'grace';
  }
  return isFreeTrial ? 'trial' : 'active';
}

function deriveEntitlement(purchase) {
  const state = deriveState(purchase);
  const expiryMs =
    state === 'grace' ? purchase.gracePeriodExpirationTimeMs : purchase.expirationTimeMs;
  return {
    state,
    productId: purchase.productId,
    expiresAt: expiryMs ? new Date(expiryMs).toISOString() : null,
    willRenew: purchase.willAutoRenew ?? null,
  };
}

/** Interprets the StoreKit fields from modules/store-billing/ios. */
export function createAppStoreClient(nativeModule) {
  return {
    storeName: 'App Store',
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    cancellationCode: 'userCancelled',
    errorCodes: {
      networkError: 'storeUnreachable',
      purchaseError: 'storeRefused',
      unverified: 'purchaseUnconfirmed',
    },

    async getProducts() {
      const products = await nativeModule.getProducts(APP_STORE_PRODUCT_IDS);
      return APP_STORE_PRODUCT_IDS.flatMap((productId) =>
        products.filter(({ id }) => id === productId).map(deriveProduct),
      );
    },

    async findEntitlement() {
      const purchases = await nativeModule.getPurchases(APP_STORE_PRODUCT_IDS);
      const [latestPurchase] = [...purchases].sort(
        (first, second) => second.expirationTimeMs - first.expirationTimeMs,
      );
      return latestPurchase ? deriveEntitlement(latestPurchase) : null;
    },

    async purchase(productId) {
      const { result, purchase } = await nativeModule.purchaseProduct(productId);
      if (result === 'success') {
        return { outcome: 'purchased', entitlement: deriveEntitlement(purchase) };
      }
      return { outcome: result === 'pending' ? 'pending' : 'cancelled' };
    },

    syncPurchases: () => nativeModule.syncPurchases(),
  };
}
