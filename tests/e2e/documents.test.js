import { readFileSync } from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import { addDecision, waitForPdfPage } from './support/documents.js';
import {
  completeFirstRun,
  fillField,
  getButton,
  openTabs,
  pressButton,
  receiveSharedFile,
} from './support/preview.js';
import { setUpBrowser } from './support/setUpBrowser.js';

const openPreview = setUpBrowser();

async function openWithDecision(options) {
  const page = await openPreview({ planState: 'active', ...options });
  await completeFirstRun(page);
  await addDecision(page, { letterDate: '2027-01-04' });
  return page;
}

test("a decision's PDF leads to its deadline on Home and an exported reconsideration letter", async () => {
  const page = await openWithDecision();

  await pressButton(page, 'Back');
  await openTabs(page, 'Home');
  await pressButton(page, /^Challenge the decision, .*By Wed 3 Feb, 23 days left/);
  await pressButton(page, 'Draft a challenge');
  await fillField(page, 'What is wrong with the decision?', 'It leaves out the nights with me.');
  await fillField(page, 'Your full name', 'Alex Morgan');
  await fillField(page, 'Your address', '1 High Street\nLeeds');
  await fillField(page, 'Postcode', 'LS1 1AA');
  await fillField(page, 'Case reference', '121000000001');
  await pressButton(page, 'Read the letter');
  await getButton(page, 'Share PDF').waitFor();
  const [printRequest, sharedFile] = await Promise.all([
    page.waitForRequest('**/print'),
    receiveSharedFile(page, 'Share PDF'),
  ]);

  expect(printRequest.postData()).toContain('4 January 2027');
  expect((await PDFDocument.load(readFileSync(sharedFile.path))).getPageCount()).toBeGreaterThan(0);
});

test('reading a PDF makes no request outside the preview', async () => {
  const origins = new Set();
  const page = await openWithDecision({
    onPageCreated: (newPage) =>
      newPage.on('request', (request) => origins.add(new URL(request.url()).origin)),
  });

  await pressButton(page, 'Read the PDF');
  await waitForPdfPage(page);

  expect([...origins]).toEqual([new URL(page.url()).origin]);
});
