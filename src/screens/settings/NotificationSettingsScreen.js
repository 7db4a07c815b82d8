import { RowGroup } from '../../components/cards/Card.js';
import { ListRow } from '../../components/cards/ListRow.js';
import { BrandMark } from '../../components/common/BrandMark.js';
import { SectionHeading } from '../../components/common/SectionHeading.js';
import { FieldFrame } from '../../components/forms/FieldFrame.js';
import { SwitchRow } from '../../components/forms/SwitchRow.js';
import { Screen } from '../../components/layout/Screen.js';
import { PermissionBanner } from '../../components/reminders/PermissionBanner.js';
import { useServiceContext, useSetting, useToday } from '../../context/ServiceContext.js';
import { toTimestamp } from '../../domain/dates.js';
import { getNotificationText } from '../../domain/reminders/notificationPlan.js';
import { useAction } from '../../hooks/useAction.js';
import { useForegroundQuery } from '../../hooks/useForegroundQuery.js';
import {
  getNotificationPermission,
  setNotificationDetails,
} from '../../services/notificationService.js';
import { SIZES } from '../../styles/tokens.js';

function NotificationExample({ showsDetails }) {
  const today = useToday();
  const exampleReminder = { title: 'Chase the call-back', at: toTimestamp(today, '10:00') };
  const { title, body } = getNotificationText(exampleReminder, showsDetails);
  return (
    <FieldFrame label="Example" hint="Your phone also shows the app's name and icon.">
      <RowGroup>
        <ListRow leading={<BrandMark size={SIZES.touchTarget} />} title={title} subtitle={body} />
      </RowGroup>
    </FieldFrame>
  );
}

export function NotificationSettingsScreen() {
  const context = useServiceContext();
  const showsDetails = useSetting('showNotificationDetails');
  const permissionQuery = useForegroundQuery(getNotificationPermission);
  const toggleDetails = useAction((value) => setNotificationDetails(context, value));
  const openAppSettings = useAction(() => context.linking.openAppSettings());
  const openAlarmSettings = useAction(() => context.notifier.openExactAlarmSettings());

  return (
    <Screen title="Notifications">
      <PermissionBanner permissionQuery={permissionQuery} />
      {permissionQuery.data === 'granted' && (
        <RowGroup>
          <ListRow
            icon="notifications"
            tone="success"
            title="Notifications are on"
            subtitle="Change sounds and banners in your phone's settings."
            hasChevron
            onPress={openAppSettings.run}
          />
          {context.notifier.hasExactAlarmSetting && (
            <ListRow
              icon="alarm"
              title="Alerts on time"
              subtitle="Android can hold an alert for up to an hour. Allow Tallykeep under Alarms & reminders."
              hasChevron
              onPress={openAlarmSettings.run}
            />
          )}
        </RowGroup>
      )}
      <SectionHeading>Privacy</SectionHeading>
      <RowGroup>
        <SwitchRow
          icon="eye"
          label="Show reminder details"
          hint="Anyone near your phone may be able to read them, even while Tallykeep is locked."
          value={showsDetails}
          onChange={toggleDetails.run}
        />
      </RowGroup>
      <NotificationExample showsDetails={showsDetails} />
    </Screen>
  );
}
