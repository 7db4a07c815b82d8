import { RowGroup } from '../../../components/cards/Card.js';
import { DeleteButton } from '../../../components/common/DeleteButton.js';
import { DateTimeField } from '../../../components/forms/DateField.js';
import { FormField } from '../../../components/forms/FormField.js';
import { FormScreen } from '../../../components/forms/FormScreen.js';
import { SwitchRow } from '../../../components/forms/SwitchRow.js';
import { TextField } from '../../../components/forms/TextField.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { useDeletion } from '../../../hooks/useDeletion.js';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import {
  createReminder,
  deleteReminder,
  getReminderInput,
  updateReminder,
} from '../../../services/reminderService.js';
import { AlertField } from './AlertField.js';
import { LinkField } from './LinkField.js';

function ReminderForm({ title, reminderId, input }) {
  const context = useServiceContext();
  const caseId = useCase().id;
  const { values: storedValues, isManual, isFollowUp } = input;
  const form = useRecordForm({
    defaultValues: storedValues,
    successMessage: 'Reminder saved',
    onSave: (values) =>
      reminderId
        ? updateReminder(context, caseId, reminderId, values)
        : createReminder(context, caseId, values),
  });
  const deletion = useDeletion({
    title: 'Delete this reminder?',
    message: isFollowUp
      ? 'The call will be kept, but no longer marked for follow-up.'
      : "You won't be alerted about it. This can't be undone.",
    successMessage: 'Reminder deleted',
    async onDelete() {
      await deleteReminder(context, caseId, reminderId);
      form.closeScreen();
    },
  });

  return (
    <FormScreen title={title} form={form}>
      <FormField
        form={form}
        name="title"
        component={TextField}
        label="Title"
        placeholder="What to do"
      />
      {reminderId && (
        <RowGroup>
          <FormField
            form={form}
            name="done"
            component={SwitchRow}
            icon="checkmark-circle"
            label="Done"
          />
        </RowGroup>
      )}
      <FormField form={form} name="at" component={DateTimeField} label="When" />
      <AlertField form={form} reminderId={reminderId} storedValues={storedValues} />
      {(isManual || storedValues.link) && (
        <FormField
          form={form}
          name="link"
          component={LinkField}
          savedLinkedId={storedValues.link?.linkedId}
          isRemovable={isManual}
        />
      )}
      {reminderId && <DeleteButton label="Delete reminder" onPress={deletion.run} />}
    </FormScreen>
  );
}

export function ReminderEditorScreen({ route }) {
  const reminderId = route.params?.reminderId ?? null;
  const parameters = [useCase().id, reminderId];
  const query = useServiceQuery(getReminderInput, parameters, { reloadOnChange: false });
  const title = reminderId ? 'Reminder' : 'Add a reminder';
  return (
    <QueryScreen title={title} query={query}>
      {(input) => <ReminderForm title={title} reminderId={reminderId} input={input} />}
    </QueryScreen>
  );
}
