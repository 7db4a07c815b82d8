import { AppError, createValidationError } from '../errors.js';
import { formatInteger } from '../text.js';
import { MAX_PACK_BYTES } from './packSize.js';

const MAX_ITEM_COUNT = 1000;

/** Returns the error that prevents a pack of these loaded `items`, or null. */
export function findPackBlocker({ items, estimatedBytes }) {
  if (items.length === 0) {
    return createValidationError({ itemRefs: 'Choose at least one item for the pack.' });
  }
  if (items.length > MAX_ITEM_COUNT) {
    return createValidationError({
      itemRefs: `A pack can have up to ${formatInteger(MAX_ITEM_COUNT)} items. Leave some out, or split it into two packs.`,
    });
  }
  if (estimatedBytes > MAX_PACK_BYTES) {
    return new AppError(
      'packTooLarge',
      `estimatedBytes must be <= ${MAX_PACK_BYTES}, received ${estimatedBytes}`,
      { details: { estimatedBytes, maxBytes: MAX_PACK_BYTES } },
    );
  }
  const { key, title, reference } = items.find((item) => item.isIncomplete) ?? {};
  return key
    ? new AppError('packLetterIncomplete', `Item ${key} has missing details`, {
        details: { itemKey: key, title, reference },
      })
    : null;
}
