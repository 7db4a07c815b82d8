import {
  completeFirstRun,
  fillField,
  getButton,
  getControl,
  openTabs,
  pressButton,
  pressControl,
} from '../support/preview.js';
import {
  saveCall,
  saveReminder,
  setPromptOutcome,
  simulateBackgroundPeriod,
} from '../support/reminders.js';

export const SCENES = [
  {
    name: 'call log',
    setup: { demoCase: { role: 'payer' } },
    async visitScreens(page, captureScreen) {
      await getButton(page, /^Send the school letter/).scrollIntoViewIfNeeded();
      await captureScreen('home-coming-up');
      await openTabs(page, 'Records', 'Calls');
      await getButton(page, /^Caseworker 4471/)
        .first()
        .waitFor();
      await captureScreen('calls');
      await pressButton(page, /^Caseworker 4471/);
      await getButton(page, 'Save').waitFor();
      await captureScreen('call-editor');
      await pressButton(page, 'Back');
      await fillField(page, 'Search calls', 'zebra');
      await getControl(page, 'heading', 'No calls match').waitFor();
      await captureScreen('calls-no-match');
      await page.evaluate(() => globalThis.tallykeepDev.setPlanState('expired'));
      await openTabs(page, 'Records', 'Calls');
      await pressButton(page, /^Caseworker 4471/);
      await getControl(page, 'textbox', 'What was said').waitFor();
      await captureScreen('call-editor-read-only');
    },
  },
  {
    name: 'agenda',
    setup: { demoCase: { role: 'payer' } },
    async visitScreens(page, captureScreen) {
      await openTabs(page, 'Records', 'Reminders');
      await getButton(page, 'Allow notifications').waitFor();
      await captureScreen('reminders');
      await pressButton(page, /^Chase the call-back/);
      await getButton(page, 'Save').waitFor();
      await captureScreen('reminder-editor');
      await pressButton(page, 'Back');
      await pressControl(page, 'radio', 'Done');
      await getButton(page, /^Upload bank statements/).waitFor();
      await captureScreen('reminders-done');
      await page.evaluate(() => globalThis.tallykeepDev.adapters.notifier.setPermission('denied'));
      await pressButton(page, 'Add a reminder');
      await getButton(page, 'Open phone settings').scrollIntoViewIfNeeded();
      await captureScreen('reminder-editor-denied');
      await pressButton(page, 'Link a record');
      await getButton(page, 'Show older').waitFor();
      await captureScreen('reminder-link-picker');
    },
  },
  {
    name: 'first calls and reminders',
    setup: { planState: 'active' },
    async visitScreens(page, captureScreen) {
      await page.evaluate(() => {
        globalThis.tallykeepDev.adapters.notifier.hasExactAlarmSetting = true;
      });
      await completeFirstRun(page);
      await openTabs(page, 'Records', 'Reminders');
      await getControl(page, 'heading', 'No reminders yet').waitFor();
      await captureScreen('reminders-empty');
      await openTabs(page, 'Calls');
      await getControl(page, 'heading', 'No calls yet').waitFor();
      await captureScreen('calls-empty');
      await pressButton(page, 'Add a call');
      await pressButton(page, 'Save');
      await captureScreen('call-editor-errors');
      await saveCall(page, {
        staffName: 'Alexandria Featherstonehaugh-Cholmondeley, senior caseworker 4471',
        summary: 'Promised a breakdown of the arrears within two weeks.',
        needsFollowUp: true,
      });
      await openTabs(page, 'Reminders');
      await pressButton(page, 'Add a reminder');
      await saveReminder(page, { title: 'Ring the school', day: '2027-01-11', time: '10:15' });
      await getButton(page, /^Ring the school/).waitFor();
      await simulateBackgroundPeriod(page);
      await captureScreen('reminders-overdue');
      await pressButton(page, 'Notification settings');
      await captureScreen('notification-settings');
    },
  },
  {
    name: 'lock',
    async visitScreens(page, captureScreen) {
      await pressButton(page, 'Get started');
      await pressButton(page, 'I understand and accept');
      await captureScreen('onboarding-lock');
      await pressButton(page, 'Turn on the lock');
      await getButton(page, 'Create case').waitFor();
      await page.evaluate(() => globalThis.tallykeepDev.loadDemoCase({ role: 'payer' }));
      await openTabs(page, 'Settings');
      await pressButton(page, /^App lock/);
      await captureScreen('lock-settings');
      await setPromptOutcome(page, 'lockout');
      await simulateBackgroundPeriod(page);
      await captureScreen('lock-screen');
    },
  },
];
