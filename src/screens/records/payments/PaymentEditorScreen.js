import { useState } from 'react';
import { DeleteButton } from '../../../components/common/DeleteButton.js';
import { DateField } from '../../../components/forms/DateField.js';
import { FormField } from '../../../components/forms/FormField.js';
import { FormScreen } from '../../../components/forms/FormScreen.js';
import { AmountField, TextField } from '../../../components/forms/TextField.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { getLatestRecordDay } from '../../../domain/fieldSchemas.js';
import { formatPence } from '../../../domain/money.js';
import {
  createPaymentFormValues,
  mergePaymentFormValues,
} from '../../../domain/payments/paymentForm.js';
import { formatCount } from '../../../domain/text.js';
import { useAction } from '../../../hooks/useAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { useToast } from '../../../hooks/useToast.js';
import { useUndoToast } from '../../../hooks/useUndoToast.js';
import {
  getPaymentDraft,
  putCreditTowardsArrears,
  savePayment,
} from '../../../services/paymentEditService.js';
import { undoPaymentEdit } from '../../../services/paymentRecords.js';
import { MethodField } from './MethodField.js';
import { OpenPaymentNotice, PaymentOutcome } from './PaymentEditorNotices.js';
import { ReceiptFields } from './ReceiptFields.js';
import { useDeletePayments } from './useDeletePayments.js';

function createCreditQuestion({ creditPence, shortfallPence, shortPaymentCount }) {
  const isSingle = shortPaymentCount === 1;
  const subject = formatCount(shortPaymentCount, 'other payment is', 'other payments are');
  return {
    title: `That's ${formatPence(creditPence)} more than was due`,
    message: `${subject} ${formatPence(shortfallPence)} short. Should the extra go towards ${isSingle ? 'it' : 'them, oldest first'}?`,
    confirmLabel: 'Put it towards arrears',
    cancelLabel: 'Keep as a credit',
  };
}

function getTitle({ id, kind }) {
  if (kind === 'openingBalance') {
    return 'Opening balance';
  }
  return id ? 'Payment' : 'Add a payment';
}

function AmountDueFields({ form, kind }) {
  const today = useToday();
  const isOpeningBalance = kind === 'openingBalance';
  return (
    <>
      <FormField
        form={form}
        name="dueDate"
        component={DateField}
        label={isOpeningBalance ? 'Owed on' : 'Date due'}
        maximumDay={isOpeningBalance ? today : getLatestRecordDay(today)}
      />
      <FormField
        form={form}
        name="amountDue"
        component={AmountField}
        label={isOpeningBalance ? 'Arrears on that date' : 'Amount due'}
        hint={
          isOpeningBalance &&
          'Leave out missed payments that you record separately, or they count twice.'
        }
      />
    </>
  );
}

function PaymentForm({ initialDraft }) {
  const context = useServiceContext();
  const caseId = useCase().id;
  const { canEdit } = usePlanAccess();
  const confirm = useConfirm();
  const toast = useToast();
  const showUndoToast = useUndoToast(undoPaymentEdit);
  const [{ payment, receipts, openPayments }, setDraft] = useState(initialDraft);

  const offerCredit = useAction(async ({ paymentId, creditOffer }) => {
    if (creditOffer && (await confirm(createCreditQuestion(creditOffer)))) {
      const result = await putCreditTowardsArrears(context, caseId, paymentId);
      showUndoToast('Saved, with the extra put towards arrears', result);
    } else {
      toast.showSuccess('Payment saved');
    }
  });
  const form = useRecordForm({
    defaultValues: createPaymentFormValues(initialDraft),
    onSave: (values) => savePayment(context, caseId, values),
    async onSaved(result) {
      await offerCredit.run(result);
      form.closeScreen();
    },
  });
  const switchPayment = useAction(async (paymentId) => {
    const draft = await getPaymentDraft(context, caseId, { paymentId });
    const values = mergePaymentFormValues(draft, form.getValues());
    form.reset(values, { keepDefaultValues: true });
    setDraft(draft);
  });
  const deletion = useDeletePayments([{ ...payment, receipts }], form.closeScreen);

  return (
    <FormScreen title={getTitle(payment)} form={form} isReadOnly={!canEdit}>
      {!payment.id && payment.kind === 'regular' && (
        <OpenPaymentNotice form={form} openPayments={openPayments} onChoose={switchPayment.run} />
      )}
      <AmountDueFields form={form} kind={payment.kind} />
      <ReceiptFields form={form} isStoredPayment={Boolean(payment.id)} isReadOnly={!canEdit} />
      <PaymentOutcome form={form} isReadOnly={!canEdit} />
      <MethodField form={form} />
      <FormField
        form={form}
        name="note"
        component={TextField}
        label="Note"
        isOptional
        lineCount={2}
      />
      {payment.id && canEdit && <DeleteButton label="Delete payment" onPress={deletion.run} />}
    </FormScreen>
  );
}

export function PaymentEditorScreen({ route }) {
  const query = useServiceQuery(getPaymentDraft, [useCase().id, route.params ?? {}], {
    reloadOnChange: false,
  });
  return (
    <QueryScreen title="Payment" query={query}>
      {(draft) => <PaymentForm initialDraft={draft} />}
    </QueryScreen>
  );
}
