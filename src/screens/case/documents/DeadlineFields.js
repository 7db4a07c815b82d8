import { useWatch } from 'react-hook-form';
import { RowGroup } from '../../../components/cards/Card.js';
import { Button } from '../../../components/common/Button.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { DateField } from '../../../components/forms/DateField.js';
import { FormField } from '../../../components/forms/FormField.js';
import { SwitchRow } from '../../../components/forms/SwitchRow.js';
import { DEADLINE_GUIDANCE, LETTER_DATE_NOTICE } from '../../../content/decisionGuidance.js';
import { useToday } from '../../../context/ServiceContext.js';
import { formatDay, formatNearbyDay, formatShortDay } from '../../../domain/dates.js';
import {
  getStatutoryDeadline,
  requiresNoticeDate,
} from '../../../domain/documents/decisionStages.js';
import {
  DEADLINE_ACTION_LABELS,
  getDeadlineBadge,
} from '../../../domain/documents/documentLabels.js';
import { getLatestRecordDay } from '../../../domain/fieldSchemas.js';

function DeadlineMessage({ deadlineType, deadlineDate, today }) {
  const { arrival, lateMessage } = DEADLINE_GUIDANCE[deadlineType];
  if (deadlineDate < today) {
    const title = `The deadline was ${formatDay(deadlineDate)}`;
    return <MessageBox tone="warning" icon="hourglass" title={title} message={lateMessage} />;
  }
  return (
    <MessageBox
      icon="hourglass"
      title={`${DEADLINE_ACTION_LABELS[deadlineType]} by ${formatNearbyDay(deadlineDate, today)}`}
      message={`${getDeadlineBadge(deadlineDate, today).label}. ${arrival}`}
    />
  );
}

/** Shows the statutory date until the user picks another, and stores null while they are equal. */
function DeadlineDateField({ deadline, value, onChange, ...fieldProps }) {
  return (
    <>
      <DateField
        label="Deadline"
        hint={`${value ? 'You set this date' : DEADLINE_GUIDANCE[deadline.deadlineType].rule}. ${LETTER_DATE_NOTICE}`}
        value={value ?? deadline.deadlineDate}
        onChange={(day) => onChange(day === deadline.deadlineDate ? null : day)}
        {...fieldProps}
      />
      {value && !fieldProps.isDisabled ? (
        <Button
          label={`Go back to ${formatShortDay(deadline.deadlineDate)}`}
          icon="arrow-undo"
          variant="tinted"
          isCompact
          onPress={() => onChange(null)}
        />
      ) : null}
    </>
  );
}

function OpenDeadlineFields({ form, deadline, customDeadlineDate, today }) {
  const deadlineDate = customDeadlineDate ?? deadline.deadlineDate;
  return (
    <>
      {deadline.letterDate > today && (
        <MessageBox
          tone="warning"
          title="That date is in the future"
          message="Check it against the letter. If it's wrong, your real deadline is sooner than the one below."
        />
      )}
      <DeadlineMessage {...deadline} deadlineDate={deadlineDate} today={today} />
      <FormField
        form={form}
        name="customDeadlineDate"
        component={DeadlineDateField}
        deadline={deadline}
      />
      {deadlineDate > today && (
        <RowGroup>
          <FormField
            form={form}
            name="hasDeadlineReminders"
            component={SwitchRow}
            icon="alarm"
            label="Remind me"
            hint="A week before, two days before and on the day"
          />
        </RowGroup>
      )}
    </>
  );
}

/** The dates and reminders of the stage that a decision's `form` holds. */
export function DeadlineFields({ form }) {
  const today = useToday();
  const decision = useWatch({ control: form.control });
  const deadline = getStatutoryDeadline(decision);
  return (
    <>
      {requiresNoticeDate(decision) && (
        <FormField
          form={form}
          name="noticeDate"
          component={DateField}
          label="Date on the notice"
          hint="The date printed on it, not the day it arrived."
          maximumDay={getLatestRecordDay(today)}
        />
      )}
      {deadline && (
        <OpenDeadlineFields
          form={form}
          deadline={deadline}
          customDeadlineDate={decision.customDeadlineDate}
          today={today}
        />
      )}
    </>
  );
}
