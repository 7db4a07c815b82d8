import { AppError } from '../domain/errors.js';
import { getPlanAccess, isCurrentPlan } from '../domain/plan/planAccess.js';
import { withTimeout } from '../domain/withTimeout.js';
import { getTimestamp } from './recordStamps.js';
import { updateSettings } from './settingsService.js';

const STORE_TIMEOUT_MS = 15_000;

const ERROR_CODES = {
  locked: 'planRequired',
  unsubscribed: 'planRequired',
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
  // Without a plan, records change only by a restore or a case change, and both reload the cases.
  const hasRecords = context.store.getState().cases.some((item) => item.hadRecordsAtLoad);
  return getPlanAccess(getStoredEntitlement(context), context.clock.now(), { hasRecords });
}

/** Every paid write and export calls this first. */
export function assertCanEdit(context) {
  const access = getCurrentAccess(context);
  if (access !== 'full') {
    throw new AppError(ERROR_CODES[access], `Plan access must be full, received ${access}`);
  }
}

export function listProducts(context) {
  return withStoreTimeout(context.billing.getProducts());
}

/** Resolves to the store's response. An error or a null response changes nothing. */
export async function refreshEntitlement(context) {
  const requestNumber = createRequestNumber();
  const entitlement = await withStoreTimeout(
    context.billing.getEntitlement(getStoredEntitlement(context), context.clock.now()),
  );
  if (entitlement) {
    await saveEntitlement(context, entitlement, requestNumber);
  }
  return entitlement;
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
  const entitlement = await refreshEntitlement(context);
  return entitlement && isCurrentPlan(entitlement) ? 'restored' : 'nothingToRestore';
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
