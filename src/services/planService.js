import { AppError } from '../domain/errors.js';
import { getPlanAccess } from '../domain/planAccess.js';
import { withTimeout } from '../domain/withTimeout.js';
import { getTimestamp } from './recordStamps.js';
import { updateSettings } from './settingsService.js';

export const STORE_TIMEOUT_MS = 15_000;

const ERROR_CODES = {
  locked: 'planRequired',
  expired: 'planExpired',
  unconfirmed: 'planUnconfirmed',
};

// Responses can arrive out of order. Numbering the requests keeps a slow refresh from overwriting
// a later purchase.
let latestRequestNumber = 0;
const savedRequestNumbers = new WeakMap();

function createRequestNumber() {
  latestRequestNumber += 1;
  return latestRequestNumber;
}

async function saveEntitlement(context, entitlement, requestNumber) {
  if (requestNumber < (savedRequestNumbers.get(context.store) ?? 0)) {
    return;
  }
  savedRequestNumbers.set(context.store, requestNumber);
  await updateSettings(context, {
    entitlement: { ...entitlement, lastCheckedAt: getTimestamp(context) },
  });
}

function getStoredEntitlement(context) {
  return context.store.getState().settings.entitlement;
}

function withStoreTimeout(promise) {
  return withTimeout(promise, STORE_TIMEOUT_MS, 'storeTimeout');
}

export function getCurrentAccess(context) {
  return getPlanAccess(getStoredEntitlement(context), context.clock.now());
}

/** Every paid write and export calls this first. */
export function assertCanEdit(context) {
  const access = getCurrentAccess(context);
  if (access !== 'full') {
    throw new AppError(ERROR_CODES[access], `Plan access must be full, received ${access}`);
  }
}

export async function listProducts(context) {
  const products = await withStoreTimeout(context.billing.getProducts());
  if (products.length === 0) {
    throw new AppError('storeUnavailable', 'billing.getProducts returned no products');
  }
  return products;
}

/** An error or an inconclusive (null) response leaves the stored entitlement as it is. */
export async function refreshEntitlement(context) {
  const requestNumber = createRequestNumber();
  const entitlement = await withStoreTimeout(
    context.billing.getEntitlement(getStoredEntitlement(context), context.clock.now()),
  );
  if (entitlement) {
    await saveEntitlement(context, entitlement, requestNumber);
  }
}

/** Resolves to `trialStarted`, `purchased`, `pending` or `cancelled`. */
export async function purchasePlan(context, productId) {
  // The network request comes first, under the timeout. The store's own sheet has no time limit.
  await listProducts(context);
  const { outcome, entitlement } = await context.billing.purchase(productId);
  if (outcome !== 'purchased') {
    return outcome;
  }
  await saveEntitlement(context, entitlement, createRequestNumber());
  return entitlement.state === 'trial' ? 'trialStarted' : 'purchased';
}

/** Resolves to `restored`, `nothingToRestore` or `cancelled`. */
export async function restorePlan(context) {
  // As for a purchase: restoring can open the store's sign-in sheet.
  await listProducts(context);
  const { outcome } = await context.billing.restore();
  if (outcome === 'cancelled') {
    return outcome;
  }
  await refreshEntitlement(context);
  return getCurrentAccess(context) === 'full' ? 'restored' : 'nothingToRestore';
}

export async function openSubscriptionManagement({ billing, linking }) {
  try {
    await linking.openUrl(billing.managementUrl);
  } catch (error) {
    throw new AppError('storeLinkFailed', `No app opened url ${billing.managementUrl}`, {
      details: { storeName: billing.storeName },
      cause: error,
    });
  }
}
