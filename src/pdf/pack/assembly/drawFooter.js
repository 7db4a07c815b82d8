import {
  beginText,
  concatTransformationMatrix,
  endText,
  moveText,
  popGraphicsState,
  pushGraphicsState,
  setFontAndSize,
  showText,
} from '@cantoo/pdf-lib';
import { PAGE_MARGINS } from '../../pageGeometry.js';
import { getRotationDegrees, registerContentStream } from './contentStreams.js';

const BASELINE_Y = 21;
const LABEL_FONT_SIZE = 8.5;
const NUMBER_FONT_SIZE = 10;
const MAX_LABEL_WIDTH = 360;

/** Returns the page's width as displayed, and the matrix from displayed to stored coordinates. */
function getDisplaySpace(page) {
  const { x, y, width, height } = page.getMediaBox();
  return {
    0: { displayWidth: width, matrix: [1, 0, 0, 1, x, y] },
    90: { displayWidth: height, matrix: [0, 1, -1, 0, x + width, y] },
    180: { displayWidth: width, matrix: [-1, 0, 0, -1, x + width, y + height] },
    270: { displayWidth: height, matrix: [0, -1, 1, 0, x, y + height] },
  }[getRotationDegrees(page)];
}

function createTextOperators(page, text, { font, size, x }) {
  return [
    beginText(),
    setFontAndSize(page.node.newFontDictionary(font.name, font.ref), size),
    moveText(x, BASELINE_Y),
    showText(font.encodeText(text)),
    endText(),
  ];
}

/** A title that Helvetica cannot show is left to the index; the reference identifies the item. */
export function createFooterLabel({ reference, title }, fonts) {
  const [firstLine, secondLine] = fonts.wrapText(title, LABEL_FONT_SIZE, MAX_LABEL_WIDTH);
  const shortTitle = secondLine ? `${firstLine}…` : firstLine;
  return [reference && `Item ${reference}`, fonts.canEncodeText(shortTitle) && shortTitle]
    .filter(Boolean)
    .join(' · ');
}

/** Draws `label` and "Page N of M" upright along the bottom of `page`, as it is displayed. */
export function drawFooter(page, fonts, { label, pageNumber, pageCount }) {
  const { displayWidth, matrix } = getDisplaySpace(page);
  const numberText = `Page ${pageNumber} of ${pageCount}`;
  const numberWidth = fonts.bold.widthOfTextAtSize(numberText, NUMBER_FONT_SIZE);
  const footer = registerContentStream(page.doc, [
    pushGraphicsState(),
    concatTransformationMatrix(...matrix),
    ...createTextOperators(page, label, {
      font: fonts.regular,
      size: LABEL_FONT_SIZE,
      x: PAGE_MARGINS.left,
    }),
    ...createTextOperators(page, numberText, {
      font: fonts.bold,
      size: NUMBER_FONT_SIZE,
      x: displayWidth - PAGE_MARGINS.right - numberWidth,
    }),
    popGraphicsState(),
  ]);
  // First in the page, where no graphics state that an attachment fails to restore can move it.
  page.node.Contents().insert(0, footer);
}
