import { useCase } from '../context/CaseContext.js';
import { useServiceContext } from '../context/ServiceContext.js';
import { useToast } from './useToast.js';

/**
 * Returns `showUndoToast(message, change)`, which confirms a change and offers to reverse it with
 * the service function `undoChange(context, caseId, change)`.
 */
export function useUndoToast(undoChange) {
  const context = useServiceContext();
  const caseId = useCase().id;
  const toast = useToast();
  return (message, change) =>
    toast.showSuccess(message, { onUndo: () => undoChange(context, caseId, change) });
}
