import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { formatCount } from '../../../domain/text.js';
import { useDeletion } from '../../../hooks/useDeletion.js';
import { deletePayments } from '../../../services/paymentEditService.js';

const LUMP_SUM_MESSAGE =
  ' Any share of a lump sum moves to another payment that it covered, as a credit.';

/** Returns an action that asks, deletes `payments` (each with its `receipts`) and calls `onDeleted`. */
export function useDeletePayments(payments, onDeleted) {
  const context = useServiceContext();
  const caseId = useCase().id;
  const isSingle = payments.length === 1;
  const subject = formatCount(payments.length, 'payment');
  const hasLumpSum = payments.some(({ receipts }) => receipts.some((part) => part.transferId));
  return useDeletion({
    title: isSingle ? 'Delete this payment?' : `Delete ${subject}?`,
    message: `The amount due and the money recorded against it will be deleted.${hasLumpSum ? LUMP_SUM_MESSAGE : ''} This can't be undone.`,
    successMessage: isSingle ? 'Payment deleted' : `${subject} deleted`,
    async onDelete() {
      const paymentIds = payments.map(({ id }) => id);
      await deletePayments(context, caseId, paymentIds);
      onDeleted();
    },
  });
}
