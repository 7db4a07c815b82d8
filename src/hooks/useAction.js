import { useRef, useState } from 'react';
import { useToast } from './useToast.js';

/**
 * Wraps an async press handler. `run` ignores calls while one is in progress. A failure goes to
 * `onError`, or to a toast by default.
 */
export function useAction(action, { onError } = {}) {
  const toast = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      (onError ?? toast.showError)(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
