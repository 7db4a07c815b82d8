import { A4_PAGE, PAGE_MARGINS } from '../../pageGeometry.js';
import { getInk } from './standardFonts.js';

/** Draws a horizontal line from the left margin to the right margin. */
export function drawRule(page, y, thickness, colorName) {
  page.drawLine({
    start: { x: PAGE_MARGINS.left, y },
    end: { x: A4_PAGE.width - PAGE_MARGINS.right, y },
    thickness,
    color: getInk(colorName),
  });
}
