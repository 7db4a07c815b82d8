import { useMemo } from 'react';
import { getErrorMessage } from '../content/errorMessages/index.js';
import { useOverlayStore } from '../context/OverlayContext.js';
import { useServiceContext } from '../context/ServiceContext.js';

export function useToast() {
  const overlayStore = useOverlayStore();
  const { haptics } = useServiceContext();
  return useMemo(
    () => ({
      /** Confirms a change, with a light haptic. `onUndo` adds an Undo button. */
      showSuccess(message, { onUndo } = {}) {
        haptics.playConfirmation();
        overlayStore.setState({ toast: { message, onUndo, icon: 'checkmark-circle' } });
      },
      dismissToast() {
        overlayStore.setState({ toast: null });
      },
      showInfo(message) {
        overlayStore.setState({ toast: { message, icon: 'information-circle' } });
      },
      showError(error) {
        overlayStore.setState({ toast: { message: getErrorMessage(error), icon: 'alert-circle' } });
      },
    }),
    [haptics, overlayStore],
  );
}
