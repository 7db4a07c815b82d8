import { useWatch } from 'react-hook-form';
import { ChipField } from '../../../components/forms/ChipField.js';
import { FormField } from '../../../components/forms/FormField.js';
import { PermissionBanner } from '../../../components/reminders/PermissionBanner.js';
import { useCase } from '../../../context/CaseContext.js';
import { getAlertTimestamp, hasSameAlertTime } from '../../../domain/reminders/notificationPlan.js';
import {
  ARCHIVED_CASE_NOTICE,
  describeAlert,
  getAlertOptions,
} from '../../../domain/reminders/reminderLabels.js';
import { useCurrentTimestamp } from '../../../hooks/useCurrentTimestamp.js';
import { useForegroundQuery } from '../../../hooks/useForegroundQuery.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import {
  getNotificationPermission,
  hasAlertedEarly,
} from '../../../services/notificationService.js';

const ALERTED_HINT = "You've had this alert. Choose another to be alerted again.";

/** The alert offset, with when the alert will come or why it will not. */
export function AlertField({ form, reminderId, storedValues }) {
  const { id: caseId, archived } = useCase();
  const now = useCurrentTimestamp();
  const values = useWatch({ control: form.control });
  const permissionQuery = useForegroundQuery(getNotificationPermission);
  const { data: hasAlerted } = useServiceQuery(hasAlertedEarly, [caseId, reminderId]);
  const isDenied = permissionQuery.data === 'denied';

  function getHint() {
    if (archived) {
      return ARCHIVED_CASE_NOTICE;
    }
    if (hasAlerted && hasSameAlertTime(values, storedValues)) {
      return ALERTED_HINT;
    }
    return isDenied ? null : describeAlert(getAlertTimestamp(values, new Date(now)), now);
  }

  return (
    <>
      <FormField
        form={form}
        name="alertMinutesBefore"
        component={ChipField}
        label="Alert"
        options={getAlertOptions(storedValues.alertMinutesBefore)}
        hint={getHint()}
      />
      {isDenied && <PermissionBanner permissionQuery={permissionQuery} />}
    </>
  );
}
