import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { ChipField } from '../../../components/forms/ChipField.js';
import { DateField } from '../../../components/forms/DateField.js';
import { FormField } from '../../../components/forms/FormField.js';
import { FormScreen } from '../../../components/forms/FormScreen.js';
import { RadioField } from '../../../components/forms/RadioField.js';
import { AmountField } from '../../../components/forms/TextField.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { formatShortDay } from '../../../domain/dates.js';
import { getLatestRecordDay } from '../../../domain/fieldSchemas.js';
import { RECEIPT_WORDS } from '../../../domain/payments/paymentLabels.js';
import { FREQUENCIES } from '../../../domain/payments/paymentSchedule.js';
import { EARLIEST_SCHEDULE_DAY } from '../../../domain/payments/paymentSchemas.js';
import { formatCount } from '../../../domain/text.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { useUndoToast } from '../../../hooks/useUndoToast.js';
import { undoPaymentEdit } from '../../../services/paymentRecords.js';
import { createSchedule, previewSchedule } from '../../../services/paymentScheduleService.js';
import { BankImportFlow } from './bank/BankImportFlow.js';
import { MethodField } from './MethodField.js';
import { createPastStatusOptions } from './pastStatusOptions.js';

const FREQUENCY_OPTIONS = Object.entries(FREQUENCIES).map(([value, { label }]) => ({
  value,
  label,
}));

const BANK_OPTION = {
  value: 'bank',
  label: 'Fill in from a bank statement',
  description: 'Next, you choose its CSV file',
};

function ScheduleFields({ form }) {
  const latestDay = getLatestRecordDay(useToday());
  return (
    <>
      <FormField
        form={form}
        name="amountDue"
        component={AmountField}
        label="Amount due each time"
      />
      <FormField
        form={form}
        name="frequency"
        component={ChipField}
        label="How often"
        options={FREQUENCY_OPTIONS}
      />
      <FormField
        form={form}
        name="firstDueDate"
        component={DateField}
        label="First payment due"
        minimumDay={EARLIEST_SCHEDULE_DAY}
        maximumDay={latestDay}
      />
      <FormField
        form={form}
        name="endDate"
        component={DateField}
        label="Until"
        hint="Up to a year ahead."
        maximumDay={latestDay}
      />
    </>
  );
}

function SchedulePreview({ preview: { dueDates, skippedCount, existingCount } }) {
  const rangeText = [...new Set([dueDates[0], dueDates.at(-1)])]
    .filter(Boolean)
    .map(formatShortDay)
    .join(' to ');
  return (
    <>
      {dueDates.length > 0 && (
        <MessageBox
          icon="calendar"
          title={`${formatCount(dueDates.length, 'payment')} to add`}
          message={rangeText}
        />
      )}
      {(skippedCount > 0 || existingCount > 0) && (
        <MessageBox
          tone="warning"
          title="This overlaps payments you already have"
          message={`They stay as they are, and ${formatCount(skippedCount, 'date')} near them will be left out. If this schedule replaces them, delete them first so that nothing is due twice.`}
        />
      )}
    </>
  );
}

export function ScheduleScreen() {
  const context = useServiceContext();
  const today = useToday();
  const { id: caseId, role } = useCase();
  const { canEdit } = usePlanAccess();
  const showUndoToast = useUndoToast(undoPaymentEdit);
  const [pendingSchedule, setPendingSchedule] = useState(null);
  const form = useRecordForm({
    defaultValues: {
      amountDue: '',
      frequency: 'monthly',
      firstDueDate: null,
      endDate: today,
      method: 'direct',
      pastStatus: null,
    },
    async onSave(values) {
      const result = await createSchedule(context, caseId, values);
      if (result.awaitsBankFile) {
        setPendingSchedule(values);
        return false;
      }
      showUndoToast(`${formatCount(result.paymentCount, 'payment')} added`, result);
      return true;
    },
  });
  const { frequency, firstDueDate, endDate, pastStatus } = useWatch({ control: form.control });
  const { data: preview } = useServiceQuery(
    previewSchedule,
    [caseId, { frequency, firstDueDate, endDate }],
    { keepPreviousData: true },
  );

  if (pendingSchedule) {
    return (
      <BankImportFlow
        schedule={pendingSchedule}
        onCancel={() => setPendingSchedule(null)}
        onSaved={form.closeScreen}
      />
    );
  }
  const hasPastDates = preview?.pastCount > 0;
  return (
    <FormScreen
      title="Regular payments"
      form={form}
      saveLabel={hasPastDates && pastStatus === 'bank' ? 'Continue' : 'Add payments'}
      isReadOnly={!canEdit}
    >
      <ScheduleFields form={form} />
      {preview && <SchedulePreview preview={preview} />}
      {hasPastDates && (
        <FormField
          form={form}
          name="pastStatus"
          component={RadioField}
          label={`What happened to the ${formatCount(preview.pastCount, 'past payment')}?`}
          options={[...createPastStatusOptions(RECEIPT_WORDS[role]), BANK_OPTION]}
        />
      )}
      <MethodField form={form} />
    </FormScreen>
  );
}
