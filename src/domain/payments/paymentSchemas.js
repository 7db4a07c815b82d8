import { z } from 'zod';
import {
  amountTextSchema,
  createOptionalTextSchema,
  createRecordDaySchema,
  daySchema,
  MAX_NOTE_LENGTH,
} from '../fieldSchemas.js';
import { PAYMENT_METHOD_LABELS } from './paymentLabels.js';
import { FREQUENCIES } from './paymentSchedule.js';

// Statutory child maintenance began with the Child Support Agency on this day.
export const EARLIEST_SCHEDULE_DAY = '1993-04-05';

const methodSchema = z.enum(Object.keys(PAYMENT_METHOD_LABELS), 'Choose how it is paid.');

/** A blank amount is no money. */
const receivedAmountSchema = z
  .string()
  .transform((text) => text.trim() || '0')
  .pipe(amountTextSchema);

export function createPastDaySchema(today) {
  return daySchema.refine((day) => day <= today, 'Choose today or an earlier date.');
}

/** The date of a receipt on a new payment, until the user chooses another. */
export function getDefaultReceiptDate(dueDate, today) {
  return dueDate < today ? dueDate : today;
}

/** Receipts of no money are dropped. */
export function createPaymentSchema(kind, today) {
  const receiptSchema = z.object({
    receiptId: z.string().nullish(),
    amount: receivedAmountSchema,
    date: createPastDaySchema(today).nullish(),
    reference: createOptionalTextSchema(),
  });
  return z
    .object({
      dueDate:
        kind === 'openingBalance' ? createPastDaySchema(today) : createRecordDaySchema(today),
      amountDue: amountTextSchema,
      method: methodSchema.default('direct'),
      note: createOptionalTextSchema(MAX_NOTE_LENGTH),
      receipts: z.array(receiptSchema).default([]),
    })
    .transform(({ amountDue, receipts, ...fields }) => ({
      ...fields,
      kind,
      amountDuePence: amountDue,
      receipts: receipts
        .filter(({ amount }) => amount > 0)
        .map(({ amount, date, ...receipt }) => ({
          ...receipt,
          amountPence: amount,
          date: date ?? getDefaultReceiptDate(fields.dueDate, today),
        })),
    }));
}

export function createScheduleRangeSchema(today) {
  return z
    .object({
      frequency: z.enum(Object.keys(FREQUENCIES), 'Choose how often it is due.'),
      firstDueDate: createRecordDaySchema(today).refine(
        (day) => day >= EARLIEST_SCHEDULE_DAY,
        'Choose a date from April 1993 onwards.',
      ),
      endDate: createRecordDaySchema(today),
    })
    .refine(({ firstDueDate, endDate }) => firstDueDate <= endDate, {
      path: ['endDate'],
      message: 'Choose a date on or after the first payment.',
    });
}

export function createScheduleSchema(today) {
  return z
    .object({
      amountDue: amountTextSchema.refine((pence) => pence > 0, 'Enter more than £0.00.'),
      method: methodSchema.default('direct'),
      pastStatus: z.enum(['paid', 'unpaid', 'bank']).nullish(),
    })
    .and(createScheduleRangeSchema(today));
}

export const amountChangeSchema = z
  .object({
    amountDue: amountTextSchema,
    fromDay: daySchema,
    toDay: daySchema.nullish(),
    markedPaidAt: z.enum(['newAmount', 'oldAmount']).nullish(),
  })
  .refine(({ fromDay, toDay }) => !toDay || fromDay <= toDay, {
    path: ['toDay'],
    message: 'Choose a date on or after the start.',
  })
  .transform(({ amountDue, ...fields }) => ({ ...fields, amountDuePence: amountDue }));
