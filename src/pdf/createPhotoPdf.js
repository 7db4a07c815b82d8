import { PDFDocument } from '@cantoo/pdf-lib';
import { A4_PAGE } from './pageGeometry.js';

/** Resolves to the bytes of a PDF whose only page is the JPEG, as wide as A4. */
export async function createPhotoPdf(jpegBytes) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const image = await pdf.embedJpg(jpegBytes);
  const size = image.scale(A4_PAGE.width / image.width);
  pdf.addPage([size.width, size.height]).drawImage(image, size);
  return pdf.save({ useObjectStreams: false });
}
