import { useNavigation } from '@react-navigation/native';
import { useAppStore, useServiceContext } from '../context/ServiceContext.js';
import { getCurrentAccess } from '../services/planService.js';

// Route params must be serializable, so the action that led to the paywall waits here.
const deferredActions = new WeakMap();

/** Returns the action that `requireEditAccess` deferred, if any, and forgets it. */
export function takeDeferredAction(context) {
  const action = deferredActions.get(context);
  deferredActions.delete(context);
  return action;
}

/**
 * `requireEditAccess(planFeature, action)` returns a press handler that runs `action` with a
 * current plan. Otherwise it opens the Paywall route, which runs `action` once the plan is bought,
 * restored or confirmed.
 */
export function usePlanAccess() {
  const context = useServiceContext();
  const navigation = useNavigation();
  // useDayRollover updates the store on a timer, so this also follows the clock.
  const access = useAppStore(() => getCurrentAccess(context));

  function requireEditAccess(planFeature, action) {
    return (...parameters) => {
      if (getCurrentAccess(context) === 'full') {
        return action(...parameters);
      }
      deferredActions.set(context, () => action(...parameters));
      return navigation.navigate('Paywall', { planFeature });
    };
  }

  return { access, canEdit: access === 'full', requireEditAccess };
}
