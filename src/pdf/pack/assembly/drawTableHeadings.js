import { A4_PAGE, PAGE_MARGINS } from '../../pageGeometry.js';
import { PRINTABLE_WIDTH, TABLE_COLUMN_GAP, TABLE_HEADING_FONT_SIZE } from '../packStyles.js';
import { drawRule } from './drawRule.js';

const RULE_Y = A4_PAGE.height - PAGE_MARGINS.top + 1;
const BASELINE_Y = RULE_Y + 6;

/**
 * Draws the headings of `columns` in the top margin of a page on which their table continues.
 * WebKit does not repeat a `thead` when it prints, so the web view cannot be left to do this.
 */
export function drawTableHeadings(page, fonts, columns) {
  const options = { y: BASELINE_Y, font: fonts.bold, size: TABLE_HEADING_FONT_SIZE };
  let leftX = PAGE_MARGINS.left;
  for (const [index, { heading, className, widthPercent }] of columns.entries()) {
    const rightX = leftX + (PRINTABLE_WIDTH * widthPercent) / 100;
    const gap = index === columns.length - 1 ? 0 : TABLE_COLUMN_GAP;
    const textWidth = options.font.widthOfTextAtSize(heading, options.size);
    const x = className === 'number' ? rightX - gap - textWidth : leftX;
    page.drawText(heading, { ...options, x });
    leftX = rightX;
  }
  drawRule(page, RULE_Y, 0.75, 'text');
}
