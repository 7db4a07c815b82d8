import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Button } from '../../../components/common/Button.js';
import { EmptyState } from '../../../components/common/EmptyState.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { Screen } from '../../../components/layout/Screen.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { formatCount } from '../../../domain/text.js';
import { useAction } from '../../../hooks/useAction.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { useToast } from '../../../hooks/useToast.js';
import {
  markBackupSaved,
  saveBackupToDirectory,
  shareBackup,
} from '../../../services/backupService.js';
import { discardPaths } from '../../../services/storageService.js';
import { BackupFileRow } from './BackupFileRow.js';

const ARRIVAL_QUESTION = {
  title: 'Did the backup arrive?',
  message: "Tallykeep can't tell whether it was sent. Check that the file is where you put it.",
  confirmLabel: "Yes, it's there",
  cancelLabel: 'Not yet',
};

const LEAVE_QUESTION = {
  title: 'Leave without saving?',
  message: "This backup isn't kept unless you save or share it.",
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
  isDestructive: true,
};

export function SaveBackupStep({ title, backup }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const isFinishedRef = useRef(false);
  const isSharedRef = useRef(false);

  // A share target may still be reading the file, so a shared one waits for the next launch.
  useEffect(
    () => () => {
      if (!isSharedRef.current) {
        discardPaths(context, [backup.path]);
      }
    },
    [backup, context],
  );

  function finishBackup() {
    isFinishedRef.current = true;
    toast.showSuccess('Backup saved');
    navigation.goBack();
  }

  const saveAction = useAction(async () => {
    if (await saveBackupToDirectory(context, backup)) {
      finishBackup();
    }
  });

  const shareAction = useAction(async () => {
    isSharedRef.current = true;
    await shareBackup(context, backup);
    if (await confirm(ARRIVAL_QUESTION)) {
      await markBackupSaved(context, backup);
      finishBackup();
    }
  });

  // Leaving deletes the file, so it waits for a copy in progress.
  usePreventRemove(true, async ({ data }) => {
    if (isFinishedRef.current || (!saveAction.isRunning && (await confirm(LEAVE_QUESTION)))) {
      navigation.dispatch(data.action);
    }
  });

  const footer = (
    <>
      <Button
        label="Save to a folder"
        icon="folder-open"
        isBusy={saveAction.isRunning}
        onPress={saveAction.run}
      />
      <Button label="Share" icon="share-outline" variant="secondary" onPress={shareAction.run} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <EmptyState
        icon="shield-checkmark"
        title="Ready to save"
        message="Keep it away from this phone, such as in a cloud drive that only you can sign in to."
      />
      {backup.missingFileCount > 0 && (
        <MessageBox
          tone="warning"
          message={`${formatCount(backup.missingFileCount, 'attached file')} couldn't be found on this phone. Everything else is in the backup.`}
        />
      )}
      <BackupFileRow name={backup.fileName} sizeBytes={backup.sizeBytes} />
    </Screen>
  );
}
