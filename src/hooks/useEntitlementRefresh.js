import { useEffect } from 'react';
import { useServiceContext } from '../context/ServiceContext.js';
import { getCurrentAccess, refreshEntitlement } from '../services/planService.js';

const RETRY_INTERVAL_MS = 60_000;

/**
 * Refreshes the plan at launch, on each return to the foreground, when the store reports a change,
 * and every minute while the plan is unconfirmed.
 */
export function useEntitlementRefresh() {
  const context = useServiceContext();
  useEffect(() => {
    // A failed refresh keeps the stored entitlement, which stays valid for seven days.
    const refresh = () => Promise.allSettled([refreshEntitlement(context)]);
    refresh();
    const timer = setInterval(
      () => getCurrentAccess(context) === 'unconfirmed' && refresh(),
      RETRY_INTERVAL_MS,
    );
    const unsubscribeFromStore = context.billing.subscribe(refresh);
    const unsubscribeFromAppState = context.appState.subscribe(
      (state) => state === 'active' && refresh(),
    );
    return () => {
      clearInterval(timer);
      unsubscribeFromStore();
      unsubscribeFromAppState();
    };
  }, [context]);
}
