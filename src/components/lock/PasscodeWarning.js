import { useForegroundQuery } from '../../hooks/useForegroundQuery.js';
import { isDeviceSecure } from '../../services/createLockController.js';
import { MessageBox } from '../common/MessageBox.js';

/** Renders nothing on a phone that has a passcode. */
export function PasscodeWarning() {
  const query = useForegroundQuery(isDeviceSecure);
  if (query.data !== false) {
    return null;
  }
  return (
    <MessageBox
      tone="warning"
      title="This phone has no passcode"
      message="Tallykeep can't lock without one. Set a passcode in your phone's settings, then come back."
    />
  );
}
