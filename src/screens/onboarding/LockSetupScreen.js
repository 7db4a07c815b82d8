import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { MessageBox } from '../../components/common/MessageBox.js';
import { Screen } from '../../components/layout/Screen.js';
import { PasscodeWarning } from '../../components/lock/PasscodeWarning.js';
import { SHARED_PASSCODE_NOTICE } from '../../content/lockNotice.js';
import { useLockController } from '../../context/LockContext.js';
import { useSetting } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useToast } from '../../hooks/useToast.js';

export function LockSetupScreen({ navigation }) {
  const toast = useToast();
  const { setLockEnabled } = useLockController();
  const isLockEnabled = useSetting('lockEnabled');
  const openNextScreen = () => navigation.navigate('FirstCase');
  const enableLock = useAction(async () => {
    if (await setLockEnabled(true)) {
      toast.showSuccess('App lock is on');
      openNextScreen();
    }
  });

  const footer = isLockEnabled ? (
    <Button label="Continue" onPress={openNextScreen} />
  ) : (
    <>
      <Button label="Turn on the lock" isBusy={enableLock.isRunning} onPress={enableLock.run} />
      <Button label="Not now" variant="plain" isCompact onPress={openNextScreen} />
    </>
  );
  return (
    <Screen title="Lock the app" footer={footer}>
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
