import { drawRule } from './drawRule.js';
import {
  FIRST_ROW_TOP_Y,
  INDEX_COLUMNS,
  INDEX_FONT_SIZE,
  INDEX_LINE_HEIGHT,
  INDEX_TOP_Y,
  ROW_PADDING,
} from './indexLayout.js';
import { getInk } from './standardFonts.js';

const HEADING_FONT_SIZE = 17;
const SMALL_FONT_SIZE = 9;
const { referenceX, titleX, dateX, rightX } = INDEX_COLUMNS;

function drawRightAlignedText(page, text, options) {
  const x = rightX - options.font.widthOfTextAtSize(text, options.size);
  page.drawText(text, { ...options, x });
}

function drawHeadings(page, fonts, heading) {
  const font = fonts.bold;
  page.drawText(heading, { x: referenceX, y: INDEX_TOP_Y - 17, font, size: HEADING_FONT_SIZE });
  drawRule(page, INDEX_TOP_Y - 29, 1, 'accent');
  const options = { y: FIRST_ROW_TOP_Y + 6, font, size: SMALL_FONT_SIZE };
  page.drawText('Item', { ...options, x: referenceX });
  page.drawText('Description', { ...options, x: titleX });
  page.drawText('Date', { ...options, x: dateX });
  drawRightAlignedText(page, 'Page', options);
  drawRule(page, FIRST_ROW_TOP_Y, 0.75, 'text');
}

function addRowLink(page, { topY, height }, targetPage) {
  const { context } = page.doc;
  const link = context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [referenceX, topY - height, rightX, topY],
    Border: [0, 0, 0],
    Dest: [targetPage.ref, 'Fit'],
  });
  page.node.addAnnot(context.register(link));
}

function drawRow(page, fonts, row, { printedTitle, firstPageNumber }) {
  const { entry, titleLines, topY, height } = row;
  const y = topY - ROW_PADDING - INDEX_FONT_SIZE;
  const regular = { y, font: fonts.regular, size: INDEX_FONT_SIZE, lineHeight: INDEX_LINE_HEIGHT };
  const bold = { ...regular, font: fonts.bold };
  page.drawText(entry.reference, { ...bold, x: referenceX });
  if (printedTitle) {
    page.drawPage(printedTitle, { x: titleX, y: topY - height });
  } else {
    page.drawText(titleLines.join('\n'), { ...regular, x: titleX });
  }
  page.drawText(entry.description, {
    ...regular,
    x: titleX,
    y: y - titleLines.length * INDEX_LINE_HEIGHT + 1,
    size: SMALL_FONT_SIZE,
    color: getInk('secondaryText'),
  });
  page.drawText(entry.dateText, { ...regular, x: dateX, size: SMALL_FONT_SIZE });
  drawRightAlignedText(page, String(firstPageNumber), bold);
  drawRule(page, topY - height, 0.5, 'rule');
}

/** `getRowContent(row)` returns `{ printedTitle, firstPage, firstPageNumber }`. */
export function drawIndexPage(page, fonts, { heading, rows, getRowContent }) {
  drawHeadings(page, fonts, heading);
  for (const row of rows) {
    const content = getRowContent(row);
    drawRow(page, fonts, row, content);
    addRowLink(page, row, content.firstPage);
  }
}
