import { Screen } from '../components/layout/Screen.js';
import { Paywall } from '../components/plan/Paywall.js';
import { usePlanAccess } from '../hooks/usePlanAccess.js';

/** Shows the paywall instead of `children` without a plan. `isScreen` adds a back button. */
export function PlanGate({ planFeature, isScreen = false, children }) {
  const { access } = usePlanAccess();
  if (!planFeature || access !== 'locked') {
    return children;
  }
  const paywall = <Paywall planFeature={planFeature} />;
  return isScreen ? <Screen isScrollable={false}>{paywall}</Screen> : paywall;
}
