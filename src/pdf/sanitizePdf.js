import { PDFArray, PDFDict, PDFName, PDFRawStream, PDFStream } from '@cantoo/pdf-lib';
import { detectFileFormat, eraseJpegMetadata } from '../domain/documents/fileFormats.js';

// Names are from ISO 32000-1: table 30 (pages), 169 (annotation types) and 164 to 182 (their keys).
const PAGE_KEYS = createNameSet(
  'Type Parent Resources MediaBox CropBox Rotate UserUnit Contents Group Annots',
);
const MARKUP_ANNOTATION_TYPES = createNameSet(
  'Text FreeText Line Square Circle Polygon PolyLine Highlight Underline Squiggly StrikeOut Stamp Caret Ink Watermark Redact',
);
const ANNOTATION_APPEARANCE_KEYS = createNameSet(
  'Type Subtype Rect Contents F AP AS Border BS BE C CA IC DA DS Q RD L LE CL Name QuadPoints InkList Vertices Rotate',
);
const METADATA_KEYS = createNameSet('Metadata PieceInfo AF PTEX.FileName PTEX.InfoDict');

function createNameSet(names) {
  return new Set(names.split(' ').map((name) => PDFName.of(name)));
}

function retainKeys(dictionary, allowedKeys) {
  for (const key of dictionary.keys()) {
    if (!allowedKeys.has(key)) {
      dictionary.delete(key);
    }
  }
}

// Markup stays, because a box drawn over an address is an annotation.
function sanitizeAnnotations({ node, doc: { context } }) {
  const annotations = node.lookup(PDFName.Annots);
  const markupReferences = (annotations instanceof PDFArray ? annotations.asArray() : []).filter(
    (reference) => {
      const annotation = context.lookup(reference);
      return (
        annotation instanceof PDFDict &&
        MARKUP_ANNOTATION_TYPES.has(annotation.lookup(PDFName.of('Subtype')))
      );
    },
  );
  for (const reference of markupReferences) {
    retainKeys(context.lookup(reference), ANNOTATION_APPEARANCE_KEYS);
  }
  node.set(PDFName.Annots, context.obj(markupReferences));
}

function removeStreamMetadata(context) {
  for (const [reference, object] of context.enumerateIndirectObjects()) {
    if (object instanceof PDFStream) {
      METADATA_KEYS.forEach((key) => object.dict.delete(key));
    }
    if (object instanceof PDFRawStream && detectFileFormat(object.contents) === 'jpeg') {
      context.assign(reference, PDFRawStream.of(object.dict, eraseJpegMetadata(object.contents)));
    }
  }
}

/** Removes actions, links, attachments, authors and photo locations from the pages of `pdf`. */
export function sanitizePdfPages(pdf) {
  for (const page of pdf.getPages()) {
    retainKeys(page.node, PAGE_KEYS);
    sanitizeAnnotations(page);
  }
  removeStreamMetadata(pdf.context);
}
