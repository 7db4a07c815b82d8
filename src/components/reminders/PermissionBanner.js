import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { reconcileNotifications } from '../../services/notificationService.js';
import { MessageBox } from '../common/MessageBox.js';

/** Explains a missing notification permission. `permissionQuery` loads that permission. */
export function PermissionBanner({ permissionQuery }) {
  const context = useServiceContext();
  const permission = permissionQuery.data;
  const openSettings = useAction(() => context.linking.openAppSettings());
  const requestPermission = useAction(async () => {
    await reconcileNotifications(context, { requestPermission: true });
    permissionQuery.retry();
  });
  if (!permission || permission === 'granted') {
    return null;
  }
  const action =
    permission === 'denied'
      ? { label: 'Open phone settings', onPress: openSettings.run }
      : { label: 'Allow notifications', onPress: requestPermission.run };
  return (
    <MessageBox
      tone="warning"
      icon="notifications-off"
      title="Notifications are off"
      message="Your reminders still show in the app, but your phone won't alert you."
      actions={[action]}
    />
  );
}
