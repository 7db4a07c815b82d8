// Times taps through the real screens: a production bundle in Chromium without its JIT.
import { LARGE_YEAR_COUNT, USUAL_YEAR_COUNT } from '../../dev/demo/loadDemoCase.js';
import { launchChromium } from '../../dev/node/launchChromium.js';
import { openPreview } from '../../tests/e2e/support/preview.js';
import { createComparisonRow, getMedian } from './benchmarking.js';
import { measureTapMs } from './measureTap.js';
import { withPreviewServer } from './previewServer.js';

async function openDemoCases(browser, url, yearCount) {
  const page = await openPreview(browser, {
    url,
    isProductionBundle: true,
    demoCase: { role: 'receiver', yearCount },
  });
  await page.evaluate((options) => globalThis.tallykeepDev.loadDemoCase(options), {
    role: 'payer',
    yearCount,
  });
  return page;
}

async function measureOperationMs(
  page,
  yearCount,
  { setUp, prepare, tap, finish, resultPattern, runCount = 7 },
) {
  await setUp?.(page);
  const durations = [];
  for (let index = 0; index < runCount; index += 1) {
    await prepare?.(page, yearCount);
    durations.push(await measureTapMs(page, () => tap(page), resultPattern));
    await finish?.(page);
  }
  return getMedian(durations);
}

/**
 * Times each operation on the usual and the large demo case, and returns table rows. `setUp` runs
 * once; each run is then `prepare`, the timed `tap` until `resultPattern` appears, and `finish`.
 */
export function compareScreens(operations) {
  return withPreviewServer(async (url) => {
    const browser = await launchChromium(['--js-flags=--no-opt --no-maglev --no-sparkplug']);
    try {
      const usualPage = await openDemoCases(browser, url, USUAL_YEAR_COUNT);
      const largePage = await openDemoCases(browser, url, LARGE_YEAR_COUNT);
      const rows = [];
      for (const operation of operations) {
        const usualMs = await measureOperationMs(usualPage, USUAL_YEAR_COUNT, operation);
        const largeMs = await measureOperationMs(largePage, LARGE_YEAR_COUNT, operation);
        rows.push(createComparisonRow({ ...operation, usualMs, largeMs }));
      }
      return rows;
    } finally {
      await browser.close();
    }
  });
}
