import { importThreeYearsOfPayments } from './support/payments.js';
import { completeFirstRun, getButton, openTabs } from './support/preview.js';
import { setUpBrowser } from './support/setUpBrowser.js';

const openPreview = setUpBrowser();

const MAX_TAP_COUNT = 15;
// The browser gets no pointer event for choosing the day, or the file, in a system picker.
const PICKER_TAP_COUNT = 2;

test('three years of payments take at most 15 taps, plus the amount and a bank file', async () => {
  const page = await openPreview({ planState: 'active' });
  await completeFirstRun(page, { role: 'receiver' });
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    document.addEventListener('pointerdown', () => (globalThis.tapCount += 1), { capture: true });
  });

  await openTabs(page, 'Records', 'Payments');
  await importThreeYearsOfPayments(page);

  const tapCount = (await page.evaluate(() => globalThis.tapCount)) + PICKER_TAP_COUNT;
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await getButton(page, /^1 Jan 2027/).waitFor();
  await openTabs(page, 'Home');
  await getButton(page, 'Arrears, £550.00, 2 payments short').waitFor();
});
