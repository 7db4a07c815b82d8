const OFFLINE_VALIDITY_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Decides what an entitlement allows at the Date `now`:
 * `full`, `locked` (no plan), `expired` or `unconfirmed` (both read-only).
 */
export function getPlanAccess(entitlement, now) {
  if (entitlement.state === 'none') {
    return 'locked';
  }
  if (entitlement.state === 'expired') {
    return 'expired';
  }
  const elapsedMs = now.getTime() - Date.parse(entitlement.lastCheckedAt);
  return elapsedMs < OFFLINE_VALIDITY_MS ? 'full' : 'unconfirmed';
}
