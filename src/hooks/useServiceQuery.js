import { useEffect, useReducer, useState } from 'react';
import { useAppStore, useServiceContext } from '../context/ServiceContext.js';
import { useIsScreenFocused } from './useIsScreenFocused.js';

const PAGE_SIZE = 30;

/**
 * Calls the service function `loadData(context, ...parameters)`, and again after each write or
 * change of day while the screen is focused. `parameters` must be JSON values.
 *
 * - `keepPreviousData`: show the last result while new parameters load.
 * - `reloadOnChange: false`: load once, as an editor does for its initial values.
 */
export function useServiceQuery(loadData, parameters = [], options = {}) {
  const { keepPreviousData = false, reloadOnChange = true } = options;
  const context = useServiceContext();
  const isFocused = useIsScreenFocused();
  const revision = useAppStore(({ dataVersion, today }) => {
    if (!reloadOnChange) {
      return 'initial';
    }
    return isFocused ? `${today} ${dataVersion}` : null;
  });
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);
  const [result, setResult] = useState(null);
  const parametersKey = JSON.stringify(parameters);

  useEffect(() => {
    if (revision === null) {
      return undefined;
    }
    let isCurrent = true;
    loadData(context, ...JSON.parse(parametersKey)).then(
      (data) => isCurrent && setResult({ parametersKey, data }),
      (error) => isCurrent && setResult({ parametersKey, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [context, loadData, parametersKey, revision, attemptCount]);

  const hasResult = result !== null && (keepPreviousData || result.parametersKey === parametersKey);
  return {
    data: hasResult ? result.data : undefined,
    error: hasResult ? result.error : undefined,
    isLoading: !hasResult,
    retry,
  };
}

/**
 * Passes a growing row `limit` as the last parameter. Give `loadMore` to a list's `onEndReached`.
 * `countRows` finds the number of loaded rows when the result is not an array.
 */
export function usePagedQuery(loadData, parameters, countRows = (data) => data.length) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useServiceQuery(loadData, [...parameters, limit], { keepPreviousData: true });

  function loadMore() {
    if (query.data && countRows(query.data) >= limit) {
      setLimit(limit * 2);
    }
  }

  return { ...query, loadMore };
}
