import { useWatch } from 'react-hook-form';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { useCase } from '../../../context/CaseContext.js';
import { useToday } from '../../../context/ServiceContext.js';
import {
  describeCollectFee,
  hasFeeDifference,
  hasPossibleFeeDifference,
} from '../../../domain/payments/collectFee.js';
import { formatShortDay } from '../../../domain/dates.js';
import { formatAmountText, formatPence } from '../../../domain/money.js';
import {
  findRelatedOpenPayment,
  summarizePaymentForm,
} from '../../../domain/payments/paymentForm.js';
import { describeReceipts, getPaymentBadge } from '../../../domain/payments/paymentLabels.js';

/** Adding a second amount due for money that settles an existing one would leave false arrears. */
export function OpenPaymentNotice({ form, openPayments, onChoose }) {
  const dueDate = useWatch({ control: form.control, name: 'dueDate' });
  const payment = findRelatedOpenPayment(openPayments, dueDate);
  if (!payment) {
    return null;
  }
  return (
    <MessageBox
      message={`${formatPence(payment.shortfallPence)} is still due for ${formatShortDay(payment.dueDate)}. Is this money for that payment?`}
      actions={[
        {
          label: 'Add it to that payment',
          onPress: () => onChoose(payment.id),
        },
      ]}
    />
  );
}

function FeeNotice({ form, summary, role, isReadOnly }) {
  const isConfirmed = hasFeeDifference(summary, role);
  const amountText = formatPence(summary.amountReceivedPence);

  function correctAmountDue() {
    const options = { shouldDirty: true };
    form.setValue('amountDue', formatAmountText(summary.amountReceivedPence), options);
    form.setValue('method', 'collect', options);
  }

  const label = `${isConfirmed ? 'Change' : 'Yes, change'} the amount due to ${amountText}`;
  return (
    <MessageBox
      title={isConfirmed ? 'The difference is the fee' : 'Was this Collect and Pay?'}
      message={describeCollectFee(role)}
      actions={isReadOnly ? [] : [{ label, onPress: correctAmountDue }]}
    />
  );
}

/** Shows where the typed figures leave this payment. */
export function PaymentOutcome({ form, isReadOnly }) {
  const { role } = useCase();
  const summary = summarizePaymentForm(useWatch({ control: form.control }), useToday());
  if (!summary || (summary.receipts.length === 0 && summary.arrearsPence === 0)) {
    return null;
  }
  const { label, tone } = getPaymentBadge(summary, role);
  // The error tone is an alert, which a screen reader would repeat at every keystroke.
  return (
    <>
      {!hasFeeDifference(summary, role) && (
        <MessageBox
          tone={tone === 'error' ? 'warning' : tone}
          title={label}
          message={describeReceipts(summary, role)}
        />
      )}
      {hasPossibleFeeDifference(summary, role) && (
        <FeeNotice form={form} summary={summary} role={role} isReadOnly={isReadOnly} />
      )}
    </>
  );
}
