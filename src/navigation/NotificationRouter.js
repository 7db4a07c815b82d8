import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useIsContentHidden } from '../context/LockContext.js';
import { useOverlayStore } from '../context/OverlayContext.js';
import { useAppStore, useServiceContext } from '../context/ServiceContext.js';
import { useToast } from '../hooks/useToast.js';
import { reconcileNotifications } from '../services/notificationService.js';
import { activateReminderCase } from '../services/reminderService.js';

/** Reconciles at launch, on a return to the foreground, and when a case is changed or restored. */
function useNotificationReconciliation() {
  const context = useServiceContext();
  const cases = useAppStore((state) => state.cases);
  useEffect(() => {
    reconcileNotifications(context);
    return context.appState.subscribe(
      (state) => state === 'active' && reconcileNotifications(context),
    );
  }, [cases, context]);
}

/** Keeps notifications scheduled, and opens a tapped one's reminder once the app is unlocked. */
export function NotificationRouter({ navigationRef }) {
  const context = useServiceContext();
  const overlayStore = useOverlayStore();
  const toast = useToast();
  const isContentHidden = useIsContentHidden();
  const [pendingTap, setPendingTap] = useState(null);
  useNotificationReconciliation();

  useEffect(
    () => context.notifier.onOpen((reminderId) => setPendingTap({ reminderId })),
    [context],
  );

  // The editor is pushed, so that an open form stays beneath it with its text and its own case.
  const openReminder = useEffectEvent(async ({ reminderId }) => {
    const isFound = await activateReminderCase(context, reminderId).finally(() =>
      setPendingTap((tap) => (tap?.reminderId === reminderId ? null : tap)),
    );
    if (!isFound) {
      toast.showInfo('That reminder has been deleted.');
    } else if (navigationRef.getCurrentRoute()?.params?.reminderId !== reminderId) {
      overlayStore.getState().confirmation?.onAnswer(false);
      navigationRef.dispatch(StackActions.push('ReminderEditor', { reminderId }));
    }
  });

  useEffect(() => {
    if (pendingTap && !isContentHidden) {
      openReminder(pendingTap).catch(toast.showError);
    }
  }, [isContentHidden, pendingTap, toast]);

  return null;
}
