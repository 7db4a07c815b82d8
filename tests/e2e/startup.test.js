import { getControl, waitUntilIdle } from './support/preview.js';
import { setUpBrowser } from './support/setUpBrowser.js';

const openPreview = setUpBrowser();

const DEFERRED_PACKAGES = [
  '@cantoo/pdf-lib',
  '@noble/ciphers',
  '@noble/hashes',
  'markdown-it',
  'papaparse',
];

/** Reads Metro's module registry, which only a development bundle exposes. */
function listModules(page) {
  return page.evaluate(() =>
    [...globalThis.__r.getModules().values()].map(({ verboseName, isInitialized }) => ({
      path: verboseName,
      isInitialized,
    })),
  );
}

function findDeferredPackages(modules) {
  return DEFERRED_PACKAGES.filter((name) =>
    modules.some(({ path }) => path?.includes(`node_modules/${name}/`)),
  );
}

test('start-up evaluates no PDF, cryptography, Markdown or CSV library', async () => {
  const page = await openPreview({ demoCase: { role: 'payer' } });

  await page.reload();
  await getControl(page, 'heading', 'Coming up').waitFor();
  await waitUntilIdle(page);

  const modules = await listModules(page);
  expect(findDeferredPackages(modules)).toEqual(DEFERRED_PACKAGES);
  expect(findDeferredPackages(modules.filter(({ isInitialized }) => isInitialized))).toEqual([]);
});
