import { fillField, pickDate, pressButton, pressControl } from './preview.js';

const LONG_BACKGROUND_DURATION_MS = 20 * 60_000;

/** Fills in and saves the open call editor. */
export async function saveCall(page, { staffName = '', summary, needsFollowUp = false }) {
  await fillField(page, 'Staff name or ID', staffName);
  await fillField(page, 'What was said', summary);
  if (needsFollowUp) {
    await pressControl(page, 'switch', 'Follow-up needed');
  }
  await pressButton(page, 'Save');
}

/** Fills in and saves the open reminder editor. */
export async function saveReminder(page, { title, day, time }) {
  await fillField(page, 'Title', title);
  await pickDate(page, 'When: date', day);
  await pickDate(page, 'When: time', time);
  await pressButton(page, 'Save');
}

/** Sets how the next system prompts end: `success`, `cancelled`, `lockout` or `failed`. */
export function setPromptOutcome(page, outcome) {
  return page.evaluate(
    (value) => globalThis.tallykeepDev.adapters.biometrics.setPromptOutcome(value),
    outcome,
  );
}

/** Backgrounds the app, by default for longer than any auto-lock delay, and returns to it. */
export function simulateBackgroundPeriod(page, durationMs = LONG_BACKGROUND_DURATION_MS) {
  return page.evaluate((elapsedMs) => {
    const { appState, clock } = globalThis.tallykeepDev.adapters;
    appState.setState('background');
    clock.advanceTime(elapsedMs);
    appState.setState('active');
  }, durationMs);
}
