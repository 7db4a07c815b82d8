import { AppText } from '../../../components/common/AppText.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { SectionHeading } from '../../../components/common/SectionHeading.js';
import { FormField } from '../../../components/forms/FormField.js';
import { FormScreen } from '../../../components/forms/FormScreen.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import {
  KEY_RETENTION_DAY_COUNT,
  MIN_PASSPHRASE_LENGTH,
  newPassphraseSchema,
} from '../../../domain/backupRules.js';
import { parseInput } from '../../../domain/errors.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { createBackupKey, rememberBackupKey } from '../../../services/backupKeyService.js';
import { PassphraseField } from './PassphraseField.js';
import { KEY_DERIVATION_STAGE, ProgressScreen } from './ProgressScreen.js';
import { useCancellableTask } from './useCancellableTask.js';

const INTRODUCTIONS = {
  unset: {
    heading: 'Choose a passphrase',
    text: `It locks your backups, and you'll need it to restore one. This phone remembers it for ${KEY_RETENTION_DAY_COUNT} days, so the next backups start straight away.`,
  },
  forgotten: {
    heading: 'Type your passphrase',
    text: `Tallykeep asks every ${KEY_RETENTION_DAY_COUNT} days, and after a restore, so you can be sure you still know it.`,
  },
  change: {
    heading: 'Choose a new passphrase',
    text: 'Backups you have already made still open with the old one. If someone else may know it, delete those files once you have saved this backup.',
  },
};

const DIFFERENT_PASSPHRASE_QUESTION = {
  title: "That isn't the passphrase you used last time",
  message:
    'You can use it from now on, but your earlier backups will only open with the earlier passphrase.',
  confirmLabel: 'Use this one from now on',
  cancelLabel: 'Try again',
};

/** `purpose` is `unset`, `forgotten` or `change`. */
export function NewPassphraseStep({ title, purpose, onKeyCreated }) {
  const context = useServiceContext();
  const confirm = useConfirm();
  const task = useCancellableTask();

  async function createKey(values) {
    // Field errors must appear before the progress screen replaces the fields.
    parseInput(newPassphraseSchema, values);
    const result = await task.run(({ signal }) =>
      createBackupKey(context, values, { isChange: purpose === 'change', signal }),
    );
    if (!result || (result.differsFromLast && !(await confirm(DIFFERENT_PASSPHRASE_QUESTION)))) {
      return false;
    }
    await rememberBackupKey(context, result.backupKey);
    return result.backupKey;
  }

  const form = useRecordForm({
    defaultValues: { passphrase: '', confirmation: '' },
    onSave: createKey,
    onSaved: onKeyCreated,
  });

  if (task.progress) {
    return <ProgressScreen title={title} stage={KEY_DERIVATION_STAGE} onCancel={task.cancel} />;
  }
  return (
    <FormScreen title={title} form={form} saveLabel="Make the backup">
      <SectionHeading>{INTRODUCTIONS[purpose].heading}</SectionHeading>
      <AppText color="textSecondary">{INTRODUCTIONS[purpose].text}</AppText>
      <MessageBox
        tone="warning"
        title="A forgotten passphrase can't be recovered"
        message="Nobody can open the backup without it, not even us. Keep a note somewhere safe, away from this phone."
      />
      <FormField
        form={form}
        name="passphrase"
        component={PassphraseField}
        label="Passphrase"
        hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. Three or four random words work well. Avoid anything the other parent could guess.`}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('confirmation')}
      />
      <FormField
        form={form}
        name="confirmation"
        component={PassphraseField}
        label="Repeat passphrase"
        enterKeyHint="done"
        onSubmitEditing={() => form.save()}
      />
    </FormScreen>
  );
}
