import {
  AnnotationFlags,
  clip,
  endPath,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  scale,
} from '@cantoo/pdf-lib';
import { A4_PAGE } from '../../pageGeometry.js';
import { getRotationDegrees, registerContentStream } from './contentStreams.js';
import { copyCleanPages, loadSourcePdf } from './copyCleanPages.js';

// Free space on each side of an attachment as it is displayed. The footer stands in it.
const INSETS = { horizontal: 18, vertical: 36 };
const PHOTO_INSETS = { horizontal: 36, vertical: 44 };

const FIXED_ICON_FLAGS = AnnotationFlags.NoZoom | AnnotationFlags.NoRotate;
const HIDDEN_FLAGS = AnnotationFlags.Hidden | AnnotationFlags.NoView;

function getVisibleRange(boxes, startKey, sizeKey) {
  const ranges = boxes.map((box) => [box[startKey], box[startKey] + box[sizeKey]]);
  const start = Math.max(...ranges.map((range) => Math.min(...range)));
  const end = Math.min(...ranges.map((range) => Math.max(...range)));
  return [start, end - start];
}

/** Viewers show the intersection of the two boxes, whose corners may come in either order. */
function getVisibleBox(page) {
  const boxes = [page.getMediaBox(), page.getCropBox()];
  const [x, width] = getVisibleRange(boxes, 'x', 'width');
  const [y, height] = getVisibleRange(boxes, 'y', 'height');
  if (!(width > 0 && height > 0)) {
    throw new RangeError(`The visible box must have an area, received ${width} x ${height}`);
  }
  return { x, y, width, height };
}

function isOutsideBox(annotation, { x, y, width, height }) {
  // A highlight is drawn at its QuadPoints, whatever its Rect says.
  const points =
    annotation.lookup(PDFName.of('QuadPoints')) ?? annotation.lookup(PDFName.of('Rect'));
  const coordinates = annotation.context.getLiteral(points) ?? [];
  const xValues = coordinates.filter((value, index) => index % 2 === 0);
  const yValues = coordinates.filter((value, index) => index % 2 === 1);
  return (
    Math.max(...xValues) <= x ||
    Math.min(...xValues) >= x + width ||
    Math.max(...yValues) <= y ||
    Math.min(...yValues) >= y + height
  );
}

function getFlags(annotation) {
  return annotation.lookup(PDFName.of('F'))?.asNumber() ?? 0;
}

/** A sticky note's icon ignores the page's scale and rotation, and can then cover the footer. */
function convertNoteToStamp(annotation) {
  const subtypeKey = PDFName.of('Subtype');
  if (annotation.lookup(subtypeKey) === PDFName.of('Text') && annotation.has(PDFName.of('AP'))) {
    annotation.set(subtypeKey, PDFName.of('Stamp'));
    annotation.set(
      PDFName.of('F'),
      annotation.context.obj(getFlags(annotation) & ~FIXED_ICON_FLAGS),
    );
  }
}

/**
 * Removes what the parent cannot see on the page: hidden and cropped annotations, and pop-up
 * comments. It runs on the source page, because an object that was copied stays in the file.
 */
function removeUnseenAnnotations(page) {
  const { node, doc } = page;
  const box = getVisibleBox(page);
  for (const ref of node.Annots().asArray()) {
    const annotation = doc.context.lookup(ref);
    if (getFlags(annotation) & HIDDEN_FLAGS || isOutsideBox(annotation, box)) {
      node.removeAnnot(ref);
    }
    if (annotation.lookup(PDFName.of('Subtype')) !== PDFName.of('FreeText')) {
      annotation.delete(PDFName.Contents);
    }
  }
}

/** Scales `page` onto A4 in its own orientation. Its text, annotations and /Rotate stay. */
function fitPageToA4(page) {
  const box = getVisibleBox(page);
  const [sheetWidth, sheetHeight] =
    box.width > box.height ? [A4_PAGE.height, A4_PAGE.width] : [A4_PAGE.width, A4_PAGE.height];
  const [insetX, insetY] =
    getRotationDegrees(page) % 180 === 0
      ? [INSETS.horizontal, INSETS.vertical]
      : [INSETS.vertical, INSETS.horizontal];
  const factor = Math.min(
    (sheetWidth - 2 * insetX) / box.width,
    (sheetHeight - 2 * insetY) / box.height,
  );
  page.node.wrapContentStreams(
    registerContentStream(page.doc, [
      pushGraphicsState(),
      scale(factor, factor),
      rectangle(box.x, box.y, box.width, box.height),
      clip(),
      endPath(),
    ]),
    registerContentStream(page.doc, [popGraphicsState()]),
  );
  page.node
    .Annots()
    .asArray()
    .forEach((ref) => convertNoteToStamp(page.doc.context.lookup(ref)));
  page.scaleAnnotations(factor, factor);
  // Moving the sheet instead of the content keeps the annotations over the text that they mark.
  const sheet = [
    Math.round((box.x + box.width / 2) * factor - sheetWidth / 2),
    Math.round((box.y + box.height / 2) * factor - sheetHeight / 2),
    sheetWidth,
    sheetHeight,
  ];
  page.setMediaBox(...sheet);
  page.setCropBox(...sheet);
  page.node.delete(PDFName.of('UserUnit'));
}

async function addPdfPages(pdf, bytes) {
  const pages = await copyCleanPages(pdf, await loadSourcePdf(bytes), removeUnseenAnnotations);
  if (pages.length === 0) {
    throw new RangeError('An attached PDF must have at least one page, received 0');
  }
  pages.forEach((page) => fitPageToA4(pdf.addPage(page)));
  return pages;
}

/** The import has already turned the photo upright and removed its EXIF data. */
async function addPhotoPage(pdf, bytes) {
  const image = await pdf.embedJpg(bytes);
  await image.embed();
  const { width, height } = image.scaleToFit(
    A4_PAGE.width - 2 * PHOTO_INSETS.horizontal,
    A4_PAGE.height - 2 * PHOTO_INSETS.vertical,
  );
  const page = pdf.addPage([A4_PAGE.width, A4_PAGE.height]);
  page.drawImage(image, {
    x: (A4_PAGE.width - width) / 2,
    y: (A4_PAGE.height - height) / 2,
    width,
    height,
  });
  return [page];
}

/** Appends a stored PDF or JPEG to `pdf`, and returns its pages. */
export function addAttachmentPages(pdf, bytes, mimeType) {
  return mimeType === 'application/pdf' ? addPdfPages(pdf, bytes) : addPhotoPage(pdf, bytes);
}
