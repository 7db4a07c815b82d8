import { useEffect } from 'react';
import { useServiceContext } from '../context/ServiceContext.js';
import { useServiceQuery } from './useServiceQuery.js';

/** A query of a phone setting, which also reloads on each return to the foreground. */
export function useForegroundQuery(loadData) {
  const { appState } = useServiceContext();
  const query = useServiceQuery(loadData);
  const { retry } = query;
  useEffect(() => appState.subscribe((state) => state === 'active' && retry()), [appState, retry]);
  return query;
}
