import { degrees, PDFName, PDFString } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { createTextPdf } from '../../dev/demo/createTextPdf.js';
import {
  addCallItem,
  addDocumentItem,
  addPaymentItem,
  createEditedPdf,
} from '../support/packFixtures.js';
import { buildAndReadPack } from '../support/readPackPdf.js';
import { createContextWithCase } from '../support/testContext.js';

// The cover, the statement and the index come first.
const FIRST_ITEM_INDEX = 3;

async function buildWithAttachment(bytes, options) {
  const fixture = await createContextWithCase();
  const itemRefs = [await addDocumentItem(fixture, 'Attachment', { bytes, ...options })];
  return buildAndReadPack(fixture, { itemRefs });
}

function addBoxAnnotation(page, rect) {
  const { context } = page.doc;
  page.node.addAnnot(context.register(context.obj({ Subtype: 'Square', Rect: rect, IC: [0] })));
}

test('acceptance check 8: a pack of 3 items has a cover, the statement, an index of 3 and the items in order', async () => {
  const fixture = await createContextWithCase();
  const itemRefs = [
    await addDocumentItem(fixture, 'School letter'),
    await addPaymentItem(fixture, '2026-12-01'),
    await addCallItem(fixture, 'They promised a call-back.'),
  ];

  const { pageTexts, indexRows } = await buildAndReadPack(fixture, {
    statement: 'My own words.',
    itemRefs,
  });

  expect(indexRows.map(({ pageNumber }) => pageNumber)).toEqual([4, 5, 6]);
  expect(pageTexts).toEqual(
    [
      'Child maintenance records',
      'My own words.',
      'Index',
      'Content of School letter',
      'Amount due £400.00',
      'They promised a call-back.',
    ].map((text) => expect.stringContaining(text)),
  );
});

describe('a pack whose index runs to several pages', () => {
  const DOCUMENT_COUNT = 45;
  let result;

  beforeAll(async () => {
    const fixture = await createContextWithCase();
    const itemRefs = [];
    for (let index = 0; index < DOCUMENT_COUNT; index += 1) {
      const fillerLines = Array((index % 3) * 42).fill('More');
      const bytes = await createTextPdf([`Start of Paper ${index}.`, ...fillerLines]);
      itemRefs.push(await addDocumentItem(fixture, `Paper ${index}`, { bytes }));
    }
    const statement = Array(100).fill('A paragraph.').join('\n');
    result = await buildAndReadPack(fixture, { statement, itemRefs });
  });

  test('lists every item', () => {
    expect([result.indexPageCount, result.indexRows.length]).toEqual([3, DOCUMENT_COUNT]);
  });

  test('gives each item the number of the page on which it starts', () => {
    for (const { title, pageNumber } of result.indexRows) {
      expect(result.pageTexts[pageNumber - 1]).toContain(`Start of ${title}.`);
    }
  });

  test('links each row to the page that it names', () => {
    expect(result.indexRows.filter((row) => row.linkedPageNumber !== row.pageNumber)).toEqual([]);
  });

  test('has a matching bookmark for each row', () => {
    expect(result.bookmarks.slice(FIRST_ITEM_INDEX)).toEqual(
      result.indexRows.map(({ reference, title, pageNumber }) => ({
        title: `${reference}. ${title}`,
        pageNumber,
      })),
    );
  });

  test('numbers every page by its position in the file', () => {
    result.pageTexts.forEach((text, index) =>
      expect(text).toContain(`Page ${index + 1} of ${result.pageTexts.length}`),
    );
  });

  test('stores the true page count and size', () => {
    expect(result.pack).toMatchObject({
      pageCount: result.pageTexts.length,
      sizeBytes: result.bytes.length,
    });
  });
});

test('the cover, the statement and short records share one print job', async () => {
  const fixture = await createContextWithCase();
  const itemRefs = [await addCallItem(fixture, 'First'), await addCallItem(fixture, 'Second')];

  await buildAndReadPack(fixture, { itemRefs });

  expect(fixture.context.printer.printedHtml).toHaveLength(1);
});

test('page numbers stay true when a record that looked short takes two pages', async () => {
  const fixture = await createContextWithCase();
  const receipts = Array(50).fill(['2026-12-02', 100]);
  const itemRefs = [
    await addPaymentItem(fixture, '2026-12-01', receipts),
    await addCallItem(fixture, 'After the long payment.'),
  ];

  const { pageTexts, indexRows } = await buildAndReadPack(fixture, { itemRefs });

  expect(indexRows[1].pageNumber).toBeGreaterThan(indexRows[0].pageNumber + 1);
  expect(pageTexts[indexRows[1].pageNumber - 1]).toContain('After the long payment.');
});

test('table headings are on every page, although the printer repeats none', async () => {
  const fixture = await createContextWithCase();
  await addPaymentItem(fixture, '2026-12-01', Array(60).fill(['2026-12-02', 100]));

  const { pageTexts } = await buildAndReadPack(fixture, { itemRefs: [{ type: 'payments' }] });

  const headingCounts = pageTexts
    .slice(FIRST_ITEM_INDEX)
    .map((text) => text.split('Date Entry Due Paid Days late Balance Recorded').length - 1);
  expect(headingCounts).toEqual([1, 1, 1, 1]);
});

test('a title outside the standard font is printed by the web view', async () => {
  const fixture = await createContextWithCase();
  const itemRefs = [await addDocumentItem(fixture, 'Siân Tŷ Łukasz')];

  await buildAndReadPack(fixture, { itemRefs });

  expect(fixture.context.printer.printedHtml.at(-1)).toContain('>Siân Tŷ Łukasz</text>');
});

test.each([
  [0, '1 0 0 1'],
  [90, '0 1 -1 0'],
  [180, '-1 0 0 -1'],
  [270, '0 -1 1 0'],
])(
  'a page rotated by %i degrees keeps that rotation, and its footer is turned upright',
  async (angle, matrix) => {
    const bytes = await createEditedPdf((page) => page.setRotation(degrees(angle)));

    const { pdf, readOperators } = await buildWithAttachment(bytes);

    expect(pdf.getPage(FIRST_ITEM_INDEX).getRotation().angle).toBe(angle);
    expect(readOperators(FIRST_ITEM_INDEX)).toMatch(new RegExp(`^q\\n${matrix} `));
  },
);

test('a cropped landscape page becomes landscape A4', async () => {
  const bytes = await createEditedPdf((page) => page.setCropBox(50, 600, 300, 200));

  const { pdf } = await buildWithAttachment(bytes);

  expect(pdf.getPage(FIRST_ITEM_INDEX).getCropBox()).toMatchObject({ width: 842, height: 595 });
});

test('a box drawn over an attached page is scaled with the page', async () => {
  const bytes = await createEditedPdf((page) => addBoxAnnotation(page, [0, 0, 595, 842]));

  const { pdf } = await buildWithAttachment(bytes);

  const annotation = pdf.getPage(FIRST_ITEM_INDEX).node.Annots().lookup(0);
  // 842 points less a 36-point margin at each end.
  expect(annotation.lookup(PDFName.of('Rect')).asRectangle().height).toBeCloseTo(770);
});

test.each([
  ['an annotation that a crop hides', { Subtype: 'FreeText', Rect: [10, 10, 40, 40] }],
  ['an annotation marked as hidden', { Subtype: 'FreeText', Rect: [90, 90, 140, 140], F: 2 }],
  ['the pop-up comment of a box', { Subtype: 'Square', Rect: [90, 90, 140, 140] }],
])('%s is nowhere in the file', async (name, entries) => {
  const source = await createEditedPdf((page) => {
    const { context } = page.doc;
    const annotation = context.obj({ ...entries, Contents: PDFString.of('SECRET') });
    page.node.addAnnot(context.register(annotation));
    page.setCropBox(50, 50, 500, 700);
  });

  const { bytes } = await buildWithAttachment(source);

  expect(Buffer.from(bytes).toString('latin1')).not.toContain('SECRET');
});

test('a highlight is kept even when its Rect is empty', async () => {
  const bytes = await createEditedPdf((page) => {
    const { context } = page.doc;
    const QuadPoints = [54, 790, 120, 790, 54, 775, 120, 775];
    page.node.addAnnot(
      context.register(context.obj({ Subtype: 'Highlight', Rect: [0, 0, 0, 0], QuadPoints })),
    );
  });

  const { pdf } = await buildWithAttachment(bytes);

  expect(pdf.getPage(FIRST_ITEM_INDEX).node.Annots().size()).toBe(1);
});

test('a wide photo fits inside the margins of an A4 page', async () => {
  const create = { width: 1046, height: 200, channels: 3, background: 'gray' };
  const bytes = new Uint8Array(await sharp({ create }).jpeg().toBuffer());

  const { readOperators } = await buildWithAttachment(bytes);

  // 595 points less a 36-point margin on each side is 523, half the photo's width.
  expect(readOperators(FIRST_ITEM_INDEX)).toContain('523 0 0 100 0 0 cm');
});

test('neither the name nor the metadata of a source file reaches the pack', async () => {
  const source = await createEditedPdf((page) => {
    page.doc.getInfoDict().set(PDFName.of('Author'), PDFString.of('SECRET'));
    page.node.set(PDFName.of('PieceInfo'), page.doc.context.obj({ Path: PDFString.of('SECRET') }));
  });

  const { bytes, text } = await buildWithAttachment(source, { name: 'SECRET.pdf' });

  expect(Buffer.from(bytes).toString('latin1') + text).not.toContain('SECRET');
});
