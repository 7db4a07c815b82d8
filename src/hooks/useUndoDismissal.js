import { useEffect } from 'react';
import { useOverlayStore } from '../context/OverlayContext.js';

/** Dismisses an Undo toast on mount, because Undo would change the records under the new view. */
export function useUndoDismissal() {
  const overlayStore = useOverlayStore();
  useEffect(() => {
    if (overlayStore.getState().toast?.onUndo) {
      overlayStore.setState({ toast: null });
    }
  }, [overlayStore]);
}
