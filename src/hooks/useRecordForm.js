import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction.js';
import { useConfirm } from './useConfirm.js';
import { useToast } from './useToast.js';

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: "What you've entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * A react-hook-form form whose rules live in the service that `onSave(values)` calls. The service's
 * field errors appear under their fields, and leaving with unsaved changes asks first.
 *
 * After a save, `onSaved(result)` runs, which by default goes back. When `onSave` resolves to
 * `false` the form stays open. `closeScreen` goes back without asking, as after a deletion. A
 * form that autosaves passes `confirmsDiscard: false`.
 */
export function useRecordForm({
  defaultValues,
  onSave,
  onSaved,
  successMessage,
  confirmsDiscard = true,
}) {
  const form = useForm({ defaultValues });
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const [saveError, setSaveError] = useState(null);
  const isFinishedRef = useRef(false);

  usePreventRemove(confirmsDiscard && form.formState.isDirty, async ({ data }) => {
    if (isFinishedRef.current || (await confirm(DISCARD_QUESTION))) {
      navigation.dispatch(data.action);
    }
  });

  function closeScreen() {
    isFinishedRef.current = true;
    navigation.goBack();
  }

  function showSaveError(error) {
    Object.entries(error.details?.fieldErrors ?? {}).forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    // A toast would cover the error above the save button.
    toast.dismissToast();
    setSaveError(error);
  }

  const saveAction = useAction(
    async () => {
      // The screen still takes taps during its closing transition.
      if (isFinishedRef.current) {
        return;
      }
      form.clearErrors();
      setSaveError(null);
      const result = await onSave(form.getValues());
      if (result === false) {
        return;
      }
      isFinishedRef.current = true;
      if (successMessage) {
        toast.showSuccess(successMessage);
      }
      (onSaved ?? closeScreen)(result);
    },
    { onError: showSaveError },
  );

  // Reading `errors` on every render subscribes to it.
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
  const isCorrected = saveError?.code === 'validationFailed' && !hasFieldErrors;

  return {
    ...form,
    save: saveAction.run,
    isSaving: saveAction.isRunning,
    saveError: isCorrected ? null : saveError,
    closeScreen,
  };
}
