// Three whole jobs, each from a fresh install to the files that the parent sends.
import { makeFirstBackup, restoreAtFirstRun } from './support/backup.js';
import { addDecision } from './support/documents.js';
import { applyUsualPattern } from './support/nights.js';
import { finishPack, readPageTexts, startPack } from './support/pack.js';
import { importThreeYearsOfPayments } from './support/payments.js';
import { startFreeTrial } from './support/plan.js';
import {
  completeFirstRun,
  createFirstCase,
  fillField,
  getButton,
  getVisibleText,
  openTabs,
  pressButton,
  receiveSharedFile,
} from './support/preview.js';
import { setPromptOutcome, simulateBackgroundPeriod } from './support/reminders.js';
import { setUpBrowser } from './support/setUpBrowser.js';
import { enterIncome, openTool } from './support/tools.js';

const openPreview = setUpBrowser();

const PASSPHRASE = 'plum kettle window';

function readText({ path }) {
  return readPageTexts(path).join(' ').replace(/\s+/g, ' ');
}

async function fillSender(page) {
  await fillField(page, 'Case reference', '121000000001');
  await fillField(page, 'Your full name', 'Alex Example');
  await fillField(page, 'Your address', '14 Sample Street\nExampleton');
  await fillField(page, 'Postcode', 'ZZ1 2ZZ');
}

/** Goes from a letter's answers to its shared PDF, marks it as sent and returns the PDF's text. */
async function sendLetter(page) {
  await fillSender(page);
  await pressButton(page, 'Read the letter');
  const letterText = readText(await receiveSharedFile(page, 'Share PDF'));
  await pressButton(page, 'Mark as sent');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Sent on Mon 11 Jan 2027').waitFor();
  await pressButton(page, 'Back');
  return letterText;
}

test('a paying parent with two patterns checks the amount and sends a shared-care pack', async () => {
  const page = await openPreview();
  await completeFirstRun(page, { childNames: ['Ava', 'Leo'] });
  await openTabs(page, 'Records');
  await startFreeTrial(page);
  await applyUsualPattern(page, 'Every weekend', ['Leo']);
  await applyUsualPattern(page, 'Alternate weekends', ['Ava']);

  await openTool(page, 'Calculator');
  await enterIncome(page, '500');
  await pressButton(page, /^Use my logged nights/);
  // 16% of £500 is £80. The average of 2/7 and 1/7 is 3/14, which leaves £62.86.
  await getVisibleText(page, '£62.86 a week').waitFor();
  await pressButton(page, 'Back');
  await startPack(page, { purpose: 'Show shared care', statement: 'Both children stay with me.' });
  const packText = readText(await finishPack(page));

  expect(packText).toMatch(/Ava.{0,60}104.{0,40}2\/7/);
  expect(packText).toMatch(/Leo.{0,60}52.{0,40}1\/7/);
});

test('a receiving parent imports three years of payments, and sends an arrears query and a pack', async () => {
  const page = await openPreview();
  await completeFirstRun(page, { role: 'receiver' });
  await openTabs(page, 'Records', 'Payments');
  await startFreeTrial(page);
  await importThreeYearsOfPayments(page);

  await openTabs(page, 'Case', 'Letters');
  await pressButton(page, 'Write a letter');
  await pressButton(page, /^Arrears query,/);
  const letterText = await sendLetter(page);
  await startPack(page, {
    purpose: 'Query payments or arrears',
    statement: 'Two payments are short.',
  });
  const packText = readText(await finishPack(page));

  // 36 payments of £400, less one missed payment and one that was £150 short.
  expect(letterText).toContain(
    'Total due: £14,400.00 • Total I received: £13,850.00 • Balance at the end: £550.00 owing',
  );
  expect(packText).toMatch(/Arrears.{0,80}£550\.00/);
});

test('a parent afraid of being found locks the app, challenges a decision and moves to a new install', async () => {
  const page = await openPreview();
  for (const buttonName of ['Get started', 'I understand and accept', 'Turn on the lock']) {
    await pressButton(page, buttonName);
  }
  await createFirstCase(page, { role: 'receiver', childNames: ['Mia'] });
  await openTabs(page, 'Case');
  await startFreeTrial(page);
  await addDecision(page, { letterDate: '2027-01-04' });
  await pressButton(page, 'Draft a challenge');
  await fillField(
    page,
    'What is wrong with the decision?',
    'It counts nights that did not happen.',
  );

  await setPromptOutcome(page, 'cancelled');
  await simulateBackgroundPeriod(page);
  await getButton(page, 'Unlock').waitFor();
  await setPromptOutcome(page, 'success');
  await pressButton(page, 'Unlock');

  const letterText = await sendLetter(page);
  await pressButton(page, 'Back');
  await startPack(page, { purpose: 'Challenge a decision', statement: 'The nights are wrong.' });
  const packText = readText(await finishPack(page));
  await pressButton(page, 'Back');
  const backup = await makeFirstBackup(page, PASSPHRASE);
  const newPage = await openPreview({ planState: 'trial' });
  await restoreAtFirstRun(newPage, backup.path, PASSPHRASE);
  await openTabs(newPage, 'Case', 'Letters');
  await pressButton(newPage, /^Mandatory reconsideration request, Sent/);
  const restoredLetterText = readText(await receiveSharedFile(newPage, 'Share PDF'));

  expect(letterText).toContain('mandatory reconsideration of your decision dated 4 January 2027');
  expect(packText).toContain('It counts nights that did not happen.');
  expect(packText).not.toMatch(/Sample Street|Exampleton|ZZ1/);
  expect(restoredLetterText).toBe(letterText);
});
