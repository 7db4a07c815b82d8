import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { useToast } from '../../../hooks/useToast.js';
import { undoPaymentEdit } from '../../../services/paymentRecords.js';

/** Returns a function that confirms a payment edit, given its result, and offers Undo. */
export function useUndoToast() {
  const context = useServiceContext();
  const caseId = useCase().id;
  const toast = useToast();
  return function showUndoToast(message, { inverseChanges }) {
    toast.showSuccess(message, { onUndo: () => undoPaymentEdit(context, caseId, inverseChanges) });
  };
}
