import { AppError } from '../../domain/errors.js';
import { getPlanAccess, isCurrentPlan } from '../../domain/plan/planAccess.js';

/**
 * Implements `Billing` on an App Store or Google Play `client`. `nativeModule` is null in a build
 * without modules/store-billing, and every call then fails with `storeUnavailable`.
 */
export function createStoreBilling(nativeModule, client) {
  function convertError(error) {
    if (error instanceof AppError) {
      return error;
    }
    const code = client.errorCodes[error.code] ?? 'storeUnavailable';
    return new AppError(code, `The store call failed with code ${error.code}`, { cause: error });
  }

  async function callStore(operation) {
    if (!nativeModule) {
      throw new AppError('storeUnavailable', 'The StoreBilling native module is not in this build');
    }
    try {
      return await operation();
    } catch (error) {
      throw convertError(error);
    }
  }

  async function callStoreSheet(operation) {
    try {
      return await callStore(operation);
    } catch (error) {
      if (error.cause?.code === client.cancellationCode) {
        return { outcome: 'cancelled' };
      }
      throw error;
    }
  }

  async function loadProducts() {
    const products = await client.getProducts();
    if (products.length === 0) {
      throw new AppError('storeUnavailable', 'client.getProducts returned no products');
    }
    return products;
  }

  // Loading products needs the network, so this throws before an offline plan is called expired.
  async function confirmExpiry(storedEntitlement) {
    await loadProducts();
    const entitlement = await client.findEntitlement();
    return entitlement ?? { ...storedEntitlement, state: 'expired', willRenew: false };
  }

  // Offline, both stores answer from a cache that can be empty or out of date, with no error.
  async function resolveEntitlement(storedEntitlement, now) {
    const entitlement = await client.findEntitlement();
    if (!isCurrentPlan(storedEntitlement) || (entitlement && isCurrentPlan(entitlement))) {
      return entitlement;
    }
    // A cancelled plan is expected to disappear. One that was due to renew keeps its offline period.
    const isInconclusive =
      !entitlement &&
      storedEntitlement.willRenew !== false &&
      getPlanAccess(storedEntitlement, now) === 'full';
    return isInconclusive ? null : confirmExpiry(storedEntitlement);
  }

  return {
    storeName: client.storeName,
    managementUrl: client.managementUrl,

    /** Resolves to `[{ productId, period, displayPrice, priceMicros, trial }]`, monthly first. */
    getProducts: () => callStore(loadProducts),

    /** Resolves to `{ state, productId, expiresAt, willRenew }`, or null to keep the stored one. */
    getEntitlement: (storedEntitlement, now) =>
      callStore(() => resolveEntitlement(storedEntitlement, now)),

    /** Follows `getProducts`. Resolves to `{ outcome }`, with the `entitlement` when purchased. */
    purchase: (productId) => callStoreSheet(() => client.purchase(productId)),

    restore: () =>
      callStoreSheet(async () => {
        await client.syncPurchases();
        return { outcome: 'synced' };
      }),

    /** Calls `listener` when purchases change outside `purchase`. Returns an unsubscribe function. */
    subscribe(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChanged', () => listener());
      return () => subscription?.remove();
    },
  };
}
