import { fillField, openTabs, pressButton, pressControl } from '../support/preview.js';
import { enterIncome, openTool, scrollToHeading } from '../support/tools.js';

export const SCENES = [
  {
    name: 'calculator',
    setup: { demoCase: { role: 'payer' } },
    async visitScreens(page, captureScreen) {
      await openTabs(page, 'Tools');
      await captureScreen('tools');
      await pressButton(page, 'Calculator');
      await captureScreen('calculator-empty');
      await enterIncome(page, '500');
      await fillField(page, 'Nights a year', '112');
      await captureScreen('calculator');
      await enterIncome(page, '200,000');
      await pressControl(page, 'tab', 'Yearly');
      await pressButton(page, 'Increase Other children at home');
      await pressControl(page, 'switch', 'Nights differ by child');
      await fillField(page, 'Nights for Ava', '400');
      await captureScreen('calculator-error');
      await fillField(page, 'Nights for Ava', '180');
      await scrollToHeading(page, 'How we got there');
      await captureScreen('calculator-working');
      await scrollToHeading(page, 'If the nights changed');
      await captureScreen('calculator-bands');
      await pressButton(page, 'Which benefits count');
      await captureScreen('calculator-help');
    },
  },
  {
    name: 'guidance',
    setup: { demoCase: { role: 'receiver', planState: 'none' } },
    async visitScreens(page, captureScreen) {
      await openTool(page, 'Guidance');
      await captureScreen('guidance');
      await fillField(page, 'Search guides', 'zebra');
      await captureScreen('guidance-no-results');
      await fillField(page, 'Search guides', 'mandatory reconsideration');
      await captureScreen('guidance-search');
      await pressButton(page, /^Asking the service to look at a decision again/);
      await captureScreen('article');
      await scrollToHeading(page, 'What to do');
      await captureScreen('article-steps');
      await scrollToHeading(page, 'Do it in Tallykeep');
      await captureScreen('article-links');
    },
  },
  {
    name: 'support',
    setup: { demoCase: { role: 'receiver', planState: 'none' } },
    async visitScreens(page, captureScreen) {
      await openTool(page, 'Support');
      await captureScreen('support');
      await page.evaluate(() => {
        globalThis.tallykeepDev.adapters.linking.openUrl = (url) =>
          Promise.reject(new Error(`No app handles url ${url}`));
      });
      await pressButton(page, 'Call 999');
      await captureScreen('support-link-failure');
      await pressButton(page, 'Close');
      await pressControl(page, 'radio', 'Official');
      await pressControl(page, 'radio', 'Northern Ireland');
      await captureScreen('support-empty');
    },
  },
];
