import { AppError } from '../../domain/errors.js';
import { getPlanAccess, isCurrentPlan } from '../../domain/planAccess.js';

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

  // Offline, both stores answer from a cache that can be empty or out of date, with no error.
  async function resolveEntitlement(storedEntitlement, now) {
    const entitlement = await client.findEntitlement();
    if (entitlement && isCurrentPlan(entitlement)) {
      return entitlement;
    }
    if (!isCurrentPlan(storedEntitlement)) {
      return entitlement ?? storedEntitlement;
    }
    if (!entitlement && getPlanAccess(storedEntitlement, now) === 'full') {
      return null;
    }
    // Loading products needs the network, so this throws before an offline plan is called expired.
    await client.getProducts();
    return entitlement ?? { ...storedEntitlement, state: 'expired', willRenew: false };
  }

  return {
    storeName: client.storeName,
    managementUrl: client.managementUrl,

    /** Resolves to `[{ productId, period, displayPrice, priceMicros, trial }]`, monthly first. */
    getProducts: () => callStore(client.getProducts),

    /** Resolves to `{ state, productId, expiresAt, willRenew }`, or null when inconclusive. */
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
