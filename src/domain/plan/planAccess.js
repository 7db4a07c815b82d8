const DAY_MS = 24 * 60 * 60 * 1000;

export const OFFLINE_VALIDITY_DAYS = 7;

// Covers a corrected clock. Beyond it, a clock set backwards would extend the offline period.
const MAX_CLOCK_ROLLBACK_MS = DAY_MS;

const CURRENT_STATES = ['trial', 'active', 'grace'];

export function isCurrentPlan(entitlement) {
  return CURRENT_STATES.includes(entitlement.state);
}

/**
 * Decides what an entitlement allows at the Date `now`: `full`, `locked` (no plan and no records),
 * or the read-only `unsubscribed`, `expired` and `unconfirmed`.
 */
export function getPlanAccess(entitlement, now, { hasRecords = false } = {}) {
  if (entitlement.state === 'expired') {
    return 'expired';
  }
  if (!isCurrentPlan(entitlement)) {
    // Records can be restored on a phone whose store reports no earlier plan, or is unreachable.
    return hasRecords ? 'unsubscribed' : 'locked';
  }
  const elapsedMs = now.getTime() - Date.parse(entitlement.lastCheckedAt);
  const isConfirmed =
    elapsedMs > -MAX_CLOCK_ROLLBACK_MS && elapsedMs < OFFLINE_VALIDITY_DAYS * DAY_MS;
  return isConfirmed ? 'full' : 'unconfirmed';
}
