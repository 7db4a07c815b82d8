import { createPdfUpload, startDocument } from '../support/documents.js';
import { startPack, waitUntilPackReady } from '../support/pack.js';
import {
  completeFirstRun,
  fillField,
  getButton,
  openTabs,
  pickDate,
  pressButton,
  pressControl,
} from '../support/preview.js';

const STATEMENT = 'Ava and Leo stay with me every Wednesday and every other weekend.';
const LONG_TITLE =
  'Letter from Llanfairpwllgwyngyllgogerychwyrndrobwll Primary School about the half-term collections';

async function visitBuilder(page, captureScreen) {
  await openTabs(page, 'Case', 'Pack');
  await captureScreen('pack-empty');
  await pressButton(page, 'Start a pack');
  await captureScreen('pack-purpose');
  await pressControl(page, 'radio', /^Challenge a decision/);
  await fillField(page, 'Your statement', STATEMENT);
  await captureScreen('pack-statement');
  await pressButton(page, 'Choose what goes in');
  await captureScreen('pack-selection');
  await pressButton(page, /^Documents,/);
  await pressButton(page, 'Clear');
  await pressControl(page, 'checkbox', /^Annual review decision/);
  await captureScreen('pack-picker');
  await pressButton(page, 'Done');
  await pressButton(page, 'Check the index');
  await captureScreen('pack-index');
  await pressButton(page, /, D1$/);
  await captureScreen('pack-index-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Reorder');
  await captureScreen('pack-reorder');
  await pressButton(page, 'Done');
  await pressButton(page, 'Make the PDF');
  await waitUntilPackReady(page);
  await captureScreen('pack-ready');
  await pressButton(page, 'Read it first');
  await page.locator('canvas').first().waitFor();
  await captureScreen('pack-viewer');
  await pressButton(page, 'More');
  await captureScreen('pack-viewer-actions');
  await pressButton(page, /^Make a new version/);
  await getButton(page, 'Choose what goes in').waitFor();
  await pressButton(page, 'Back');
  await captureScreen('pack-list');
  await page.evaluate(() => globalThis.tallykeepDev.setPlanState('expired'));
  await openTabs(page, 'Case', 'Pack');
  await pressButton(page, 'Continue');
  await captureScreen('pack-read-only');
}

async function visitWarnings(page, captureScreen) {
  await startPack(page, {
    purpose: 'Appeal to a tribunal',
    statement: 'The children stay with me at 14 Sample Street, ZZ1 2ZZ.',
  });
  await pressControl(page, 'radio', 'Choose dates');
  await captureScreen('pack-dates');
  await pressButton(page, 'Check the index');
  await captureScreen('pack-contact-warning');
  await pressButton(page, 'Make the PDF');
  await captureScreen('pack-contact-question');
  // The first print job never finishes, and the later ones fail.
  await page.route('**/print', () => {});
  await pressButton(page, 'Make it anyway');
  await captureScreen('pack-progress');
  await pressButton(page, 'Cancel');
  await page.route('**/print', (route) => route.fulfill({ status: 500 }));
  await pressButton(page, 'Make the PDF');
  await pressButton(page, 'Make it anyway');
  await getButton(page, 'Try again').waitFor();
  await captureScreen('pack-failure');
}

async function visitEmptyCase(page, captureScreen) {
  await completeFirstRun(page);
  await startPack(page, { purpose: 'Show shared care' });
  await captureScreen('pack-selection-empty');
  await pressButton(page, /^Documents,/);
  await captureScreen('pack-picker-empty');
}

async function visitLongNames(page, captureScreen) {
  await completeFirstRun(page);
  await pressButton(page, /^Add payment/);
  await fillField(page, 'Amount due', '100000');
  await pressButton(page, 'Save');
  await startDocument(page, [await createPdfUpload()]);
  await getButton(page, 'Add pages').waitFor();
  await fillField(page, 'Title', LONG_TITLE);
  await pressControl(page, 'radio', 'Evidence');
  await pickDate(page, 'Date on the document', '2026-12-01');
  await pressButton(page, 'Save');
  await getButton(page, 'Edit document').waitFor();
  await pressButton(page, 'Back');
  await startPack(page, { purpose: 'Query payments or arrears' });
  await pressButton(page, /^Single payments,/);
  await pressButton(page, 'Select all');
  await pressButton(page, 'Done');
  await pressButton(page, 'Check the index');
  await captureScreen('pack-long-names');
  await pressButton(page, 'Reorder');
  await captureScreen('pack-long-names-reorder');
}

export const SCENES = [
  { name: 'pack builder', setup: { demoCase: { role: 'payer' } }, visitScreens: visitBuilder },
  { name: 'pack warnings', setup: { demoCase: { role: 'receiver' } }, visitScreens: visitWarnings },
  { name: 'pack of an empty case', setup: { planState: 'active' }, visitScreens: visitEmptyCase },
  { name: 'pack with long names', setup: { planState: 'active' }, visitScreens: visitLongNames },
];
