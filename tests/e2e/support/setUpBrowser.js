import { launchChromium } from '../../../dev/node/launchChromium.js';
import { openPreview } from './preview.js';

/** Registers one Chromium for the test file. Returns `openPreview` bound to it. */
export function setUpBrowser() {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());
  return (options) => openPreview(browser, options);
}
