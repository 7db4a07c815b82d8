import { useAction } from './useAction.js';
import { useConfirm } from './useConfirm.js';
import { useToast } from './useToast.js';

/** Returns an action that asks `title` and `message`, calls `onDelete` and shows `successMessage`. */
export function useDeletion({ title, message, successMessage, onDelete }) {
  const confirm = useConfirm();
  const toast = useToast();
  return useAction(async () => {
    if (await confirm({ title, message, confirmLabel: 'Delete', isDestructive: true })) {
      await onDelete();
      toast.showSuccess(successMessage);
    }
  });
}
