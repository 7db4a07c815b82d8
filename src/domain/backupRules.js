import { z } from 'zod';
import { countDaysBetween, toDay } from './dates.js';
import { formatCount } from './text.js';

export const MIN_PASSPHRASE_LENGTH = 8;
export const KEY_RETENTION_DAY_COUNT = 30;

/** Home prompts at this many changed records, or at any once the last backup is this old. */
export const PROMPT_RECORD_COUNT = 20;
const PROMPT_AGE_DAY_COUNT = 30;
const PROMPT_SNOOZE_DAY_COUNT = 7;

const MAX_PASSPHRASE_LENGTH = 500;
const SHORT_PASSPHRASE_MESSAGE = `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`;

export const newPassphraseSchema = z
  .object({
    passphrase: z
      .string(SHORT_PASSPHRASE_MESSAGE)
      .max(MAX_PASSPHRASE_LENGTH, `Keep this to ${MAX_PASSPHRASE_LENGTH} characters or fewer.`)
      .normalize('NFKC')
      .refine((text) => [...text].length >= MIN_PASSPHRASE_LENGTH, SHORT_PASSPHRASE_MESSAGE),
    confirmation: z.string('Type your passphrase again.').normalize('NFKC'),
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ['confirmation'],
    message: "The two passphrases don't match.",
  });

export const existingPassphraseSchema = z.object({
  passphrase: z.string('Enter the passphrase.').min(1, 'Enter the passphrase.'),
});

/** False for a null `timestamp`, and for a future one, which means that the clock was set back. */
function isWithinDays(timestamp, today, dayCount) {
  if (!timestamp) {
    return false;
  }
  const elapsedDayCount = countDaysBetween(toDay(timestamp), today);
  return elapsedDayCount >= 0 && elapsedDayCount < dayCount;
}

export function isKeyRetained(savedAt, today) {
  return isWithinDays(savedAt, today, KEY_RETENTION_DAY_COUNT);
}

export function isBackupPromptDue({ changedRecordCount, lastBackupAt, dismissedAt, today }) {
  if (changedRecordCount === 0 || isWithinDays(dismissedAt, today, PROMPT_SNOOZE_DAY_COUNT)) {
    return false;
  }
  const isBackupOld =
    Boolean(lastBackupAt) && !isWithinDays(lastBackupAt, today, PROMPT_AGE_DAY_COUNT);
  return isBackupOld || changedRecordCount >= PROMPT_RECORD_COUNT;
}

/** Formats as "Never", "Today", "Yesterday" or "12 days ago". */
export function formatBackupAge(lastBackupAt, today) {
  if (!lastBackupAt) {
    return 'Never';
  }
  const dayCount = Math.max(0, countDaysBetween(toDay(lastBackupAt), today));
  return ['Today', 'Yesterday'][dayCount] ?? `${formatCount(dayCount, 'day')} ago`;
}
