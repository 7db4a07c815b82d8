import { fillField, getControl, getVisibleText, pressButton } from './support/preview.js';
import { setUpBrowser } from './support/setUpBrowser.js';
import { enterIncome, openTool } from './support/tools.js';

const openPreview = setUpBrowser();

async function openToolOffline(name) {
  const page = await openPreview({ demoCase: { role: 'payer', planState: 'none' } });
  await page.context().setOffline(true);
  await openTool(page, name);
  return page;
}

test('the calculator works with no plan and no network', async () => {
  const page = await openToolOffline('Calculator');

  await enterIncome(page, '500');

  expect(await getVisibleText(page, /^£\d.* a week$/).textContent()).toBe('£80.00 a week');
});

test('a guide can be found and read with no plan and no network', async () => {
  const page = await openToolOffline('Guidance');

  await fillField(page, 'Search guides', 'DEO');
  await pressButton(page, /^Money is being taken from my wages or bank/);

  expect(await getControl(page, 'heading', /^From your wages/).textContent()).toBe(
    'From your wages',
  );
});

test('the support directory works with no plan and no network', async () => {
  const page = await openToolOffline('Support');

  await pressButton(page, /^Call 0808 2000 247/);

  expect(await page.evaluate(() => globalThis.tallykeepDev.adapters.linking.openedUrls)).toEqual([
    'tel:08082000247',
  ]);
});
