import { MessageBox } from '../../../components/common/MessageBox.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { describeCollectFee, hasFeeDifference } from '../../../domain/collectFee.js';
import { useAction } from '../../../hooks/useAction.js';
import {
  correctCollectFees,
  putCreditTowardsArrears,
} from '../../../services/paymentEditService.js';
import { useUndoToast } from './useUndoToast.js';

/** Offers to fix figures that overstate arrears: a Collect and Pay fee, or an unused credit. */
export function PaymentNotices({ overview: { payments, totals } }) {
  const context = useServiceContext();
  const { id: caseId, role } = useCase();
  const showUndoToast = useUndoToast();
  const correctFees = useAction(async () =>
    showUndoToast('Amounts due corrected', await correctCollectFees(context, caseId)),
  );
  const applyCredit = useAction(async () =>
    showUndoToast('Credit put towards arrears', await putCreditTowardsArrears(context, caseId)),
  );

  if (payments.some((payment) => hasFeeDifference(payment, role))) {
    return (
      <MessageBox
        title="Some differences are the fee"
        message={describeCollectFee(role)}
        actions={[{ label: 'Correct the amounts due', onPress: correctFees.run }]}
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
