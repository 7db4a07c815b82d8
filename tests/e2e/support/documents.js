import { PDFDocument } from '@cantoo/pdf-lib';
import { createTextPdf } from '../../../dev/demo/createTextPdf.js';
import {
  chooseFiles,
  getButton,
  openTabs,
  pickDate,
  pressButton,
  pressControl,
} from './preview.js';

/** Returns a PDF for `chooseFiles`. */
export async function createPdfUpload({ name = 'decision.pdf', password } = {}) {
  const pdf = await PDFDocument.load(
    await createTextPdf([
      'Sample letter',
      'We have reviewed your child maintenance.',
      'The amount is now £92.31 a week. If you think this is wrong, tell us within 30 days.',
    ]),
  );
  if (password) {
    pdf.encrypt({ userPassword: password, ownerPassword: 'owner' });
  }
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}

/** Opens the document form with `files` (see `chooseFiles`), from any tab. */
export async function startDocument(page, files) {
  await openTabs(page, 'Case', 'Documents');
  await pressButton(page, 'Add a document');
  await chooseFiles(page, /^Choose files/, files);
}

/** Fills the open document form as a decision, once its files have been added. */
export async function fillDecision(page, { letterDate, decisionType = 'Annual review' }) {
  await getButton(page, 'Add pages').waitFor();
  await pressControl(page, 'radio', 'Decision');
  await pressControl(page, 'radio', decisionType);
  await pickDate(page, 'Date on the document', letterDate);
}

/** Adds a decision's PDF, and ends on that document's screen. */
export async function addDecision(page, options) {
  await startDocument(page, [await createPdfUpload()]);
  await fillDecision(page, options);
  await pressButton(page, 'Save');
  await getButton(page, 'Edit document').waitFor();
}

/** Waits until the PDF viewer has drawn a page. */
export function waitForPdfPage(page) {
  return page.locator('[role="document"] canvas').first().waitFor();
}
