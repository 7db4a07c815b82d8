import { useWatch } from 'react-hook-form';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { useCase } from '../../../context/CaseContext.js';
import { useToday } from '../../../context/ServiceContext.js';
import { describeCollectFee, hasFeeDifference } from '../../../domain/collectFee.js';
import { formatShortDay } from '../../../domain/dates.js';
import { formatAmountText, formatPence } from '../../../domain/money.js';
import { findRelatedOpenPayment, summarizePaymentForm } from '../../../domain/paymentForm.js';
import { describeReceipts, getPaymentBadge } from '../../../domain/paymentLabels.js';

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

/** Shows where the typed figures leave this payment. */
export function PaymentOutcome({ form, isReadOnly }) {
  const { role } = useCase();
  const summary = summarizePaymentForm(useWatch({ control: form.control }), useToday());
  if (!summary || (summary.receipts.length === 0 && summary.arrearsPence === 0)) {
    return null;
  }
  if (hasFeeDifference(summary, role)) {
    const correction = {
      label: `Change the amount due to ${formatPence(summary.amountReceivedPence)}`,
      onPress: () =>
        form.setValue('amountDue', formatAmountText(summary.amountReceivedPence), {
          shouldDirty: true,
        }),
    };
    return (
      <MessageBox
        title="The difference is the fee"
        message={describeCollectFee(role)}
        actions={isReadOnly ? [] : [correction]}
      />
    );
  }
  const { label, tone } = getPaymentBadge(summary, role);
  // The error tone is an alert, which a screen reader would repeat at every keystroke.
  return (
    <MessageBox
      tone={tone === 'error' ? 'warning' : tone}
      title={label}
      message={describeReceipts(summary, role)}
    />
  );
}
