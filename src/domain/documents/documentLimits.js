import { AppError } from '../errors.js';
import { BYTES_PER_MEGABYTE } from '../text.js';

export const MAX_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_PDF_PAGE_COUNT = 500;
export const MAX_DOCUMENT_FILE_COUNT = 50;
export const MAX_IMAGE_EDGE_PIXELS = 2000;
export const JPEG_QUALITY = 0.8;

export function assertFileSize(sizeBytes) {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new AppError(
      'fileTooLarge',
      `sizeBytes must be <= ${MAX_FILE_BYTES}, received ${sizeBytes}`,
    );
  }
}
