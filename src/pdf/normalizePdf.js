import {
  ParseSpeeds,
  PDFArray,
  PDFBool,
  PDFDict,
  PDFDocument,
  PDFInvalidObject,
  PDFName,
  PDFStream,
} from '@cantoo/pdf-lib';
import { assertFileSize, MAX_PDF_PAGE_COUNT } from '../domain/documents/documentLimits.js';
import { AppError } from '../domain/errors.js';
import { detectFileFormat, isTruncated } from '../domain/documents/fileFormats.js';
import { flattenPdfForm } from './flattenPdfForm.js';
import { sanitizePdfPages } from './sanitizePdf.js';
import { assertIntactStreams } from './streamIntegrity.js';

// pdf-lib reports these causes only through its error messages.
const ERROR_CODES_BY_MESSAGE = {
  'NEEDS PASSWORD': 'pdfPasswordRequired',
  'Password incorrect': 'pdfPasswordIncorrect',
  'unknown encryption method': 'pdfEncryptionUnsupported',
  'unsupported encryption algorithm': 'pdfEncryptionUnsupported',
};

function assertCompletePdf(bytes) {
  assertFileSize(bytes.length);
  if (detectFileFormat(bytes) !== 'pdf') {
    throw new AppError('fileUnsupported', 'bytes has no %PDF- header');
  }
  if (isTruncated(bytes, 'pdf')) {
    throw new AppError('fileTruncated', 'bytes has no %%EOF marker at its end');
  }
}

function assertSupportedPdf(pdf) {
  const pageCount = pdf.getPageCount();
  if (pageCount === 0 || pageCount > MAX_PDF_PAGE_COUNT) {
    throw new AppError(
      pageCount === 0 ? 'pdfDamaged' : 'pdfTooManyPages',
      `pageCount must be 1 to ${MAX_PDF_PAGE_COUNT}, received ${pageCount}`,
      { details: { pageCount } },
    );
  }
  if (pdf.catalog.lookup(PDFName.of('NeedsRendering')) === PDFBool.True) {
    throw new AppError('pdfDynamicForm', 'The catalog sets NeedsRendering: pages are XFA only');
  }
}

function hasReadableContent({ node, doc: { context } }) {
  const contents = node.get(PDFName.Contents);
  const resolvedContents = context.lookup(contents);
  const streams = resolvedContents instanceof PDFArray ? resolvedContents.asArray() : [contents];
  return !contents || streams.every((stream) => context.lookup(stream) instanceof PDFStream);
}

function hasReadableResources({ node, doc: { context } }) {
  return [PDFName.Font, PDFName.XObject].every((resourceType) => {
    const resources = node.Resources()?.get(resourceType);
    const dictionary = context.lookup(resources);
    const references = dictionary instanceof PDFDict ? dictionary.values() : [resources];
    return !resources || references.every((reference) => context.lookup(reference));
  });
}

function assertIntactPages(pdf) {
  const hasInvalidObject = pdf.context
    .enumerateIndirectObjects()
    .some(([, object]) => object instanceof PDFInvalidObject);
  const hasInvalidPage = pdf.getPages().some((page) => {
    const { width, height } = page.getCropBox();
    return width === 0 || height === 0 || !hasReadableContent(page) || !hasReadableResources(page);
  });
  if (hasInvalidObject || hasInvalidPage) {
    throw new AppError('pdfDamaged', 'A page has no area, or refers to an unreadable object');
  }
}

// Only what the pages refer to is copied, which leaves out the document's metadata, scripts,
// embedded files and earlier revisions.
async function copyPagesToNewPdf(sourcePdf) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const page of await pdf.copyPages(sourcePdf, sourcePdf.getPageIndices())) {
    pdf.addPage(page);
  }
  return pdf;
}

async function rewritePdf(bytes, password) {
  const sourcePdf = await PDFDocument.load(bytes, {
    password,
    parseSpeed: ParseSpeeds.Fast,
    updateMetadata: false,
    preserveXFA: true,
  });
  assertSupportedPdf(sourcePdf);
  flattenPdfForm(sourcePdf);
  sanitizePdfPages(sourcePdf);
  const pdf = await copyPagesToNewPdf(sourcePdf);
  assertIntactPages(pdf);
  assertIntactStreams(pdf);
  return {
    bytes: await pdf.save({ useObjectStreams: false, objectsPerTick: ParseSpeeds.Fast }),
    pageCount: pdf.getPageCount(),
  };
}

/**
 * Resolves to `{ bytes, pageCount }` of a copy that is decrypted, shows its form values as page
 * content, and has no metadata or active content. A file with only an owner password needs none.
 */
export async function normalizePdf(bytes, password) {
  assertCompletePdf(bytes);
  try {
    return await rewritePdf(bytes, password ?? '');
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    const code = ERROR_CODES_BY_MESSAGE[error.message] ?? 'pdfDamaged';
    throw new AppError(code, `Reading the PDF failed with ${code}`, { cause: error });
  }
}
