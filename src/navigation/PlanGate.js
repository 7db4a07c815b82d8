import { useState } from 'react';
import { Screen } from '../components/layout/Screen.js';
import { Paywall } from '../components/plan/Paywall.js';
import { PlanFeatureContext } from '../context/PlanGateContext.js';
import { usePlanAccess } from '../hooks/usePlanAccess.js';

/**
 * Shows the paywall instead of `children` while access is `locked`. `isScreen` adds a title and a
 * back button. Once shown, `children` stay mounted, so a plan that lapses cannot discard typed text.
 */
export function PlanGate({ planFeature, isScreen = false, children }) {
  const { access } = usePlanAccess();
  const isAllowed = !planFeature || access !== 'locked';
  const [wasAllowed, setWasAllowed] = useState(isAllowed);
  if (isAllowed && !wasAllowed) {
    setWasAllowed(true);
  }

  if (isAllowed || wasAllowed) {
    return <PlanFeatureContext value={planFeature}>{children}</PlanFeatureContext>;
  }
  const paywall = <Paywall planFeature={planFeature} />;
  return isScreen ? (
    <Screen title="Choose a plan" isScrollable={false}>
      {paywall}
    </Screen>
  ) : (
    paywall
  );
}
