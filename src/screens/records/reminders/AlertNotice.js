import { MessageBox } from '../../../components/common/MessageBox.js';
import { PermissionBanner } from '../../../components/reminders/PermissionBanner.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext, useSetting } from '../../../context/ServiceContext.js';
import { ARCHIVED_CASE_NOTICE } from '../../../domain/reminders/reminderLabels.js';
import { useAction } from '../../../hooks/useAction.js';
import { useForegroundQuery } from '../../../hooks/useForegroundQuery.js';
import { getNotificationPermission } from '../../../services/notificationService.js';
import { updateSettings } from '../../../services/settingsService.js';

/** expo-notifications cannot read the exact-alarm permission, so this shows until it is answered. */
function ExactAlarmHint() {
  const context = useServiceContext();
  const isDismissed = useSetting('exactAlarmHintDismissed');
  const dismissHint = useAction(() => updateSettings(context, { exactAlarmHintDismissed: true }));
  const openSettings = useAction(async () => {
    await context.notifier.openExactAlarmSettings();
    await dismissHint.run();
  });
  if (!context.notifier.hasExactAlarmSetting || isDismissed) {
    return null;
  }
  return (
    <MessageBox
      icon="alarm"
      title="Get your alerts on time"
      message="Android can hold an alert for up to an hour. Allow Tallykeep under Alarms & reminders."
      actions={[
        { label: 'Open phone settings', onPress: openSettings.run },
        { label: 'Not now', onPress: dismissHint.run },
      ]}
    />
  );
}

/** Says why this case's reminders would not alert, or would alert late. */
export function AlertNotice() {
  const { archived } = useCase();
  const permissionQuery = useForegroundQuery(getNotificationPermission);
  if (archived) {
    return <MessageBox icon="archive" message={ARCHIVED_CASE_NOTICE} />;
  }
  return permissionQuery.data === 'granted' ? (
    <ExactAlarmHint />
  ) : (
    <PermissionBanner permissionQuery={permissionQuery} />
  );
}
