import { A4_PAGE, PAGE_MARGINS } from '../../pageGeometry.js';

export const INDEX_COLUMNS = {
  referenceX: PAGE_MARGINS.left,
  titleX: PAGE_MARGINS.left + 42,
  titleWidth: 268,
  dateX: PAGE_MARGINS.left + 322,
  rightX: A4_PAGE.width - PAGE_MARGINS.right,
};
export const INDEX_FONT_SIZE = 10.5;
export const INDEX_LINE_HEIGHT = 14;
export const ROW_PADDING = 5;
export const INDEX_TOP_Y = A4_PAGE.height - PAGE_MARGINS.top;
export const FIRST_ROW_TOP_Y = INDEX_TOP_Y - 64;

/**
 * Places a row for each entry, without the web view. Returns one array of `{ entry, titleLines,
 * topY, height }` for each index page. Under its title, a row has one line of description.
 */
export function layOutIndex(entries, fonts) {
  const rowsByPage = [[]];
  let topY = FIRST_ROW_TOP_Y;
  for (const entry of entries) {
    const titleLines = fonts.wrapText(entry.title, INDEX_FONT_SIZE, INDEX_COLUMNS.titleWidth);
    const height = (titleLines.length + 1) * INDEX_LINE_HEIGHT + 2 * ROW_PADDING;
    if (topY - height < PAGE_MARGINS.bottom) {
      rowsByPage.push([]);
      topY = FIRST_ROW_TOP_Y;
    }
    rowsByPage.at(-1).push({ entry, titleLines, topY, height });
    topY -= height;
  }
  return rowsByPage;
}
