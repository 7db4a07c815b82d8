import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useAppStore, useSetting } from './ServiceContext.js';

export const LockContext = createContext(null);

export function useLockController() {
  return useContext(LockContext);
}

export function useLockState(selector) {
  return useStore(useLockController().store, selector);
}

/** True while locked, and while an app with the lock enabled is out of the foreground. */
export function useIsContentHidden() {
  const isLocked = useAppStore((state) => state.isLocked);
  const isLockEnabled = useSetting('lockEnabled');
  const isForeground = useLockState((state) => state.isForeground);
  return isLocked || (isLockEnabled && !isForeground);
}
