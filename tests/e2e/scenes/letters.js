import {
  fillField,
  getButton,
  openTabs,
  pickDate,
  pressButton,
  completeFirstRun,
} from '../support/preview.js';

export const SCENES = [
  {
    name: 'a first letter',
    setup: { planState: 'active' },
    async visitScreens(page, captureScreen) {
      await completeFirstRun(page);
      await openTabs(page, 'Case', 'Letters');
      await captureScreen('letters-empty');
      await pressButton(page, 'Write a letter');
      await captureScreen('letters-templates');
      await pressButton(page, /^Mandatory reconsideration request,/);
      await pickDate(page, 'Date on the decision letter', '2026-11-02');
      await pressButton(page, 'Read the letter');
      await captureScreen('letter-late-with-errors');
    },
  },
  {
    name: 'challenging a decision',
    setup: { demoCase: { role: 'payer' } },
    async visitScreens(page, captureScreen) {
      await openTabs(page, 'Case', 'Letters');
      await captureScreen('letters-list');
      await pressButton(page, 'Write a letter');
      await pressButton(page, /^Mandatory reconsideration request, Ask/);
      await getButton(page, 'A different decision').waitFor();
      await captureScreen('letter-choose-decision');
      await pressButton(page, /^Annual review decision,/);
      await fillField(
        page,
        'What is wrong with the decision?',
        'It uses one night a week. The children stay with me on more than 104 nights a year.',
      );
      await captureScreen('letter-details');
      await pressButton(page, 'Read the letter');
      await getButton(page, 'Mark as sent').waitFor();
      await captureScreen('letter-text');
      await pressButton(page, 'Mark as sent');
      await captureScreen('letter-mark-sent');
      await pressButton(page, 'Save');
      await page.getByText('Sent on').waitFor();
      await captureScreen('letter-sent');
    },
  },
];
