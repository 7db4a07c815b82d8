import { AppError } from '../src/domain/errors.js';
import { isCurrentPlan } from '../src/domain/plan/planAccess.js';
import { PRODUCT_IDS } from '../src/domain/plan/planProducts.js';

export const PLAN_STATES = ['none', 'trial', 'active', 'grace', 'expired'];

const DAY_MS = 24 * 60 * 60 * 1000;
const DAYS_UNTIL_EXPIRY = { trial: 7, active: 30, grace: 6, expired: -1 };
const TRIAL = { count: 7, unit: 'day' };
const PRODUCTS = [
  { productId: PRODUCT_IDS.month, period: 'month', displayPrice: '£4.99', priceMicros: 4_990_000 },
  { productId: PRODUCT_IDS.year, period: 'year', displayPrice: '£39.99', priceMicros: 39_990_000 },
];

const WORKING_BEHAVIOR = {
  /** Delays each query. */
  delayMs: 0,
  /** The time that the user spends in the store's sheet. */
  sheetDurationMs: 0,
  /** Fails every call, such as with `storeUnreachable` or `storeUnavailable`. */
  errorCode: null,
  /** How the sheet ends: `accepted`, `cancelled`, `pending` or `refused`. */
  sheetOutcome: 'accepted',
};

async function waitForDuration(durationMs) {
  if (durationMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, durationMs));
  }
}

/** An in-memory store with the interface of src/platform/billing/createStoreBilling.js. */
export function createFakeBilling({ clock }) {
  const listeners = new Set();
  let behavior = WORKING_BEHAVIOR;
  let pendingProductId = null;
  let entitlement;

  function setState(state, productId = PRODUCT_IDS.month) {
    if (state === 'none') {
      entitlement = { state, productId: null, expiresAt: null, willRenew: null };
      return;
    }
    const expiresAt = new Date(clock.now().getTime() + DAYS_UNTIL_EXPIRY[state] * DAY_MS);
    entitlement = {
      state,
      productId,
      expiresAt: expiresAt.toISOString(),
      willRenew: state !== 'expired',
    };
  }

  /** Like a real response, `value` is fixed when the request is made, however late it arrives. */
  async function sendResponse(value, durationMs = behavior.delayMs) {
    const { errorCode } = behavior;
    await waitForDuration(durationMs);
    if (errorCode) {
      throw new AppError(errorCode, `The fake store has errorCode ${errorCode}`);
    }
    return value;
  }

  async function showSheet() {
    const sheetOutcome = await sendResponse(behavior.sheetOutcome, behavior.sheetDurationMs);
    if (sheetOutcome === 'refused') {
      throw new AppError('storeRefused', 'The fake store has sheetOutcome refused');
    }
    return sheetOutcome;
  }

  function startPlan(productId) {
    if (!isCurrentPlan(entitlement)) {
      setState(entitlement.state === 'none' ? 'trial' : 'active', productId);
    }
  }

  setState('none');

  return {
    storeName: 'App Store',
    managementUrl: 'https://apps.apple.com/account/subscriptions',

    getProducts() {
      const trial = entitlement.state === 'none' ? TRIAL : null;
      return sendResponse(PRODUCTS.map((product) => ({ ...product, trial })));
    },

    getEntitlement: () => sendResponse(entitlement),

    async purchase(productId) {
      if (!PRODUCTS.some((product) => product.productId === productId)) {
        throw new AppError('storeUnavailable', `The fake store has no productId ${productId}`);
      }
      const sheetOutcome = await showSheet();
      pendingProductId = sheetOutcome === 'pending' ? productId : null;
      if (sheetOutcome !== 'accepted') {
        return { outcome: sheetOutcome };
      }
      startPlan(productId);
      return { outcome: 'purchased', entitlement };
    },

    async restore() {
      return { outcome: (await showSheet()) === 'cancelled' ? 'cancelled' : 'synced' };
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setState,

    /** Overrides keys of WORKING_BEHAVIOR, and resets the others. */
    setBehavior(overrides) {
      behavior = { ...WORKING_BEHAVIOR, ...overrides };
    },

    /** Changes the state as a renewal or a refund does, while the app is open. */
    emitStateChange(state) {
      setState(state);
      listeners.forEach((listener) => listener());
    },

    approvePendingPurchase() {
      if (pendingProductId) {
        startPlan(pendingProductId);
        pendingProductId = null;
        listeners.forEach((listener) => listener());
      }
    },
  };
}
