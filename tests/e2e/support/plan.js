import { getVisibleText, openTabs, pressButton } from './preview.js';

/** `behavior` is the argument of the fake store's `setBehavior`. */
export function setStoreBehavior(page, behavior) {
  return page.evaluate(
    (overrides) => globalThis.tallykeepDev.adapters.billing.setBehavior(overrides),
    behavior,
  );
}

/** Changes the plan while the app stays open. */
export function emitPlanState(page, planState) {
  return page.evaluate(
    (state) => globalThis.tallykeepDev.adapters.billing.emitStateChange(state),
    planState,
  );
}

/** Starts the trial from a paywall that is on screen. */
export async function startFreeTrial(page) {
  await pressButton(page, 'Start free trial');
  await getVisibleText(page, 'Your free trial has started').waitFor();
}

export async function openSettingsRow(page, title) {
  await openTabs(page, 'Settings');
  await pressButton(page, new RegExp(`^${title},`));
}
