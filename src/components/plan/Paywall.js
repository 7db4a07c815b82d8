import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { purchasePlan } from '../../services/planService.js';
import { Button } from '../common/Button.js';
import { EmptyPage } from '../common/EmptyState.js';

export function Paywall() {
  const context = useServiceContext();
  const purchase = useAction(() => purchasePlan(context, 'tallykeep.monthly'));
  return (
    <EmptyPage
      icon="lock-closed"
      title="This needs a plan"
      message="Records, letters and the dispute pack are part of the plan."
    >
      <Button label="Start free trial" isBusy={purchase.isRunning} onPress={purchase.run} />
    </EmptyPage>
  );
}
