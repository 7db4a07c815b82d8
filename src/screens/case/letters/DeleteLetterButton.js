import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components/common/IconButton.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { getChallengedDecision } from '../../../domain/letters/letterDecision.js';
import { useAction } from '../../../hooks/useAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useToast } from '../../../hooks/useToast.js';
import { deleteLetter } from '../../../services/letterService.js';

function getDeletionMessage({ status, fields }) {
  if (status === 'draft') {
    return "This can't be undone.";
  }
  const deadlineText = getChallengedDecision(fields)
    ? " If you never sent it, move it back to drafts first, so that the decision's deadline comes back."
    : '';
  return `Any reminder to chase it goes too. This can't be undone.${deadlineText}`;
}

export function DeleteLetterButton({ letter }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const { canEdit } = usePlanAccess();
  const deletion = useAction(async () => {
    if (
      await confirm({
        title: 'Delete this letter?',
        message: getDeletionMessage(letter),
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    ) {
      await deleteLetter(context, letter.caseId, letter.id);
      toast.showSuccess('Letter deleted');
      navigation.goBack();
    }
  });
  return canEdit ? (
    <IconButton icon="trash-outline" tone="error" label="Delete letter" onPress={deletion.run} />
  ) : null;
}
