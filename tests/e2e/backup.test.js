import { makeFirstBackup, restoreAtFirstRun } from './support/backup.js';
import {
  getButton,
  getVisibleText,
  openTabs,
  pressButton,
  waitUntilIdle,
} from './support/preview.js';
import { setUpBrowser } from './support/setUpBrowser.js';

const openPreview = setUpBrowser();

const PASSPHRASE = 'plum kettle window';

test('a shared backup restores on a new install', async () => {
  const oldPage = await openPreview({ demoCase: { role: 'receiver' } });
  const backup = await makeFirstBackup(oldPage, PASSPHRASE);
  const newPage = await openPreview({ planState: 'active' });

  await restoreAtFirstRun(newPage, backup.path, PASSPHRASE);

  expect(await getButton(newPage, 'Switch case, now Mia and Zac').isVisible()).toBe(true);
  await openTabs(newPage, 'Case', 'Documents');
  await getVisibleText(newPage, 'Annual review decision').waitFor();
});

test('the app makes no request beyond its own preview server', async () => {
  const urls = [];
  const page = await openPreview({
    demoCase: { role: 'payer' },
    onPageCreated(newPage) {
      newPage.context().on('request', (request) => urls.push(request.url()));
      newPage.on('websocket', (socket) => urls.push(socket.url()));
    },
  });

  const sections = [
    'Records',
    'Payments',
    'Calls',
    'Reminders',
    'Case',
    'Letters',
    'Timeline',
    'Pack',
  ];
  for (const name of [...sections, 'Tools']) {
    await openTabs(page, name);
    await waitUntilIdle(page);
  }
  for (const name of ['Calculator', 'Guidance', 'Support']) {
    await pressButton(page, name);
    await waitUntilIdle(page);
    await pressButton(page, 'Back');
  }
  await makeFirstBackup(page, PASSPHRASE);

  const networkUrls = urls.filter((url) => !/^(blob|data):/.test(url));
  expect([...new Set(networkUrls.map((url) => new URL(url).host))]).toEqual([
    new URL(page.url()).host,
  ]);
});
