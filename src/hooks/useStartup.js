import { useEffect, useReducer, useState } from 'react';
import { createServiceContext } from '../services/createServiceContext.js';
import { prepareStorage } from '../services/storageService.js';

async function startServices(adapters) {
  const context = await createServiceContext(adapters);
  await prepareStorage(context);
  return context;
}

/** Opens the database. Returns `{ context, error, retry }`; both values are undefined meanwhile. */
export function useStartup(adapters) {
  const [result, setResult] = useState({});
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    const startup = startServices(adapters).then(
      (context) => ({ context }),
      (error) => ({ error }),
    );
    startup.then(setResult);
    return () => {
      startup.then(({ context }) => context?.database.close());
    };
  }, [adapters, attemptCount]);

  return { ...result, retry };
}
