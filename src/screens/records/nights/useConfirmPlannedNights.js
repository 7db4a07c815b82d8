import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { formatCount } from '../../../domain/text.js';
import { useUndoToast } from '../../../hooks/useUndoToast.js';
import { undoNightChange } from '../../../services/nightChanges.js';
import { confirmPlannedNights } from '../../../services/nightLogService.js';

/** Returns a function that confirms `unconfirmedDates`, except `missedDates`, and offers Undo. */
export function useConfirmPlannedNights() {
  const context = useServiceContext();
  const { id: caseId } = useCase();
  const showUndoToast = useUndoToast(undoNightChange);
  return async (unconfirmedDates, missedDates = []) => {
    const stayedDates = unconfirmedDates
      .map(({ date }) => date)
      .filter((date) => !missedDates.includes(date));
    const change = await confirmPlannedNights(context, caseId, { stayedDates, missedDates });
    const outcomes = [
      stayedDates.length > 0 && `${formatCount(stayedDates.length, 'night')} confirmed`,
      missedDates.length > 0 && `${formatCount(missedDates.length, 'night')} didn't happen`,
    ];
    showUndoToast(outcomes.filter(Boolean).join(', '), change);
  };
}
