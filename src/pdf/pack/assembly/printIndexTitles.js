import { markup } from '../../html.js';
import { PAGE_MARGINS } from '../../pageGeometry.js';
import { PRINTABLE_WIDTH } from '../packStyles.js';
import { INDEX_COLUMNS, INDEX_FONT_SIZE, INDEX_LINE_HEIGHT, ROW_PADDING } from './indexLayout.js';
import { printSheets } from './printSections.js';

const TITLE_STYLES = `svg { display: block; width: 100%; font-size: ${INDEX_FONT_SIZE}px; }`;

/** The viewBox makes one SVG unit one PDF point, however the web view scales CSS units. */
function renderTitle({ titleLines, height }) {
  const lines = titleLines.map((line, index) => {
    const baselineY = ROW_PADDING + INDEX_FONT_SIZE + index * INDEX_LINE_HEIGHT;
    return markup`<text x="0" y="${baselineY}">${line}</text>`;
  });
  return markup`<svg viewBox="0 0 ${PRINTABLE_WIDTH} ${height}">${lines}</svg>`;
}

function getTitleBox(page, { height }) {
  const top = page.getHeight() - PAGE_MARGINS.top;
  const { left } = PAGE_MARGINS;
  return {
    left,
    right: left + INDEX_COLUMNS.dateX - INDEX_COLUMNS.titleX,
    top,
    bottom: top - height,
  };
}

/**
 * Only the web view has fonts and shaping for every script, so it prints the titles of `rows`, one
 * to a page. Returns a Map from each row to its title, as a page to draw into the index.
 */
export async function printIndexTitles(pdf, printer, rows) {
  if (rows.length === 0) {
    return new Map();
  }
  const pages = (await printSheets(printer, TITLE_STYLES, rows.map(renderTitle))).getPages();
  if (pages.length !== rows.length) {
    throw new RangeError(`The page count must be ${rows.length}, received ${pages.length}`);
  }
  const titles = await pdf.embedPages(
    pages,
    pages.map((page, index) => getTitleBox(page, rows[index])),
  );
  return new Map(rows.map((row, index) => [row, titles[index]]));
}
