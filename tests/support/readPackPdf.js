import { decodePDFRawStream, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { buildTestPack } from './packFixtures.js';

// The Windows-1252 bytes that the pack uses and Latin-1 lacks.
const PUNCTUATION = { '\x85': '…', '\x92': '’', '\x93': '“', '\x94': '”', '\x96': '–' };

function decodeHexText(hex) {
  return [...Buffer.from(hex, 'hex').toString('latin1')]
    .map((character) => PUNCTUATION[character] ?? character)
    .join('');
}

function readOperators({ node, doc: { context } }) {
  return node
    .Contents()
    .asArray()
    .map((ref) => Buffer.from(decodePDFRawStream(context.lookup(ref)).decode()).toString('latin1'))
    .join('\n');
}

/** Reads text in the standard fonts, which is all that the text printer and the index draw. */
function readTextLines(page) {
  return [...readOperators(page).matchAll(/<([0-9A-F]*)> Tj/g)].map(([, hex]) =>
    decodeHexText(hex).trim(),
  );
}

function getTargetPageNumber(pdf, dictionary) {
  const pageRef = dictionary.lookup(PDFName.of('Dest')).get(0);
  return pdf.getPages().findIndex(({ ref }) => ref === pageRef) + 1;
}

function readBookmarks(pdf) {
  const bookmarks = [];
  let item = pdf.catalog.lookup(PDFName.of('Outlines')).lookup(PDFName.of('First'));
  for (; item; item = item.lookup(PDFName.of('Next'))) {
    const title = item.lookup(PDFName.of('Title')).decodeText();
    bookmarks.push({ title, pageNumber: getTargetPageNumber(pdf, item) });
  }
  return bookmarks;
}

/** A row is drawn as its reference, title, description, date and page number, in that order. */
function readIndexRows(pdf, page) {
  const links = page.node.Annots().asArray();
  const rowTexts = readTextLines(page)
    .join('\n')
    .split(/\n(?=[A-Z]\d*\n)/)
    .slice(1);
  return rowTexts.map((rowText, index) => {
    const [reference, title, ...otherLines] = rowText.split('\n');
    const linkedPageNumber = getTargetPageNumber(pdf, pdf.context.lookup(links[index]));
    return { reference, title, pageNumber: Number(otherLines.at(-1)), linkedPageNumber };
  });
}

/** Builds a pack with the text printer, and reads it back from its file. */
export async function buildAndReadPack(fixture, draftFields) {
  const pack = await buildTestPack(fixture, draftFields);
  const bytes = await fixture.context.files.readBytes(pack.filePath);
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false });
  const pageTexts = pdf.getPages().map((page) => readTextLines(page).join(' '));
  const indexPages = pdf.getPages().filter((page) => readTextLines(page)[0] === 'Index');
  return {
    pack,
    bytes,
    pdf,
    pageTexts,
    text: pageTexts.join('\n'),
    indexPageCount: indexPages.length,
    indexRows: indexPages.flatMap((page) => readIndexRows(pdf, page)),
    bookmarks: readBookmarks(pdf),
    readOperators: (pageIndex) => readOperators(pdf.getPage(pageIndex)),
  };
}
