import { useCallback, useEffect, useRef, useState } from 'react';
import { useServiceContext } from '../../../context/ServiceContext.js';

/**
 * `run(task)` calls `task({ signal, onProgress })` with the screen kept awake, and resolves to
 * false when it is cancelled. Unmounting cancels it; the app going to the background does not.
 * `progress` is null when idle, and its `fraction` is null until the task reports one.
 */
export function useCancellableTask() {
  const { keepAwake } = useServiceContext();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);

  const cancel = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback(
    async (task) => {
      const controller = new AbortController();
      controllerRef.current = controller;
      setProgress({ fraction: null });
      await keepAwake.activate();
      try {
        const onProgress = (fraction) => setProgress({ fraction });
        return await task({ signal: controller.signal, onProgress });
      } catch (error) {
        if (error.code === 'backupCancelled') {
          return false;
        }
        throw error;
      } finally {
        await keepAwake.deactivate();
        setProgress(null);
      }
    },
    [keepAwake],
  );

  return { progress, run, cancel };
}
