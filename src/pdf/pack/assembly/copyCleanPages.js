import { ParseSpeeds, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { sanitizePdfPages } from '../../sanitizePdf.js';

export function loadSourcePdf(bytes) {
  return PDFDocument.load(bytes, {
    password: '',
    updateMetadata: false,
    parseSpeed: ParseSpeeds.Medium,
  });
}

/**
 * Copies what is visible on each page of `sourcePdf` into `pdf`, after `editSourcePage(page)`. The
 * caller adds the pages.
 */
export async function copyCleanPages(pdf, sourcePdf, editSourcePage = () => {}) {
  sanitizePdfPages(sourcePdf);
  sourcePdf.getPages().forEach(editSourcePage);
  const pages = await pdf.copyPages(sourcePdf, sourcePdf.getPageIndices());
  for (const { node } of pages) {
    // Source pages may share one array of content streams, and each gets its own footer.
    const contents = node.normalizedEntries().Contents;
    node.set(PDFName.Contents, contents?.clone() ?? pdf.context.obj([]));
  }
  return pages;
}
