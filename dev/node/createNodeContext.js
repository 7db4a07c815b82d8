import { createServiceContext } from '../../src/services/createServiceContext.js';
import { refreshEntitlement } from '../../src/services/planService.js';
import { createNodeAdapters } from './createNodeAdapters.js';

export async function setPlanState(context, planState) {
  context.billing.setState(planState);
  await refreshEntitlement(context);
}

/** Returns a service context on empty storage. `adapters` replaces some of the stand-ins. */
export async function createNodeContext({ planState = 'active', adapters, ...options } = {}) {
  const context = await createServiceContext({
    ...(await createNodeAdapters(options)),
    ...adapters,
  });
  await setPlanState(context, planState);
  return context;
}
