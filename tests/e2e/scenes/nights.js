import { applyUsualPattern, longPressDay, pressDay } from '../support/nights.js';
import {
  completeFirstRun,
  fillField,
  getButton,
  openTabs,
  pickDate,
  pressButton,
  pressControl,
} from '../support/preview.js';

function restartAppAt(page, time) {
  return page.evaluate((nextTime) => {
    globalThis.tallykeepDev.adapters.clock.setTime(nextTime);
    return globalThis.tallykeepDev.setPlanState('active');
  }, time);
}

export const SCENES = [
  {
    name: 'nights of a payer',
    setup: { demoCase: { role: 'payer' } },
    async visitScreens(page, captureScreen) {
      await openTabs(page, 'Case', 'Timeline');
      await getButton(page, /^£400.00 due/)
        .first()
        .waitFor();
      await captureScreen('timeline');
      await openTabs(page, 'Records');
      await getButton(page, /^Mon 4 Jan/).waitFor();
      await captureScreen('nights-month');
      await longPressDay(page, 'Mon 4 Jan');
      await pressDay(page, 'Thu 7 Jan');
      await captureScreen('nights-selection');
      await pressDay(page, 'Mon 4 Jan');
      await pressButton(page, 'Note or details');
      await captureScreen('nights-sheet');
      await pressButton(page, 'Close');
      await pressButton(page, 'Cancel selection');
      await pressButton(page, 'Year view');
      await captureScreen('nights-year');
      await pressButton(page, 'Back');
      await pressDay(page, 'Wed 6 Jan');
      await longPressDay(page, 'Wed 6 Jan');
      await pressButton(page, 'Note or details');
      await pressControl(page, 'radio', "Planned but didn't happen");
      await fillField(page, 'Note', 'Cancelled by text that afternoon.');
      await pressButton(page, 'Save');
      await captureScreen('nights-missed');
      await restartAppAt(page, '2027-01-25T10:00:00Z');
      await captureScreen('home-planned-nights');
      await pressButton(page, 'Review');
      await pressControl(page, 'checkbox', /^Wed 20 Jan/);
      await captureScreen('nights-planned-review');
    },
  },
  {
    name: 'nights of a new receiver whose children differ',
    setup: { planState: 'trial' },
    async visitScreens(page, captureScreen) {
      const childNames = ['Ava', 'Maximilian-Alexander Featherstonehaugh'];
      await completeFirstRun(page, { role: 'receiver', childNames });
      await openTabs(page, 'Case', 'Timeline');
      await captureScreen('timeline-empty');
      await openTabs(page, 'Records');
      await captureScreen('nights-empty');
      await pressButton(page, 'Usual pattern');
      await captureScreen('nights-pattern');
      await pickDate(page, 'To', '2027-03-31');
      await page.getByText(/nights to add/).scrollIntoViewIfNeeded();
      await captureScreen('nights-pattern-preview');
      await pressControl(page, 'radio', 'Custom');
      await pressButton(page, 'Add nights');
      await captureScreen('nights-pattern-error');
      await pressControl(page, 'radio', 'One night a week');
      await pressButton(page, /^Add \d+ nights/);
      await applyUsualPattern(page, 'Alternate weekends', ['Ava']);
      await getButton(page, /^In the last 365 days/).scrollIntoViewIfNeeded();
      await captureScreen('nights-children-differ');
      await pressDay(page, 'Fri 8 Jan');
      await captureScreen('nights-sheet-children');
      await pressButton(page, 'Close');
      await openTabs(page, 'Home');
      await captureScreen('home-children-differ');
      await openTabs(page, 'Case');
      await pressControl(page, 'radio', 'Nights');
      await captureScreen('timeline-band-changes');
      await openTabs(page, 'Home');
      await pressButton(page, 'Add payment');
      await pickDate(page, 'Date due', '2027-01-04');
      await fillField(page, 'Amount due', '100,000');
      await pressButton(page, 'Save');
      await openTabs(page, 'Case');
      await pressControl(page, 'radio', 'Payments');
      await captureScreen('timeline-largest-amount');
      await openTabs(page, 'Records', 'Reminders');
      await captureScreen('reminders-largest-amount');
    },
  },
  {
    name: 'nights with an expired plan',
    setup: { demoCase: { role: 'receiver', planState: 'expired' } },
    async visitScreens(page, captureScreen) {
      await openTabs(page, 'Records');
      await pickDate(page, 'In the last 365 days', '2026-06-30');
      await captureScreen('nights-read-only');
      await pressButton(page, 'Previous month');
      await pressButton(page, /has a note$/);
      await captureScreen('nights-sheet-read-only');
    },
  },
];
