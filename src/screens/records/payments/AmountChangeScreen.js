import { useWatch } from 'react-hook-form';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { DateField } from '../../../components/forms/DateField.js';
import { FormField } from '../../../components/forms/FormField.js';
import { FormScreen } from '../../../components/forms/FormScreen.js';
import { RadioField } from '../../../components/forms/RadioField.js';
import { AmountField } from '../../../components/forms/TextField.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { RECEIPT_WORDS } from '../../../domain/payments/paymentLabels.js';
import { formatCount } from '../../../domain/text.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { useUndoToast } from '../../../hooks/useUndoToast.js';
import { undoPaymentEdit } from '../../../services/paymentRecords.js';
import { changeAmountDue, previewAmountChange } from '../../../services/paymentScheduleService.js';

const MARKED_PAID_OPTIONS = [
  { value: 'newAmount', label: 'The new amount', description: 'They stay settled' },
  {
    value: 'oldAmount',
    label: 'The old amount',
    description: 'The difference becomes arrears or a credit',
  },
];

function ChangePreview({ form, preview: { paymentCount, markedPaidCount } }) {
  const { verb } = RECEIPT_WORDS[useCase().role];
  if (paymentCount === 0) {
    return (
      <MessageBox message="No payments are due in these dates. Choose an earlier date, or add regular payments at the new amount." />
    );
  }
  return (
    <>
      <MessageBox
        icon="calendar"
        title={`${formatCount(paymentCount, 'payment')} will change`}
        message={`What was due changes. Money that you typed in or imported as ${verb} is kept.`}
      />
      {markedPaidCount > 0 && (
        <FormField
          form={form}
          name="markedPaidAt"
          component={RadioField}
          label={`You marked ${markedPaidCount} as ${verb} in full. Which amount was ${verb}?`}
          options={MARKED_PAID_OPTIONS}
        />
      )}
    </>
  );
}

export function AmountChangeScreen() {
  const context = useServiceContext();
  const caseId = useCase().id;
  const { canEdit } = usePlanAccess();
  const showUndoToast = useUndoToast(undoPaymentEdit);
  const form = useRecordForm({
    defaultValues: { amountDue: '', fromDay: useToday(), toDay: null, markedPaidAt: null },
    async onSave(values) {
      const result = await changeAmountDue(context, caseId, values);
      showUndoToast(`${formatCount(result.paymentCount, 'payment')} changed`, result);
    },
  });
  const { fromDay, toDay } = useWatch({ control: form.control });
  const { data: preview } = useServiceQuery(previewAmountChange, [caseId, { fromDay, toDay }], {
    keepPreviousData: true,
  });

  return (
    <FormScreen
      title="Change the amount"
      form={form}
      saveLabel="Change amount"
      isReadOnly={!canEdit}
    >
      <FormField form={form} name="amountDue" component={AmountField} label="New amount due" />
      <FormField form={form} name="fromDay" component={DateField} label="For payments due from" />
      <FormField form={form} name="toDay" component={DateField} label="Until" isOptional />
      {preview && <ChangePreview form={form} preview={preview} />}
    </FormScreen>
  );
}
