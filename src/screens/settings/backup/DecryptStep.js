import { useState } from 'react';
import { Button } from '../../../components/common/Button.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { Screen } from '../../../components/layout/Screen.js';
import { getErrorMessage } from '../../../content/errorMessages/index.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { stageBackup } from '../../../services/restoreService.js';
import { BackupFileRow } from './BackupFileRow.js';
import { PassphraseField } from './PassphraseField.js';
import { KEY_DERIVATION_STAGE, ProgressScreen } from './ProgressScreen.js';
import { useCancellableTask } from './useCancellableTask.js';

const FIELD_ERROR_CODES = ['validationFailed', 'wrongPassphrase'];

const DECRYPTION_STAGE = {
  icon: 'lock-open',
  title: 'Reading your backup',
  message: 'Every part of it is being checked. Nothing on this phone has changed.',
};

export function DecryptStep({ title, pickedFile, onStaged, onChooseAgain }) {
  const context = useServiceContext();
  const task = useCancellableTask();
  const [passphrase, setPassphrase] = useState('');
  const [error, setError] = useState(null);
  const isFieldError = FIELD_ERROR_CODES.includes(error?.code);

  const openBackup = useAction(
    async () => {
      setError(null);
      const stagedBackup = await task.run((options) =>
        stageBackup(context, pickedFile, { passphrase }, options),
      );
      if (stagedBackup) {
        onStaged(stagedBackup);
      }
    },
    { onError: setError },
  );

  function changePassphrase(text) {
    setError(null);
    setPassphrase(text);
  }

  if (task.progress) {
    const { fraction } = task.progress;
    const stage = fraction === null ? KEY_DERIVATION_STAGE : DECRYPTION_STAGE;
    return (
      <ProgressScreen title={title} stage={stage} fraction={fraction} onCancel={task.cancel} />
    );
  }
  return (
    <Screen title={title} footer={<Button label="Open the backup" onPress={openBackup.run} />}>
      {error && !isFieldError && <MessageBox tone="error" message={getErrorMessage(error)} />}
      <BackupFileRow name={pickedFile.name} sizeBytes={pickedFile.sizeBytes} />
      <PassphraseField
        label="Passphrase"
        hint="The one you chose when you made this backup. Opening it can take a minute or two."
        error={isFieldError ? getErrorMessage(error) : undefined}
        value={passphrase}
        onChange={changePassphrase}
        enterKeyHint="go"
        onSubmitEditing={() => openBackup.run()}
      />
      <Button label="Choose a different file" variant="plain" isCompact onPress={onChooseAgain} />
    </Screen>
  );
}
