import { getButton, openTabs, pressButton, pressControl, waitUntilIdle } from './preview.js';

const LONG_PRESS_DURATION_MS = 900;

/** `dayText` is the start of a day's label, such as "Fri 8 Jan". */
export function pressDay(page, dayText) {
  return pressButton(page, new RegExp(`^${dayText} \\d{4},`));
}

export function longPressDay(page, dayText) {
  return getButton(page, new RegExp(`^${dayText} \\d{4},`)).click({
    delay: LONG_PRESS_DURATION_MS,
  });
}

/** Applies a preset to the last 12 months, for every child but `excludedChildNames`. */
export async function applyUsualPattern(page, presetLabel, excludedChildNames = []) {
  await openTabs(page, 'Records', 'Nights');
  // A reload after an earlier pattern changes the header's height, which moves the button.
  await waitUntilIdle(page);
  await pressButton(page, 'Usual pattern');
  await pressControl(page, 'radio', presetLabel);
  for (const name of excludedChildNames) {
    await pressControl(page, 'checkbox', name);
  }
  await pressButton(page, /^Add \d+ nights$/);
  await getButton(page, 'Undo').waitFor();
}
