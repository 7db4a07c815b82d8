import { useEffect, useReducer } from 'react';
import { Button } from '../../../components/common/Button.js';
import { EmptyPage } from '../../../components/common/EmptyState.js';
import { LoadingState } from '../../../components/common/QueryBoundary.js';
import { Screen } from '../../../components/layout/Screen.js';
import { Paywall } from '../../../components/plan/Paywall.js';
import { getErrorMessage } from '../../../content/errorMessages/index.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { UNCONFIRMED_REASON } from '../../../domain/plan/planLabels.js';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused.js';
import { takeDeferredAction, usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { refreshEntitlement } from '../../../services/planService.js';

const TITLES = { expired: 'Renew your plan', unconfirmed: 'Confirm your plan' };

/** An unconfirmed plan is probably still paid for, so this asks the store and sells nothing. */
function PlanConfirmation({ onRetry }) {
  const { error } = useServiceQuery(refreshEntitlement, [], { reloadOnChange: false });
  if (!error) {
    return <LoadingState label="Confirming your plan" />;
  }
  return (
    <EmptyPage
      icon="cloud-offline"
      tone="warning"
      title="Go online to carry on"
      message={`${UNCONFIRMED_REASON} Your records are safe, and you can still read them. ${getErrorMessage(error)}`}
    >
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyPage>
  );
}

/** Closes as soon as the plan allows editing, and resumes the action that opened it. */
export function PaywallScreen({ navigation, route }) {
  const context = useServiceContext();
  const { access, canEdit } = usePlanAccess();
  const isFocused = useIsScreenFocused();
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    if (canEdit && isFocused) {
      const deferredAction = takeDeferredAction(context);
      navigation.goBack();
      deferredAction?.();
    }
  }, [canEdit, context, isFocused, navigation]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => takeDeferredAction(context)),
    [context, navigation],
  );

  if (canEdit) {
    return <Screen />;
  }
  return (
    <Screen title={TITLES[access] ?? 'Choose a plan'} isScrollable={false}>
      {access === 'unconfirmed' ? (
        <PlanConfirmation key={attemptCount} onRetry={retry} />
      ) : (
        <Paywall planFeature={route.params?.planFeature} />
      )}
    </Screen>
  );
}
