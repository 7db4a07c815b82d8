import { breakTextIntoLines, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { A4_PAGE, PAGE_MARGINS } from '../../src/pdf/pageGeometry.js';

const FONT_SIZE = 11;
const LINE_HEIGHT = 17;
const LINES_PER_PAGE = 42;

/** Returns the bytes of an A4 PDF that shows `paragraphs`. */
export async function createTextPdf(paragraphs) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const textWidth = A4_PAGE.width - PAGE_MARGINS.left - PAGE_MARGINS.right;
  const measureText = (text) => font.widthOfTextAtSize(text, FONT_SIZE);
  const lines = paragraphs.flatMap((text) =>
    breakTextIntoLines(text, [' '], textWidth, measureText),
  );
  for (let index = 0; index < Math.max(lines.length, 1); index += LINES_PER_PAGE) {
    pdf
      .addPage([A4_PAGE.width, A4_PAGE.height])
      .drawText(lines.slice(index, index + LINES_PER_PAGE).join('\n'), {
        x: PAGE_MARGINS.left,
        y: A4_PAGE.height - PAGE_MARGINS.top - FONT_SIZE,
        font,
        size: FONT_SIZE,
        lineHeight: LINE_HEIGHT,
      });
  }
  return pdf.save({ useObjectStreams: false });
}
