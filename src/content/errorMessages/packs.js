import { formatFileSize } from '../../domain/text.js';

function nameItem({ reference, title }) {
  return reference ? `item ${reference}, “${title}”` : `the page “${title}”`;
}

export const PACK_MESSAGES = {
  packTooLarge: ({ estimatedBytes, maxBytes }) =>
    `This pack would be about ${formatFileSize(estimatedBytes)}, and the limit is ${formatFileSize(maxBytes)}. Leave out some documents, or split it into two packs.`,
  packLetterIncomplete: (details) =>
    `Some details are missing from ${nameItem(details)}. Finish the letter, or leave it out.`,
  packFileUnreadable: (details) =>
    `Tallykeep couldn't read ${nameItem(details)}. Leave it out, or add the document again.`,
  packPrintFailed: (details) => `Your phone couldn't make ${nameItem(details)}. Please try again.`,
  packWriteFailed:
    "The PDF couldn't be saved. Check that your phone has free space, then try again.",
};
