import { Button } from '../../../components/common/Button.js';
import { EmptyState } from '../../../components/common/EmptyState.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { Screen } from '../../../components/layout/Screen.js';
import { getErrorMessage } from '../../../content/errorMessages/index.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { pickBackupFile } from '../../../services/restoreService.js';

export function ChooseFileStep({ title, introduction, error, onPicked, onFailed }) {
  const context = useServiceContext();
  const pickFile = useAction(async () => onPicked(await pickBackupFile(context)), {
    onError: onFailed,
  });
  const footer = (
    <Button
      label="Choose a backup file"
      icon="folder-open"
      isBusy={pickFile.isRunning}
      onPress={pickFile.run}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      {error && <MessageBox tone="error" message={getErrorMessage(error)} />}
      <EmptyState {...introduction} />
    </Screen>
  );
}
