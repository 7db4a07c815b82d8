import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/common/Button.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { Screen } from '../../../components/layout/Screen.js';
import { LockOffer } from '../../../components/lock/LockOffer.js';
import { useAppStore, useServiceContext, useSetting } from '../../../context/ServiceContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { useBackButton } from '../../../hooks/useBackButton.js';
import { useConfirm } from '../../../hooks/useConfirm.js';
import { useToast } from '../../../hooks/useToast.js';
import { restoreBackup } from '../../../services/restoreService.js';
import { BackupContents } from './BackupContents.js';
import { ProgressScreen } from './ProgressScreen.js';

const REPLACEMENT_STAGE = {
  icon: 'download',
  title: 'Restoring your records',
  message: 'This only takes a moment.',
};

const REPLACE_QUESTION = {
  title: 'Replace everything on this phone?',
  message:
    "Every case, record and document here now, and your details, will be replaced by the backup. This can't be undone.",
  confirmLabel: 'Replace everything',
  isDestructive: true,
};

export function CheckResultStep({ title, stagedBackup }) {
  const navigation = useNavigation();
  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <BackupContents summary={stagedBackup.summary}>
        <MessageBox
          tone="success"
          title="This backup works"
          message={
            stagedBackup.hasNewerRecords
              ? "It opens with that passphrase and nothing in it is damaged. It doesn't have what you've recorded since."
              : 'It opens with that passphrase and nothing in it is damaged.'
          }
        />
      </BackupContents>
    </Screen>
  );
}

/** Android's back button returns to the review, which keeps the decrypted backup. */
function RestoreLockOffer({ onBack, onContinue }) {
  useBackButton(onBack);
  return <LockOffer onBack={onBack} onContinue={onContinue} />;
}

export function ReplaceStep({ title, stagedBackup, onFailed }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const isFirstRun = useAppStore((state) => state.cases.length === 0);
  const isLockEnabled = useSetting('lockEnabled');
  const [isOfferingLock, setIsOfferingLock] = useState(false);
  const [isReplacing, setIsReplacing] = useState(false);

  // The screens underneath would show records that are being replaced.
  usePreventRemove(isReplacing, ({ data }) => {
    if (data.action.type === 'RESET') {
      navigation.dispatch(data.action);
    }
  });

  const restore = useAction(
    async () => {
      if (!isFirstRun && !(await confirm(REPLACE_QUESTION))) {
        return;
      }
      setIsReplacing(true);
      await restoreBackup(context, stagedBackup);
      toast.showSuccess('Your records are restored');
      // At first run, the root navigator swaps in the tabs as soon as a case exists.
      if (!isFirstRun) {
        navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
      }
    },
    { onError: onFailed },
  );

  if (isReplacing) {
    return <ProgressScreen title={title} stage={REPLACEMENT_STAGE} />;
  }
  if (isOfferingLock) {
    return <RestoreLockOffer onBack={() => setIsOfferingLock(false)} onContinue={restore.run} />;
  }
  // A backup does not hold the lock setting, so a new phone would open the records to anyone.
  const shouldOfferLock = isFirstRun && !isLockEnabled;
  const startRestore = shouldOfferLock ? () => setIsOfferingLock(true) : restore.run;
  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={<Button label="Restore this backup" onPress={startRestore} />}
    >
      <BackupContents summary={stagedBackup.summary}>
        {stagedBackup.hasNewerRecords && (
          <MessageBox
            tone="warning"
            title="This phone has newer records"
            message="Restoring will delete them. To keep a copy, go back and make a backup first."
          />
        )}
        {!isFirstRun && !isLockEnabled && (
          <MessageBox
            icon="lock-open"
            message="The app lock isn't part of a backup, and it's off on this phone. You can turn it on in Settings afterwards."
          />
        )}
      </BackupContents>
    </Screen>
  );
}
