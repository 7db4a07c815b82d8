import { createStore } from 'zustand/vanilla';
import { createServiceContext } from '../src/services/createServiceContext.js';
import { refreshEntitlement } from '../src/services/planService.js';
import { loadDemoCase } from './demo/loadDemoCase.js';

/** The app and the dev tools take turns on one connection, so neither may close it. */
function shareDatabaseDriver(openDatabaseDriver) {
  let driverPromise;
  return async function openSharedDriver() {
    driverPromise ??= openDatabaseDriver();
    return Object.assign(Object.create(await driverPromise), { closeAsync: async () => {} });
  };
}

/** What the dev panel and the end-to-end tests can do to the app. */
export function createDevController(baseAdapters) {
  const adapters = {
    ...baseAdapters,
    openDatabaseDriver: shareDatabaseDriver(baseAdapters.openDatabaseDriver),
  };
  const store = createStore(() => ({ isAppMounted: false }));

  /** Unmounts the app, runs `task(context)` and starts the app again. */
  async function restartApp(task = async () => {}) {
    store.setState({ isAppMounted: false });
    try {
      return await task(await createServiceContext(adapters));
    } finally {
      store.setState({ isAppMounted: true });
    }
  }

  async function applyPlanState(context, state) {
    adapters.billing.setState(state);
    await refreshEntitlement(context);
  }

  return {
    adapters,
    store,
    restartApp,
    // The fake store forgets on reload, so it starts from the entitlement that the app stored.
    startup: restartApp(async (context) =>
      adapters.billing.setState(context.store.getState().settings.entitlement.state),
    ),
    setPlanState: (state) => restartApp((context) => applyPlanState(context, state)),
    loadDemoCase: ({ planState = 'active', ...options }) =>
      restartApp(async (context) => {
        await applyPlanState(context, 'active');
        await loadDemoCase(context, options);
        await applyPlanState(context, planState);
      }),
  };
}
