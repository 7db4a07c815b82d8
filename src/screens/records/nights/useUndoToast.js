import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { useToast } from '../../../hooks/useToast.js';
import { undoNightChange } from '../../../services/nightChanges.js';

/** Returns a function that confirms a night service's `change` with `message`, and offers Undo. */
export function useUndoToast() {
  const context = useServiceContext();
  const { id: caseId } = useCase();
  const toast = useToast();
  return (message, change) =>
    toast.showSuccess(message, { onUndo: () => undoNightChange(context, caseId, change) });
}
