import { useState } from 'react';
import { getErrorMessage } from '../content/errorMessages/index.js';
import { useServiceContext } from '../context/ServiceContext.js';
import { purchasePlan, restorePlan } from '../services/planService.js';
import { useAction } from './useAction.js';
import { useToast } from './useToast.js';

const SUCCESS_MESSAGES = {
  trialStarted: 'Your free trial has started',
  purchased: 'Your plan is active',
  restored: 'Your plan has been restored',
};

const NOTICES = {
  cancelled: { message: "Cancelled. You haven't been charged." },
  pending: {
    tone: 'warning',
    icon: 'hourglass',
    title: 'Waiting for approval',
    message:
      "The store is waiting for your payment to be approved. Your plan starts as soon as it is, so there's no need to buy again.",
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message:
      "The store has no current plan for this account. Check that you're signed in with the one you subscribed with.",
  },
};

/** Runs one store action at a time. `notice` holds the MessageBox props for the last outcome. */
export function useStoreActions() {
  const context = useServiceContext();
  const toast = useToast();
  const [notice, setNotice] = useState(null);
  const [actionName, setActionName] = useState(null);

  const { run, isRunning } = useAction(
    async (name, callStore) => {
      setActionName(name);
      setNotice(null);
      const outcome = await callStore();
      if (outcome in SUCCESS_MESSAGES) {
        toast.showSuccess(SUCCESS_MESSAGES[outcome]);
      } else {
        setNotice(NOTICES[outcome]);
      }
    },
    { onError: (error) => setNotice({ tone: 'error', message: getErrorMessage(error) }) },
  );

  return {
    notice,
    isPurchasing: isRunning && actionName === 'purchase',
    isRestoring: isRunning && actionName === 'restore',
    purchase: (productId) => run('purchase', () => purchasePlan(context, productId)),
    restore: () => run('restore', () => restorePlan(context)),
  };
}
