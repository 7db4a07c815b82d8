import { useEffect, useReducer, useState } from 'react';
import { ErrorState } from '../../../components/common/QueryBoundary.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { Screen } from '../../../components/layout/Screen.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { getPassphraseStatus } from '../../../services/backupKeyService.js';
import { createBackup } from '../../../services/backupService.js';
import { NewPassphraseStep } from './NewPassphraseStep.js';
import { ProgressScreen } from './ProgressScreen.js';
import { SaveBackupStep } from './SaveBackupStep.js';
import { useCancellableTask } from './useCancellableTask.js';

const TITLE = 'Back up';

const ENCRYPTION_STAGE = {
  icon: 'lock-closed',
  title: 'Making your backup',
  message: 'Your records and documents are being encrypted. Keep Tallykeep open.',
};

function EncryptStep({ backupKey, onCancel }) {
  const context = useServiceContext();
  const { progress, run } = useCancellableTask();
  const [result, setResult] = useState({});
  const [attemptCount, startAttempt] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    run((options) => createBackup(context, backupKey, options)).then(
      (backup) => setResult({ backup }),
      (error) => setResult({ error }),
    );
  }, [attemptCount, backupKey, context, run]);

  function retryBackup() {
    setResult({});
    startAttempt();
  }

  if (result.backup) {
    return <SaveBackupStep title={TITLE} backup={result.backup} />;
  }
  if (result.error) {
    return (
      <Screen title={TITLE} isScrollable={false}>
        <ErrorState title="No backup was made" error={result.error} onRetry={retryBackup} />
      </Screen>
    );
  }
  return (
    <ProgressScreen
      title={TITLE}
      stage={ENCRYPTION_STAGE}
      fraction={progress?.fraction ?? 0}
      onCancel={onCancel}
    />
  );
}

/** With a remembered key it starts at once, unless the `isPassphraseChange` param is set. */
export function CreateBackupScreen({ navigation, route }) {
  const isPassphraseChange = route.params?.isPassphraseChange;
  const query = useServiceQuery(getPassphraseStatus, [], { reloadOnChange: false });
  const [typedKey, setTypedKey] = useState(null);
  return (
    <QueryScreen title={TITLE} query={query}>
      {({ state, rememberedKey }) => {
        const backupKey = typedKey ?? (isPassphraseChange ? null : rememberedKey);
        return backupKey ? (
          <EncryptStep backupKey={backupKey} onCancel={navigation.goBack} />
        ) : (
          <NewPassphraseStep
            title={TITLE}
            purpose={isPassphraseChange ? 'change' : state}
            onKeyCreated={setTypedKey}
          />
        );
      }}
    </QueryScreen>
  );
}
