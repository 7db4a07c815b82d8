import { launchChromium } from './launchChromium.js';

/** Stands in for expo-print with real page layout. Scripts and requests are off. */
export function createChromiumPrinter() {
  let browserPromise = null;
  return {
    async printToPdf(html) {
      browserPromise ??= launchChromium();
      const page = await (
        await browserPromise
      ).newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.setContent(html);
        return new Uint8Array(await page.pdf({ preferCSSPageSize: true, printBackground: true }));
      } finally {
        await page.close();
      }
    },
    async close() {
      await (await browserPromise)?.close();
    },
  };
}
