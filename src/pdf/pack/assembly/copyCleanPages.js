import { ParseSpeeds, PDFDict, PDFDocument, PDFName, PDFStream } from '@cantoo/pdf-lib';

// pdf-lib copies whatever a page refers to. Any other key may lead to the source's metadata,
// scripts, embedded files or other pages.
const PAGE_KEYS = 'Type Parent Contents Resources MediaBox CropBox Rotate Group'.split(' ');
const ANNOTATION_KEYS = (
  'Type Subtype Rect AP AS F C IC CA BS BE Border Contents Name DA Q Rotate ' +
  'QuadPoints InkList Vertices L LE CL RD'
).split(' ');
const STREAM_METADATA_KEYS = 'Metadata PieceInfo OPI PTEX.FileName PTEX.InfoDict'.split(' ');

// Visible marks stay, because one of them may be a box that the user drew over an address.
const VISIBLE_ANNOTATION_TYPES = (
  'Text FreeText Line Square Circle Polygon PolyLine Highlight Underline Squiggly StrikeOut ' +
  'Stamp Caret Ink Redact Watermark Widget'
).split(' ');

function retainKeys(dictionary, keys) {
  dictionary
    .keys()
    .filter((key) => !keys.includes(key.decodeText()))
    .forEach((key) => dictionary.delete(key));
}

function listVisibleAnnotations({ node, doc }) {
  return (node.Annots()?.asArray() ?? [])
    .map((entry) => doc.context.lookup(entry))
    .filter(
      (annotation) =>
        annotation instanceof PDFDict &&
        VISIBLE_ANNOTATION_TYPES.includes(annotation.lookup(PDFName.of('Subtype'))?.decodeText()),
    );
}

function cleanPage(page) {
  const { context } = page.doc;
  const annotations = listVisibleAnnotations(page);
  annotations.forEach((annotation) => retainKeys(annotation, ANNOTATION_KEYS));
  retainKeys(page.node, PAGE_KEYS);
  page.node.set(
    PDFName.Annots,
    context.obj(annotations.map((annotation) => context.register(annotation))),
  );
}

function removeStreamMetadata({ context }) {
  const keys = STREAM_METADATA_KEYS.map((key) => PDFName.of(key));
  for (const [, object] of context.enumerateIndirectObjects()) {
    if (object instanceof PDFStream) {
      keys.forEach((key) => object.dict.delete(key));
    }
  }
}

export function loadSourcePdf(bytes) {
  return PDFDocument.load(bytes, {
    password: '',
    updateMetadata: false,
    parseSpeed: ParseSpeeds.Medium,
  });
}

/** Copies what is visible on each page of `sourcePdf` into `pdf`. The caller adds the pages. */
export async function copyCleanPages(pdf, sourcePdf) {
  sourcePdf.getPages().forEach(cleanPage);
  removeStreamMetadata(sourcePdf);
  const pages = await pdf.copyPages(sourcePdf, sourcePdf.getPageIndices());
  for (const { node } of pages) {
    // Source pages may share one array of content streams, and each gets its own footer.
    const contents = node.normalizedEntries().Contents;
    node.set(PDFName.Contents, contents?.clone() ?? pdf.context.obj([]));
  }
  return pages;
}
