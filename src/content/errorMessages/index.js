import { BACKUP_MESSAGES } from './backup.js';
import { DOCUMENT_MESSAGES } from './documents.js';
import { GENERAL_MESSAGES } from './general.js';
import { LETTER_MESSAGES } from './letters.js';
import { LOCK_MESSAGES } from './lock.js';
import { PACK_MESSAGES } from './packs.js';
import { PAYMENT_MESSAGES } from './payments.js';
import { PLAN_MESSAGES } from './plan.js';

const FALLBACK_MESSAGE = 'Something went wrong. Your saved records are safe. Please try again.';

// Each value is the user's text, or a function from the error's `details` to that text.
const MESSAGES = {
  ...GENERAL_MESSAGES,
  ...PLAN_MESSAGES,
  ...PAYMENT_MESSAGES,
  ...DOCUMENT_MESSAGES,
  ...LETTER_MESSAGES,
  ...PACK_MESSAGES,
  ...BACKUP_MESSAGES,
  ...LOCK_MESSAGES,
};

export function getErrorMessage(error) {
  const message = MESSAGES[error?.code] ?? FALLBACK_MESSAGE;
  return typeof message === 'function' ? message(error.details) : message;
}
