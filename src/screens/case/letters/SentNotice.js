import { MessageBox } from '../../../components/common/MessageBox.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { formatDay } from '../../../domain/dates.js';
import { getChallengedDecision } from '../../../domain/letters/letterDecision.js';
import { useAction } from '../../../hooks/useAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useToast } from '../../../hooks/useToast.js';
import { markLetterUnsent } from '../../../services/sentLetterService.js';

export function SentNotice({ letter, onUnsent }) {
  const context = useServiceContext();
  const confirm = useConfirm();
  const toast = useToast();
  const { canEdit } = usePlanAccess();
  const deadlineText = getChallengedDecision(letter.fields)
    ? " If the decision hasn't moved on since, its deadline comes back."
    : '';
  const markUnsent = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Move it back to drafts?',
      message: `Do this if it hasn't gone yet, or the date is wrong. The date sent and the reminder to chase it are removed.${deadlineText}`,
      confirmLabel: 'Move to drafts',
    });
    if (isConfirmed) {
      await markLetterUnsent(context, letter.caseId, letter.id);
      toast.showSuccess('Moved back to drafts');
      await onUnsent();
    }
  });
  return (
    <MessageBox
      tone="success"
      title={`Sent on ${formatDay(letter.sentDate)}`}
      actions={canEdit ? [{ label: 'Move back to drafts', onPress: markUnsent.run }] : []}
    />
  );
}
