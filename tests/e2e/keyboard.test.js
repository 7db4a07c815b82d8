import { getControl, PHONE_VIEWPORT, pressButton, waitUntilIdle } from './support/preview.js';
import { setUpBrowser } from './support/setUpBrowser.js';

const openPreview = setUpBrowser();

const KEYBOARD_HEIGHT = 340;

test('the focused field stays above the save button when the keyboard takes its space', async () => {
  const page = await openPreview();
  for (const buttonName of ['Get started', 'I understand and accept', 'Not now']) {
    await pressButton(page, buttonName);
  }
  const field = getControl(page, 'textbox', 'Case reference');
  await field.focus();

  await page.setViewportSize({
    ...PHONE_VIEWPORT,
    height: PHONE_VIEWPORT.height - KEYBOARD_HEIGHT,
  });
  await waitUntilIdle(page);
  await (await field.elementHandle()).waitForElementState('stable');

  const fieldBox = await field.boundingBox();
  const buttonBox = await getControl(page, 'button', 'Create case').boundingBox();
  expect(fieldBox.y + fieldBox.height).toBeLessThan(buttonBox.y);
});
