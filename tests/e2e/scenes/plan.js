import { emitPlanState, openSettingsRow, setStoreBehavior } from '../support/plan.js';
import {
  completeFirstRun,
  fillField,
  getButton,
  getVisibleText,
  openTabs,
  pressButton,
  pressControl,
} from '../support/preview.js';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;
const LONG_NAME = 'Maximiliana and Bartholomew, second case';

export const SCENES = [
  {
    name: 'paywall',
    async visitScreens(page, captureScreen) {
      await completeFirstRun(page);
      await openTabs(page, 'Records', 'Calls');
      await getButton(page, 'Start free trial').waitFor();
      await captureScreen('plan-paywall');
      await setStoreBehavior(page, { delayMs: 60_000 });
      await openTabs(page, 'Case');
      await captureScreen('plan-paywall-loading');
      await setStoreBehavior(page, { errorCode: 'storeUnreachable' });
      await openTabs(page, 'Pack');
      await captureScreen('plan-paywall-unreachable');
      await setStoreBehavior(page, { sheetOutcome: 'pending' });
      await openSettingsRow(page, 'Subscription');
      await pressButton(page, 'Restore purchases');
      await captureScreen('plan-subscription-nothing-to-restore');
      await pressButton(page, 'See plans');
      await pressControl(page, 'radio', /^Yearly/);
      await pressButton(page, 'Start free trial');
      await captureScreen('plan-paywall-pending');
      await pressButton(page, 'Terms of use');
      await captureScreen('plan-terms');
      await pressButton(page, 'Back');
      await pressButton(page, 'Privacy policy');
      await captureScreen('plan-privacy');
    },
  },
  {
    name: 'plan states',
    setup: { demoCase: { role: 'payer', planState: 'expired' } },
    async visitScreens(page, captureScreen) {
      await captureScreen('plan-home-expired');
      await setStoreBehavior(page, { sheetOutcome: 'refused' });
      await pressButton(page, 'Renew');
      await pressButton(page, 'Subscribe');
      await captureScreen('plan-renewal-refused');
      await emitPlanState(page, 'grace');
      await openSettingsRow(page, 'Subscription');
      await captureScreen('plan-subscription-grace');
      await setStoreBehavior(page, { errorCode: 'storeUnreachable' });
      await page.evaluate(
        (durationMs) => globalThis.tallykeepDev.adapters.clock.advanceTime(durationMs),
        EIGHT_DAYS_MS,
      );
      await pressButton(page, 'Check now');
      await getVisibleText(page, 'Go online to carry on').waitFor();
      await captureScreen('plan-unconfirmed');
    },
  },
  {
    name: 'records without a plan',
    setup: { demoCase: { role: 'receiver', planState: 'none' } },
    async visitScreens(page, captureScreen) {
      await openTabs(page, 'Records', 'Calls');
      await captureScreen('plan-records-without-plan');
      await openSettingsRow(page, 'Subscription');
      await captureScreen('plan-subscription-without-plan');
    },
  },
  {
    name: 'settings',
    setup: { demoCase: { role: 'payer', planState: 'trial' } },
    async visitScreens(page, captureScreen) {
      await openTabs(page, 'Settings');
      await captureScreen('settings');
      await pressButton(page, /^Appearance/);
      await captureScreen('settings-appearance');
      await pressButton(page, 'Close');
      await pressButton(page, /^About/);
      await captureScreen('settings-about');
    },
  },
  {
    name: 'cases',
    setup: { demoCase: { role: 'payer' } },
    async visitScreens(page, captureScreen) {
      await openSettingsRow(page, 'Cases');
      await pressButton(page, 'Add a case');
      await pressControl(page, 'radio', 'I receive maintenance');
      await fillField(page, 'Child 1', 'Maximiliana');
      await fillField(page, 'Case name', LONG_NAME);
      await captureScreen('cases-new');
      await pressButton(page, 'Create case');
      await pressButton(page, /^Maximiliana/);
      await captureScreen('cases-actions');
      await pressButton(page, /^Archive/);
      await captureScreen('cases');
      await pressButton(page, /^Main case/);
      await pressButton(page, /^Edit details/);
      await pressButton(page, 'Remove child 2');
      await captureScreen('cases-editor');
      await pressButton(page, 'Save');
      await captureScreen('cases-remove-child');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Back');
      await pressButton(page, 'Discard');
      await pressButton(page, /^Main case/);
      await pressButton(page, /^Delete/);
      await pressButton(page, 'Delete this case');
      await captureScreen('cases-delete');
      await pressButton(page, 'Back');
      await pressButton(page, /^Maximiliana/);
      await pressButton(page, /^Switch to this case/);
      await pressButton(page, 'Back');
      await pressButton(page, /^Switch case/);
      await captureScreen('cases-switcher');
      await pressButton(page, 'Close');
      await captureScreen('cases-archived-in-use');
    },
  },
];
