import { formatDay, toDay } from '../dates.js';
import { OFFLINE_VALIDITY_DAYS } from './planAccess.js';
import { formatCount } from '../text.js';

export const UNCONFIRMED_REASON = `Tallykeep needs to confirm your plan with the store every ${OFFLINE_VALIDITY_DAYS} days.`;

/** Formats a product's `{ count, unit }` trial as "7 days". */
export function formatTrialLength({ count, unit }) {
  return unit === 'week' ? formatCount(7 * count, 'day') : formatCount(count, unit);
}

/** The price, renewal and cancellation terms that both stores require beside the buy button. */
export function describeOffer({ displayPrice, period, trial }, storeName) {
  const price = `${displayPrice} a ${period}`;
  if (!trial) {
    return `${price}. Renews automatically until you cancel. Cancel in your ${storeName} subscriptions at least 24 hours before it renews.`;
  }
  return `Free for ${formatTrialLength(trial)}, then ${price}. Renews automatically until you cancel. To pay nothing, cancel in your ${storeName} subscriptions at least 24 hours before the trial ends.`;
}

// Google Play reports no date, so none is shown for it.
function describeCurrentPlan({ state, expiresAt, willRenew }) {
  const endDay = expiresAt && formatDay(toDay(expiresAt));
  if (state === 'grace') {
    return `The store couldn't take your payment. Update your payment details${endDay ? ` before ${endDay}` : ''} to keep your plan.`;
  }
  if (willRenew === false) {
    return endDay ? `Ends on ${endDay} and won't renew.` : "It won't renew.";
  }
  if (!endDay) {
    return 'Renews automatically until you cancel.';
  }
  return state === 'trial' ? `Free until ${endDay}.` : `Paid until ${endDay}.`;
}

const CURRENT_PLAN_BADGES = {
  trial: { label: 'Free trial', tone: 'success' },
  active: { label: 'Active', tone: 'success' },
  grace: { label: 'Payment due', tone: 'warning' },
};

const STATUSES_BY_ACCESS = {
  locked: {
    label: 'No plan',
    tone: 'neutral',
    detail: 'A plan adds records, letters, the timeline and the dispute pack.',
  },
  unsubscribed: {
    label: 'No plan',
    tone: 'neutral',
    detail: 'You can read and back up everything. Editing and exporting need a plan.',
  },
  expired: {
    label: 'Ended',
    tone: 'warning',
    detail: 'You can read and back up everything. Renew to edit or export.',
  },
  unconfirmed: {
    label: 'To confirm',
    tone: 'warning',
    detail: `${UNCONFIRMED_REASON} Go online to carry on editing.`,
  },
};

/** Returns the `{ label, tone, detail }` that Settings shows. */
export function describePlanStatus(entitlement, access) {
  if (access !== 'full') {
    return STATUSES_BY_ACCESS[access];
  }
  return { ...CURRENT_PLAN_BADGES[entitlement.state], detail: describeCurrentPlan(entitlement) };
}
