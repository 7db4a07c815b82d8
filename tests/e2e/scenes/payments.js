import { previewThreeYearImport } from '../support/payments.js';
import {
  chooseFiles,
  completeFirstRun,
  fillField,
  getButton,
  getVisibleText,
  openTabs,
  pickDate,
  pressButton,
  pressControl,
} from '../support/preview.js';

function createFile(text) {
  return { name: 'statement.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

const OVERLAPPING_STATEMENT = [
  '02/01/2020,JO EXAMPLE-WORTHINGTON-FEATHERSTONEHAUGH SO,-400.00',
  '09/12/2026,JO EXAMPLE-WORTHINGTON-FEATHERSTONEHAUGH SO,-400.00',
  '08/01/2027,JO EXAMPLE-WORTHINGTON-FEATHERSTONEHAUGH 20-00-00 12345678,-200.00',
  '09/01/2027,SUPERMARKET VIS,-58.07',
  '10/01/2027,CORNER CAFE,',
].join('\n');

export const SCENES = [
  {
    name: 'payments list and editor',
    setup: { demoCase: { role: 'payer' } },
    async visitScreens(page, captureScreen) {
      await openTabs(page, 'Records', 'Payments');
      await captureScreen('payments-list');
      await pressButton(page, /^1 Jan 2027/);
      await captureScreen('payments-editor');
      await pressButton(page, 'Back');
      await pressButton(page, 'Select');
      await pressControl(page, 'checkbox', /^1 Jan 2027/);
      await captureScreen('payments-selecting');
      await pressButton(page, 'Mark as paid');
      await pressControl(page, 'radio', /^All on one date/);
      await captureScreen('payments-mark-paid');
      await pressButton(page, 'Close');
      await pressButton(page, 'Stop selecting');
      await pressButton(page, 'Add a payment');
      await fillField(page, 'Amount paid', '12,50');
      await pressButton(page, 'Save');
      await captureScreen('payments-editor-error');
      await fillField(page, 'Amount paid', '99,999.99');
      await pressButton(page, 'Save');
      await captureScreen('payments-credit-question');
      await pressButton(page, 'Keep as a credit');
      await getButton(page, 'Put the credit towards arrears').waitFor();
      await getButton(page, /^1 Dec 2026/).scrollIntoViewIfNeeded();
      await captureScreen('payments-credit');
    },
  },
  {
    name: 'payments tools',
    setup: { demoCase: { role: 'payer' } },
    async visitScreens(page, captureScreen) {
      await openTabs(page, 'Records', 'Payments');
      await pressButton(page, 'Schedule');
      await captureScreen('payments-schedule-sheet');
      await pressButton(page, /^Change the amount/);
      await pickDate(page, 'For payments due from', '2026-06-01');
      await captureScreen('payments-amount-change');
      await pressButton(page, 'Back');
      await pressButton(page, 'Discard');
      await pressButton(page, 'Bank statement');
      await chooseFiles(page, 'Choose a CSV file', createFile('%PDF-1.7'));
      await getVisibleText(page, /This is a PDF/).waitFor();
      await captureScreen('payments-bank-error');
      await chooseFiles(page, 'Choose a CSV file', createFile(OVERLAPPING_STATEMENT));
      await pressControl(page, 'checkbox', /^JO EXAMPLE/);
      await pressButton(page, /^Show transactions: JO/);
      await captureScreen('payments-bank-expanded');
      await pressButton(page, 'Preview 3 transactions');
      await captureScreen('payments-bank-warnings');
      await pressControl(page, 'checkbox', /^Replace £250.00/);
      await captureScreen('payments-bank-replace');
    },
  },
  {
    name: 'payments from an empty case',
    setup: { planState: 'active' },
    async visitScreens(page, captureScreen) {
      await completeFirstRun(page, { role: 'receiver' });
      await openTabs(page, 'Records', 'Payments');
      await captureScreen('payments-empty');
      await pressButton(page, 'Enter an opening balance');
      await captureScreen('payments-opening-balance');
      await pressButton(page, 'Back');
      await previewThreeYearImport(page, captureScreen);
      await captureScreen('payments-bank-preview');
      await pressButton(page, 'Save 34 transactions');
      await pressButton(page, 'Add a payment');
      await fillField(page, 'Amount received', '384');
      await getButton(page, /^Yes, change the amount due/).scrollIntoViewIfNeeded();
      await captureScreen('payments-fee-question');
      await pressControl(page, 'radio', 'Collect and Pay');
      await captureScreen('payments-fee');
    },
  },
  {
    name: 'payments when read-only',
    setup: { demoCase: { role: 'receiver', planState: 'expired' } },
    async visitScreens(page, captureScreen) {
      await openTabs(page, 'Records', 'Payments');
      await getButton(page, 'Bank statement').waitFor();
      await captureScreen('payments-read-only');
      await pressButton(page, /^1 Oct 2026/);
      await captureScreen('payments-editor-read-only');
    },
  },
];
