import { useWatch } from 'react-hook-form';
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
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { createCall, deleteCall, getCallInput, updateCall } from '../../../services/callService.js';

function FollowUpFields({ form }) {
  const needsFollowUp = useWatch({ control: form.control, name: 'followUp' });
  return (
    <>
      <RowGroup>
        <FormField
          form={form}
          name="followUp"
          component={SwitchRow}
          icon="alarm"
          label="Follow-up needed"
          hint="Sets a reminder to chase it."
        />
      </RowGroup>
      {needsFollowUp && (
        <FormField form={form} name="followUpAt" component={DateTimeField} label="Remind me" />
      )}
    </>
  );
}

function CallForm({ title, callId, initialValues }) {
  const context = useServiceContext();
  const caseId = useCase().id;
  const { canEdit } = usePlanAccess();
  const form = useRecordForm({
    defaultValues: initialValues,
    successMessage: 'Call saved',
    onSave: (values) =>
      callId ? updateCall(context, caseId, callId, values) : createCall(context, caseId, values),
  });
  const deletion = useDeletion({
    title: 'Delete this call?',
    message: "Your notes and any reminders linked to it will be deleted. This can't be undone.",
    successMessage: 'Call deleted',
    async onDelete() {
      await deleteCall(context, caseId, callId);
      form.closeScreen();
    },
  });

  return (
    <FormScreen title={title} form={form} isReadOnly={!canEdit}>
      <FormField form={form} name="at" component={DateTimeField} label="When" />
      <FormField
        form={form}
        name="staffName"
        component={TextField}
        label="Staff name or ID"
        isOptional
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="department"
        component={TextField}
        label="Department"
        isOptional
      />
      <FormField
        form={form}
        name="summary"
        component={TextField}
        label="What was said"
        hint="Note what they promised, by when, and any reference they gave."
        lineCount={4}
      />
      <FollowUpFields form={form} />
      {callId && canEdit && <DeleteButton label="Delete call" onPress={deletion.run} />}
    </FormScreen>
  );
}

export function CallEditorScreen({ route }) {
  const callId = route.params?.callId ?? null;
  const query = useServiceQuery(getCallInput, [useCase().id, callId], { reloadOnChange: false });
  const title = callId ? 'Call' : 'Add a call';
  return (
    <QueryScreen title={title} query={query}>
      {(values) => <CallForm title={title} callId={callId} initialValues={values} />}
    </QueryScreen>
  );
}
