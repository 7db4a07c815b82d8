import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { finishPack, readPageTexts, startPack } from './support/pack.js';
import { pressButton, pressControl } from './support/preview.js';
import { setUpBrowser } from './support/setUpBrowser.js';

const openPreview = setUpBrowser();

function readIndexRows(pageTexts) {
  const indexText = pageTexts.filter((text) => /^\s*Index/.test(text)).join('\n');
  return [...indexText.matchAll(/^ *([A-Z]\d*) {2,}(.+?) {2,}.* (\d+)$/gm)].map(
    ([, reference, title, pageNumber]) => ({ reference, title, pageNumber: Number(pageNumber) }),
  );
}

async function readLinkedPageNumbers(pdfPath) {
  const pdf = await PDFDocument.load(new Uint8Array(readFileSync(pdfPath)));
  const pageRefs = pdf.getPages().map(({ ref }) => ref);
  return pdf
    .getPages()
    .flatMap(({ node }) => node.Annots()?.asArray() ?? [])
    .map((ref) => pageRefs.indexOf(pdf.context.lookup(ref).lookup(PDFName.of('Dest')).get(0)) + 1);
}

test('acceptance check 8: a pack of 3 items has a cover, the statement, an index of 3 and the items in order', async () => {
  const page = await openPreview({ demoCase: { role: 'payer' } });
  await startPack(page, { purpose: 'Something else', statement: 'Siân Tŷ Łukasz wrote <b>&.' });

  const pageTexts = readPageTexts((await finishPack(page)).path);

  const rows = readIndexRows(pageTexts);
  expect(pageTexts[0]).toMatch(/Child maintenance records.*Prepared by +Alex Example/s);
  expect(pageTexts[1]).toMatch(/1\. +Siân Tŷ Łukasz wrote <b>&\./);
  expect(rows.map(({ title }) => title)).toEqual([
    'Nights of shared care',
    'Payments and arrears',
    'Calls to the service',
  ]);
  expect(rows.map(({ pageNumber }) => pageTexts[pageNumber - 1])).toEqual(
    rows.map(({ reference, title }) => expect.stringMatching(`^\\s*Item ${reference}\\s+${title}`)),
  );
});

describe('a pack of the whole demo case', () => {
  let pdfPath;
  let pageTexts;

  beforeAll(async () => {
    const page = await openPreview({ demoCase: { role: 'receiver' } });
    await startPack(page, { purpose: 'Appeal to a tribunal' });
    await pressControl(page, 'radio', 'All time');
    for (const name of [/^Documents,/, /^Single calls,/]) {
      await pressButton(page, name);
      await pressButton(page, 'Select all');
      await pressButton(page, 'Done');
    }
    const sharedFile = await finishPack(page);
    pdfPath = path.join(mkdtempSync(path.join(os.tmpdir(), 'tallykeep-')), 'pack.pdf');
    // Playwright deletes a download when its browser context closes.
    copyFileSync(sharedFile.path, pdfPath);
    pageTexts = readPageTexts(pdfPath);
  });

  afterAll(() => rmSync(path.dirname(pdfPath), { recursive: true }));

  test('passes qpdf --check', () => {
    expect(execFileSync('qpdf', ['--check', pdfPath], { encoding: 'utf8' })).toContain(
      'No syntax or stream encoding errors',
    );
  });

  test('gives each index entry the number of its first page', () => {
    const rows = readIndexRows(pageTexts);
    const findFirstPageNumber = ({ reference }) =>
      pageTexts.findIndex((text) => text.includes(`Item ${reference} ·`)) + 1;

    // Four schedules, 30 documents and 40 calls.
    expect(rows).toHaveLength(74);
    expect(rows.map(({ pageNumber }) => pageNumber)).toEqual(rows.map(findFirstPageNumber));
  });

  test('links each index entry to the page that it names', async () => {
    expect(await readLinkedPageNumbers(pdfPath)).toEqual(
      readIndexRows(pageTexts).map(({ pageNumber }) => pageNumber),
    );
  });

  test('numbers every page by its position in the file', () => {
    pageTexts.forEach((text, index) =>
      expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`),
    );
  });

  test('repeats the headings of the payment table on each of its pages', () => {
    const ledgerPages = pageTexts.filter((text) => /Amount due +£/.test(text));

    expect(ledgerPages.length).toBeGreaterThan(1);
    ledgerPages.forEach((text) => expect(text).toMatch(/Date +Entry +Due +Paid/));
  });
});
