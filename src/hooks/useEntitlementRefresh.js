import { useEffect } from 'react';
import { useServiceContext } from '../context/ServiceContext.js';
import { refreshEntitlement } from '../services/planService.js';

/** Refreshes the plan at launch and on each return to the foreground. */
export function useEntitlementRefresh() {
  const context = useServiceContext();
  useEffect(() => {
    // A failed refresh keeps the stored entitlement, which expires by itself after seven days.
    const refresh = () => Promise.allSettled([refreshEntitlement(context)]);
    refresh();
    return context.appState.subscribe((state) => state === 'active' && refresh());
  }, [context]);
}
