import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { formatCount } from '../../../domain/text.js';
import { useAction } from '../../../hooks/useAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { useToast } from '../../../hooks/useToast.js';
import { deletePayments } from '../../../services/paymentEditService.js';

const LUMP_SUM_MESSAGE =
  ' Any share of a lump sum moves to another payment that it covered, as a credit.';

/** Returns an action that asks, deletes `payments` (each with its `receipts`) and calls `onDeleted`. */
export function useDeletePayments(payments, onDeleted) {
  const context = useServiceContext();
  const caseId = useCase().id;
  const confirm = useConfirm();
  const toast = useToast();
  return useAction(async () => {
    const subject = formatCount(payments.length, 'payment');
    const hasLumpSum = payments.some(({ receipts }) => receipts.some((part) => part.transferId));
    const isConfirmed = await confirm({
      title: payments.length === 1 ? 'Delete this payment?' : `Delete ${subject}?`,
      message: `The amount due and the money recorded against it will be deleted.${hasLumpSum ? LUMP_SUM_MESSAGE : ''}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePayments(
        context,
        caseId,
        payments.map(({ id }) => id),
      );
      toast.showSuccess(`${subject} deleted`);
      onDeleted();
    }
  });
}
