import { createContext, useContext, useState } from 'react';
import { selectActiveCase } from '../store/createAppStore.js';
import { useAppStore, useServiceContext } from './ServiceContext.js';

const PinnedCaseIdContext = createContext(null);

/** Keeps a screen on the case that it opened in, so a case switch cannot redirect its save. */
export function PinnedCaseProvider({ children }) {
  const { store } = useServiceContext();
  const [caseId] = useState(() => selectActiveCase(store.getState())?.id);
  return <PinnedCaseIdContext value={caseId}>{children}</PinnedCaseIdContext>;
}

/** Returns this screen's case, with its `children`: the active case, unless one is pinned. */
export function useCase() {
  const pinnedCaseId = useContext(PinnedCaseIdContext);
  return useAppStore(
    (state) => state.cases.find(({ id }) => id === pinnedCaseId) ?? selectActiveCase(state),
  );
}
