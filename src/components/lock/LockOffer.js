import { SHARED_PASSCODE_NOTICE } from '../../content/lockNotice.js';
import { useLockController } from '../../context/LockContext.js';
import { useSetting } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useToast } from '../../hooks/useToast.js';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { MessageBox } from '../common/MessageBox.js';
import { Screen } from '../layout/Screen.js';
import { PasscodeWarning } from './PasscodeWarning.js';

/** The first-run screen that offers the lock. `onContinue` follows both answers. */
export function LockOffer({ onBack, onContinue }) {
  const toast = useToast();
  const { setLockEnabled } = useLockController();
  const isLockEnabled = useSetting('lockEnabled');
  const enableLock = useAction(async () => {
    if (await setLockEnabled(true)) {
      toast.showSuccess('App lock is on');
      onContinue();
    }
  });

  const footer = isLockEnabled ? (
    <Button label="Continue" onPress={onContinue} />
  ) : (
    <>
      <Button label="Turn on the lock" isBusy={enableLock.isRunning} onPress={enableLock.run} />
      <Button label="Not now" variant="plain" isCompact onPress={onContinue} />
    </>
  );
  return (
    <Screen title="Lock the app" onBack={onBack} footer={footer}>
      <PasscodeWarning />
      <EmptyState
        icon="lock-closed"
        accentIcon="finger-print"
        title={isLockEnabled ? 'The lock is on' : 'Keep your records private'}
        message="With the lock on, Tallykeep opens only with your face, fingerprint or phone passcode. You can change this in Settings."
      />
      <MessageBox {...SHARED_PASSCODE_NOTICE} />
    </Screen>
  );
}
