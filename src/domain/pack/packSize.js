import { BYTES_PER_MEGABYTE } from '../text.js';
import { isSchedule } from './packItems.js';

export const LARGE_PACK_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_PACK_BYTES = 100 * BYTES_PER_MEGABYTE;

// Typical sizes of printed pages, most of which is their embedded fonts.
const FRONT_PAGES_BYTES = 50_000;
const SCHEDULE_BYTES = 50_000;
const RECORD_BYTES = 5000;

function estimateItemBytes(item) {
  if (item.type === 'document') {
    return item.files.reduce((total, file) => total + file.sizeBytes, 0);
  }
  return isSchedule(item) ? SCHEDULE_BYTES : RECORD_BYTES;
}

export function estimatePackBytes(items) {
  return items.reduce((total, item) => total + estimateItemBytes(item), FRONT_PAGES_BYTES);
}
