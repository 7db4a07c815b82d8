import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { PlanFeatureContext } from '../../context/PlanGateContext.js';
import { usePlanAccess } from '../../hooks/usePlanAccess.js';
import { MessageBox } from '../common/MessageBox.js';

const BANNERS = {
  expired: {
    message: 'Your plan has ended. You can read everything, but not edit or export.',
    actionLabel: 'Renew',
  },
  unconfirmed: {
    icon: 'cloud-offline',
    message: 'Go online so your plan can be confirmed. Editing is paused until then.',
    actionLabel: 'Check now',
  },
  locked: {
    message: "You need a plan to save changes. What you've typed stays here meanwhile.",
    actionLabel: 'See plans',
  },
};

/** Says why editing is locked. Renders nothing with full access, or on a free screen with no plan. */
export function ReadOnlyBanner() {
  const navigation = useNavigation();
  const planFeature = useContext(PlanFeatureContext);
  const { access } = usePlanAccess();
  if (access === 'full' || (access === 'locked' && !planFeature)) {
    return null;
  }
  const { icon = 'lock-closed', message, actionLabel } = BANNERS[access];
  const openPaywall = () => navigation.navigate('Paywall', { planFeature });
  return (
    <MessageBox
      tone="warning"
      icon={icon}
      message={message}
      actions={[{ label: actionLabel, onPress: openPaywall }]}
    />
  );
}
