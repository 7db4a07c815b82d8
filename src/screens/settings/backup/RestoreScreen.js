import { useEffect, useState } from 'react';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { discardPaths } from '../../../services/storageService.js';
import { ChooseFileStep } from './ChooseFileStep.js';
import { DecryptStep } from './DecryptStep.js';
import { CheckResultStep, ReplaceStep } from './ReviewSteps.js';

/** Deletes a temporary `path` when it changes and on unmount. */
function useTemporaryPath(path) {
  const context = useServiceContext();
  useEffect(
    () => () => {
      discardPaths(context, path ? [path] : []);
    },
    [context, path],
  );
}

/** Picks and decrypts a backup, then shows `FinalStep`. */
function OpenBackupFlow({ title, introduction, FinalStep }) {
  const [{ pickedFile, stagedBackup, error }, setState] = useState({});
  useTemporaryPath(pickedFile?.path);
  useTemporaryPath(stagedBackup?.directory);
  const restartFlow = (failure) => setState({ error: failure });

  if (stagedBackup) {
    return <FinalStep title={title} stagedBackup={stagedBackup} onFailed={restartFlow} />;
  }
  if (pickedFile) {
    return (
      <DecryptStep
        title={title}
        pickedFile={pickedFile}
        onStaged={(result) => setState({ stagedBackup: result })}
        onChooseAgain={restartFlow}
      />
    );
  }
  return (
    <ChooseFileStep
      title={title}
      introduction={introduction}
      error={error}
      onPicked={(file) => setState({ pickedFile: file })}
      onFailed={restartFlow}
    />
  );
}

const RESTORE_INTRODUCTION = {
  icon: 'download',
  accentIcon: 'key',
  title: 'Bring your records back',
  message:
    "You'll need your backup file and its passphrase. You'll see what's in it before anything changes.",
};

const CHECK_INTRODUCTION = {
  icon: 'shield-checkmark',
  accentIcon: 'key',
  title: 'Be sure it will work',
  message:
    'Tallykeep opens the backup with your passphrase and reads all of it. Nothing on this phone changes.',
};

/** Also opens at first run, when there is no case. */
export function RestoreScreen() {
  return (
    <OpenBackupFlow title="Restore" introduction={RESTORE_INTRODUCTION} FinalStep={ReplaceStep} />
  );
}

export function CheckBackupScreen() {
  return (
    <OpenBackupFlow
      title="Check a backup"
      introduction={CHECK_INTRODUCTION}
      FinalStep={CheckResultStep}
    />
  );
}
