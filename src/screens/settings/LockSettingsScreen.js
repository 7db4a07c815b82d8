import { RowGroup } from '../../components/cards/Card.js';
import { MessageBox } from '../../components/common/MessageBox.js';
import { RadioField } from '../../components/forms/RadioField.js';
import { SwitchRow } from '../../components/forms/SwitchRow.js';
import { Screen } from '../../components/layout/Screen.js';
import { PasscodeWarning } from '../../components/lock/PasscodeWarning.js';
import { SHARED_PASSCODE_NOTICE } from '../../content/lockNotice.js';
import { useLockController } from '../../context/LockContext.js';
import { useServiceContext, useSetting } from '../../context/ServiceContext.js';
import { AUTO_LOCK_OPTIONS } from '../../domain/autoLock.js';
import { useAction } from '../../hooks/useAction.js';
import { useToast } from '../../hooks/useToast.js';
import { updateSettings } from '../../services/settingsService.js';

export function LockSettingsScreen() {
  const context = useServiceContext();
  const toast = useToast();
  const { setLockEnabled } = useLockController();
  const isLockEnabled = useSetting('lockEnabled');
  const autoLockSeconds = useSetting('autoLockSeconds');
  const toggleLock = useAction(async (shouldEnable) => {
    if (await setLockEnabled(shouldEnable)) {
      toast.showSuccess(shouldEnable ? 'App lock is on' : 'App lock is off');
    }
  });
  const changeDelay = useAction((seconds) => updateSettings(context, { autoLockSeconds: seconds }));

  return (
    <Screen title="App lock">
      <PasscodeWarning />
      <RowGroup>
        <SwitchRow
          icon="lock-closed"
          label="Lock Tallykeep"
          hint="Open it with your face, fingerprint or phone passcode."
          value={isLockEnabled}
          onChange={toggleLock.run}
        />
      </RowGroup>
      {isLockEnabled && (
        <RadioField
          label="Lock when I leave the app"
          hint="Anything you were typing is kept. The app switcher never shows your records. On Android, screenshots are blocked, and choosing or sharing a file counts as leaving."
          options={AUTO_LOCK_OPTIONS}
          value={autoLockSeconds}
          onChange={changeDelay.run}
        />
      )}
      <MessageBox {...SHARED_PASSCODE_NOTICE} />
    </Screen>
  );
}
