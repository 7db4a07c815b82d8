import {
  addDecision,
  createPdfUpload,
  fillDecision,
  startDocument,
  waitForPdfPage,
} from '../support/documents.js';
import {
  completeFirstRun,
  fillField,
  getButton,
  getControl,
  getVisibleText,
  openTabs,
  pickDate,
  pressButton,
  pressControl,
} from '../support/preview.js';

const LONG_TITLE =
  'Letter from the head teacher about who collects the children on Wednesdays and alternate Fridays';

function scrollTo(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'end' }));
}

function configureCamera(page, settings) {
  return page.evaluate(
    (values) => void Object.assign(globalThis.tallykeepDev.adapters.camera, values),
    settings,
  );
}

export const SCENES = [
  {
    name: 'photographing a decision',
    setup: { planState: 'active' },
    async visitScreens(page, captureScreen) {
      await completeFirstRun(page);
      await openTabs(page, 'Case');
      await captureScreen('documents-empty');
      await pressButton(page, 'Add a document');
      await configureCamera(page, { willGrantPermission: false });
      await pressButton(page, /^Take photos/);
      await captureScreen('documents-camera-denied');
      await configureCamera(page, { willGrantPermission: true });
      await pressButton(page, /^Take photos/);
      await pressButton(page, 'Take photo');
      await pressButton(page, 'Take photo');
      await getVisibleText(page, '2 pages taken').waitFor();
      await captureScreen('documents-camera');
      await pressButton(page, 'Done');
      await fillDecision(page, { letterDate: '2027-01-04' });
      await scrollTo(getButton(page, 'Photo, Page 1'));
      await captureScreen('document-editor');
      await scrollTo(getControl(page, 'textbox', 'Title'));
      await captureScreen('document-editor-deadline');
      await pressButton(page, 'Photo, Page 2');
      await captureScreen('document-page-actions');
      await pressButton(page, 'Close');
      await pressButton(page, 'Save');
      await getButton(page, /^Next reminder/).waitFor();
      await captureScreen('document-decision');
      await pressButton(page, 'Photo, Page 1');
      await waitForPdfPage(page);
      await captureScreen('document-viewer');
    },
  },
  {
    name: 'decision stages',
    setup: { demoCase: { role: 'payer' } },
    async visitScreens(page, captureScreen) {
      await addDecision(page, { letterDate: '2026-11-20', decisionType: 'Shared care' });
      await captureScreen('document-deadline-passed');
      await pressButton(page, 'Update stage');
      await pressControl(page, 'radio', 'Notice received');
      await pickDate(page, 'Date on the notice', '2027-01-14');
      await captureScreen('document-stage-future-date');
      await pressControl(page, 'radio', 'Reconsideration requested');
      await pressButton(page, 'Save');
      await getButton(page, 'Update stage').waitFor();
      await captureScreen('document-awaiting-notice');
      await pressButton(page, 'Back');
      await captureScreen('documents-list');
      await fillField(page, 'Search documents', 'passport');
      await captureScreen('documents-no-match');
    },
  },
  {
    name: 'refused and protected files',
    setup: { demoCase: { role: 'receiver' } },
    async visitScreens(page, captureScreen) {
      const { buffer, ...upload } = await createPdfUpload({ name: 'school letter.pdf' });
      await startDocument(page, [
        { ...upload, buffer: buffer.subarray(0, 400) },
        await createPdfUpload({ name: 'statement.pdf', password: 'secret' }),
      ]);
      await page.getByLabel('Password', { exact: true }).fill('wrong');
      await pressButton(page, 'Open PDF');
      await getVisibleText(page, "That password didn't open it").waitFor();
      await captureScreen('document-password');
      await page.getByLabel('Password', { exact: true }).fill('secret');
      await pressButton(page, 'Open PDF');
      await getButton(page, 'Add pages').waitFor();
      await pressButton(page, 'Save');
      await captureScreen('document-editor-errors');
      await pressControl(page, 'radio', 'Evidence');
      await pickDate(page, 'Date on the document', '2027-01-05');
      await fillField(page, 'Title', LONG_TITLE);
      await fillField(page, 'Note', 'Confirms the days that I collect them.');
      await pressButton(page, 'Save');
      await getButton(page, 'Edit document').waitFor();
      await waitForPdfPage(page);
      await captureScreen('document-evidence');
    },
  },
  {
    name: 'documents with an expired plan',
    setup: { demoCase: { role: 'payer', planState: 'expired' } },
    async visitScreens(page, captureScreen) {
      await openTabs(page, 'Case');
      await pressButton(page, /^Annual review decision/);
      await captureScreen('document-read-only');
    },
  },
];
