import { useNavigation } from '@react-navigation/native';
import { DeleteButton } from '../../../components/common/DeleteButton.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { getChallengedDecision } from '../../../domain/letters/letterDecision.js';
import { useDeletion } from '../../../hooks/useDeletion.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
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
  const { canEdit } = usePlanAccess();
  const deletion = useDeletion({
    title: 'Delete this letter?',
    message: getDeletionMessage(letter),
    successMessage: 'Letter deleted',
    async onDelete() {
      await deleteLetter(context, letter.caseId, letter.id);
      navigation.goBack();
    },
  });
  return canEdit ? <DeleteButton label="Delete letter" onPress={deletion.run} /> : null;
}
