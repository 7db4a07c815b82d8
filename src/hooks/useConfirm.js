import { useCallback } from 'react';
import { useOverlayStore } from '../context/OverlayContext.js';

/**
 * Returns a function that asks `{ title, message, confirmLabel, cancelLabel, isDestructive }` in a
 * dialog and resolves to the answer.
 */
export function useConfirm() {
  const overlayStore = useOverlayStore();
  return useCallback(
    (question) =>
      new Promise((resolve) => {
        overlayStore.getState().confirmation?.onAnswer(false);
        function onAnswer(isConfirmed) {
          overlayStore.setState({ confirmation: null });
          resolve(isConfirmed);
        }
        overlayStore.setState({ confirmation: { ...question, onAnswer } });
      }),
    [overlayStore],
  );
}
