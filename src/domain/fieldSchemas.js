// Field rules shared by the record schemas. Their messages appear under the field.
import { z } from 'zod';
import { addMonthsToDay, isValidDay, toDay } from './dates.js';
import { formatPence, MAX_AMOUNT_PENCE, parsePence } from './money.js';
import { formatInteger } from './text.js';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_BODY_LENGTH = 50_000;

const FUTURE_DATE_MESSAGE = 'Choose a date no more than a year from now.';

function createTextSchema(maxLength, typeMessage) {
  return z
    .string(typeMessage)
    .trim()
    .max(maxLength, `Keep this to ${formatInteger(maxLength)} characters or fewer.`);
}

export function createRequiredTextSchema(emptyMessage, maxLength = MAX_NAME_LENGTH) {
  return createTextSchema(maxLength, emptyMessage).min(1, emptyMessage);
}

/** Blank text becomes null. */
export function createOptionalTextSchema(maxLength = MAX_NAME_LENGTH) {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

/** Parses typed pounds to integer pence. */
export const amountTextSchema = z
  .string('Enter an amount.')
  .trim()
  .min(1, 'Enter an amount.')
  .transform(parsePence)
  .pipe(
    z
      .number('Enter pounds and pence, like 400 or 1,200.50.')
      .max(MAX_AMOUNT_PENCE, `Enter ${formatPence(MAX_AMOUNT_PENCE)} or less.`),
  );

export const daySchema = z.string('Choose a date.').refine(isValidDay, 'Choose a date.');

export const timestampSchema = z.iso.datetime({ error: 'Choose a date and time.', abort: true });

export function getLatestRecordDay(today) {
  return addMonthsToDay(today, 12);
}

export function createRecordDaySchema(today) {
  const latestDay = getLatestRecordDay(today);
  return daySchema.refine((day) => day <= latestDay, FUTURE_DATE_MESSAGE);
}

export function createRecordTimestampSchema(today) {
  const latestDay = getLatestRecordDay(today);
  return timestampSchema.refine((timestamp) => toDay(timestamp) <= latestDay, FUTURE_DATE_MESSAGE);
}
