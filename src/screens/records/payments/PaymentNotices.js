import { useState } from 'react';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import {
  describeCollectFee,
  hasFeeDifference,
  hasPossibleFeeDifference,
} from '../../../domain/payments/collectFee.js';
import { useAction } from '../../../hooks/useAction.js';
import { useUndoToast } from '../../../hooks/useUndoToast.js';
import {
  correctCollectFees,
  putCreditTowardsArrears,
} from '../../../services/paymentEditService.js';
import { undoPaymentEdit } from '../../../services/paymentRecords.js';

// One Direct Pay amount can differ by the size of the fee by chance.
const MIN_POSSIBLE_FEE_COUNT = 2;

/** Offers to fix figures that overstate arrears: a Collect and Pay fee, or an unused credit. */
export function PaymentNotices({ overview: { payments, totals } }) {
  const context = useServiceContext();
  const { id: caseId, role } = useCase();
  const showUndoToast = useUndoToast(undoPaymentEdit);
  const [isFeeDenied, setIsFeeDenied] = useState(false);
  const correctFees = useAction(async (options) =>
    showUndoToast('Amounts due corrected', await correctCollectFees(context, caseId, options)),
  );
  const applyCredit = useAction(async () =>
    showUndoToast('Credit put towards arrears', await putCreditTowardsArrears(context, caseId)),
  );

  if (payments.some((payment) => hasFeeDifference(payment, role))) {
    return (
      <MessageBox
        title="Some differences are the fee"
        message={describeCollectFee(role)}
        actions={[{ label: 'Correct the amounts due', onPress: () => correctFees.run() }]}
      />
    );
  }
  const possibleFeePayments = payments.filter((payment) => hasPossibleFeeDifference(payment, role));
  if (possibleFeePayments.length >= MIN_POSSIBLE_FEE_COUNT && !isFeeDenied) {
    return (
      <MessageBox
        title="Do you use Collect and Pay?"
        message={`Some payments differ by exactly its fee. ${describeCollectFee(role)}`}
        actions={[
          {
            label: 'Yes, correct the amounts due',
            onPress: () => correctFees.run({ includesOtherMethods: true }),
          },
          { label: 'No', onPress: () => setIsFeeDenied(true) },
        ]}
      />
    );
  }
  if (totals.creditPence > 0 && totals.arrearsPence > 0) {
    return (
      <MessageBox
        message="There is a credit while other payments are short. It can go towards them, oldest first."
        actions={[{ label: 'Put the credit towards arrears', onPress: applyCredit.run }]}
      />
    );
  }
  return null;
}
