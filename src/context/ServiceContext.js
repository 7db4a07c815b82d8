import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ServiceContext = createContext(null);

/** Returns the first argument of every service function. It also holds the adapters. */
export function useServiceContext() {
  return useContext(ServiceContext);
}

export function useAppStore(selector) {
  return useStore(useServiceContext().store, selector);
}

export function useSetting(key) {
  return useAppStore((state) => state.settings[key]);
}

/** Returns the current day, and re-renders when it changes. */
export function useToday() {
  return useAppStore((state) => state.today);
}
