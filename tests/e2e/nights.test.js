import { longPressDay, pressDay } from './support/nights.js';
import {
  completeFirstRun,
  getButton,
  getControl,
  getVisibleText,
  openTabs,
  pressButton,
  waitUntilIdle,
} from './support/preview.js';
import { setUpBrowser } from './support/setUpBrowser.js';

const openPreview = setUpBrowser();

async function openNewCase() {
  const page = await openPreview({ planState: 'trial' });
  await completeFirstRun(page, { childNames: ['Ava', 'Leo'] });
  return page;
}

test('a year of alternate weekends and a summer holiday takes at most 10 taps', async () => {
  const page = await openNewCase();
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    document.addEventListener('pointerdown', () => (globalThis.tapCount += 1), true);
  });

  await openTabs(page, 'Records');
  await pressButton(page, 'Usual pattern');
  await pressButton(page, 'Add 52 nights');
  await pressButton(page, 'Year view');
  await pressButton(page, /^Aug 2026/);
  await longPressDay(page, 'Mon 3 Aug');
  await pressDay(page, 'Sun 16 Aug');
  await pressButton(page, 'Log 14 nights');

  // The holiday overlaps one pattern weekend: 52 + 14 - 2.
  await getVisibleText(page, '64 nights with you').waitFor();
  expect(await page.evaluate(() => globalThis.tapCount)).toBeLessThanOrEqual(10);
});

test('a day is a full touch target at 320 points wide', async () => {
  const page = await openNewCase();
  await page.setViewportSize({ width: 320, height: 640 });
  await openTabs(page, 'Records');
  await waitUntilIdle(page);

  const { width, height } = await getButton(page, /^Fri 8 Jan/).boundingBox();

  expect(Math.round(Math.min(width, height))).toBeGreaterThanOrEqual(44);
});

test('typing in the middle of a note keeps the caret there', async () => {
  const page = await openNewCase();
  await openTabs(page, 'Records');
  await longPressDay(page, 'Fri 8 Jan');
  await pressButton(page, 'Note or details');
  const noteField = getControl(page, 'textbox', 'Note');
  await noteField.fill('school');

  await noteField.press('Home');
  await page.keyboard.type('From ');

  expect(await noteField.inputValue()).toBe('From school');
});
