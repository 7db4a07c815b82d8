import { getErrorMessage } from '../../content/errorMessages/index.js';
import { Button } from '../common/Button.js';
import { MessageBox } from '../common/MessageBox.js';
import { Screen } from '../layout/Screen.js';
import { ReadOnlyBanner } from '../plan/ReadOnlyBanner.js';
import { ReadOnlyFormContext } from './FormField.js';

/** Repeats the first field error, because its field may be scrolled out of view. */
function describeSaveError(error) {
  const message = getErrorMessage(error);
  return error.code === 'validationFailed' ? `Check above: ${message}` : message;
}

/** A Screen for a `useRecordForm` form. Paid editors pass `isReadOnly={!canEdit}`. */
export function FormScreen({
  form,
  saveLabel = 'Save',
  isReadOnly = false,
  children,
  ...screenProps
}) {
  const footer = (
    <>
      {form.saveError && <MessageBox tone="error" message={describeSaveError(form.saveError)} />}
      <Button label={saveLabel} isBusy={form.isSaving} onPress={form.save} />
    </>
  );
  return (
    <Screen footer={isReadOnly ? <ReadOnlyBanner /> : footer} {...screenProps}>
      <ReadOnlyFormContext value={isReadOnly}>{children}</ReadOnlyFormContext>
    </Screen>
  );
}
