import { useEffect } from 'react';
import { useServiceContext } from '../context/ServiceContext.js';
import { getToday } from '../services/recordStamps.js';

const CHECK_INTERVAL_MS = 15_000;

/** Keeps the store's `today` current across midnight and a return to the foreground. */
export function useDayRollover() {
  const context = useServiceContext();
  useEffect(() => {
    const updateToday = () => context.store.setState({ today: getToday(context) });
    const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
    const unsubscribe = context.appState.subscribe(updateToday);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [context]);
}
