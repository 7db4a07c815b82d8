import { AppError } from '../domain/errors.js';
import { getPlanAccess } from '../domain/planAccess.js';
import { getTimestamp } from './recordStamps.js';
import { updateSettings } from './settingsService.js';

const ERROR_CODES = {
  locked: 'planRequired',
  expired: 'planExpired',
  unconfirmed: 'planUnconfirmed',
};

/** Every paid write and export calls this first. */
export function assertCanEdit(context) {
  const access = getPlanAccess(context.store.getState().settings.entitlement, context.clock.now());
  if (access !== 'full') {
    throw new AppError(ERROR_CODES[access], `Plan access must be full, received ${access}`);
  }
}

export async function refreshEntitlement(context) {
  const entitlement = await context.billing.getEntitlement();
  await updateSettings(context, {
    entitlement: { ...entitlement, lastCheckedAt: getTimestamp(context) },
  });
}

export async function purchasePlan(context, productId) {
  await context.billing.purchase(productId);
  await refreshEntitlement(context);
}
