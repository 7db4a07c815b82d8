import { useNavigation } from '@react-navigation/native';
import { useAppStore, useServiceContext } from '../context/ServiceContext.js';
import { getPlanAccess } from '../domain/planAccess.js';

/**
 * `requireEditAccess(planFeature, action)` returns a press handler that runs `action` with a
 * current plan, and opens the paywall without one.
 */
export function usePlanAccess() {
  const { clock } = useServiceContext();
  const navigation = useNavigation();
  const access = useAppStore(({ settings }) => getPlanAccess(settings.entitlement, clock.now()));
  const canEdit = access === 'full';

  function requireEditAccess(planFeature, action) {
    return canEdit ? action : () => navigation.navigate('Paywall', { planFeature });
  }

  return { access, canEdit, requireEditAccess };
}
