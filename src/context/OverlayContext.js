import { createContext, useContext, useState } from 'react';
import { createStore, useStore } from 'zustand';

const OverlayContext = createContext(null);

export function OverlayProvider({ children }) {
  const [store] = useState(() =>
    createStore(() => ({ portals: {}, confirmation: null, toast: null, toastHeight: 0 })),
  );
  return <OverlayContext value={store}>{children}</OverlayContext>;
}

export function useOverlayStore() {
  return useContext(OverlayContext);
}

export function useOverlayState(selector) {
  return useStore(useOverlayStore(), selector);
}
