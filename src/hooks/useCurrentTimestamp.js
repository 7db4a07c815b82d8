import { useEffect, useReducer } from 'react';
import { useServiceContext } from '../context/ServiceContext.js';
import { getTimestamp } from '../services/recordStamps.js';

const RENDER_INTERVAL_MS = 30_000;

/** Returns the current timestamp, and re-renders periodically and on a change of app state. */
export function useCurrentTimestamp() {
  const context = useServiceContext();
  const [, forceRender] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, RENDER_INTERVAL_MS);
    const unsubscribe = context.appState.subscribe(forceRender);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [context]);
  return getTimestamp(context);
}
