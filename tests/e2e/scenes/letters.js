import {
  fillField,
  getButton,
  getControl,
  openTabs,
  pickDate,
  pressButton,
  completeFirstRun,
} from '../support/preview.js';

const LONG_NAME = 'Alexandria Featherstonehaugh-Cholmondeley of Llanfairpwllgwyngyll';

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
      await getControl(page, 'textbox', 'Your address').scrollIntoViewIfNeeded();
      await captureScreen('letter-sender');
      await pressButton(page, 'Back');
      await openTabs(page, 'Settings');
      await pressButton(page, /^Your details/);
      await captureScreen('profile');
      await fillField(page, 'Your full name', LONG_NAME);
      await fillField(page, 'Email', 'alex.example.com');
      await pressButton(page, 'Save');
      await captureScreen('profile-errors');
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
      await pressButton(page, 'Move back to drafts');
      await captureScreen('letter-mark-unsent');
    },
  },
  {
    name: 'editing a complaint',
    setup: { demoCase: { role: 'receiver' } },
    async visitScreens(page, captureScreen) {
      await openTabs(page, 'Case', 'Letters');
      await pressButton(page, 'Write a letter');
      await pressButton(page, /^Complaint, Delay/);
      await pressButton(page, 'Add a call from your log');
      await captureScreen('letter-quote-call');
      await pressButton(page, /\d\d:\d\d/);
      await fillField(page, 'How has it affected you?', 'I am owed £100,000.00.');
      await fillField(page, 'What would put it right?', 'An apology.');
      await pressButton(page, 'Read the letter');
      await fillField(page, 'Letter text', 'Dear Sir or Madam,\n\nI am owed £100,000.00.');
      await pressButton(page, 'Change your answers or address');
      await fillField(page, 'Your full name', LONG_NAME);
      await pressButton(page, 'Read the letter');
      await getButton(page, 'Keep my text').waitFor();
      await captureScreen('letter-outdated');
    },
  },
  {
    name: 'letters with an expired plan',
    setup: { demoCase: { role: 'receiver', planState: 'expired' } },
    async visitScreens(page, captureScreen) {
      await openTabs(page, 'Case', 'Letters');
      await pressButton(page, /^Arrears query,/);
      await captureScreen('letter-read-only');
    },
  },
];
