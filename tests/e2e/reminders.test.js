import {
  completeFirstRun,
  getButton,
  getControl,
  openTabs,
  pressButton,
  pressControl,
} from './support/preview.js';
import { saveCall, setPromptOutcome, simulateBackgroundPeriod } from './support/reminders.js';
import { setUpBrowser } from './support/setUpBrowser.js';

const openPreview = setUpBrowser();

test("a follow-up's notification opens its reminder only after unlocking", async () => {
  const page = await openPreview({ planState: 'active' });
  await completeFirstRun(page);
  await pressButton(page, 'Add call');
  await saveCall(page, { staffName: 'Priya', summary: 'Will ring back.', needsFollowUp: true });
  await openTabs(page, 'Settings');
  await pressButton(page, /^App lock/);
  await pressControl(page, 'switch', 'Lock Tallykeep');
  await getControl(page, 'radio', 'Immediately').waitFor();
  await setPromptOutcome(page, 'cancelled');
  await simulateBackgroundPeriod(page);

  await page.evaluate(() => {
    const { notifier } = globalThis.tallykeepDev.adapters;
    notifier.tapNotification(notifier.getScheduledItems()[0].id);
  });
  await getButton(page, 'Unlock').waitFor();
  expect(await page.getByRole('heading').allTextContents()).toEqual(['Tallykeep is locked']);
  await setPromptOutcome(page, 'success');
  await pressButton(page, 'Unlock');

  expect(await getControl(page, 'textbox', 'Title').inputValue()).toBe(
    'Follow up the call with Priya',
  );
});
