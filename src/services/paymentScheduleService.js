import { reallocateImportedLumpSums } from '../domain/bank/bankReceipts.js';
import { createValidationError, parseInput } from '../domain/errors.js';
import { addPayments, markPaymentsPaid } from '../domain/payments/paymentEdits.js';
import {
  applyAmountChange,
  findAmountChangeTargets,
  planSchedule,
} from '../domain/payments/paymentSchedule.js';
import {
  amountChangeSchema,
  createScheduleRangeSchema,
  createScheduleSchema,
} from '../domain/payments/paymentSchemas.js';
import { editPaymentRecords, readPaymentRecords } from './paymentRecords.js';

/** See `planSchedule`. Null while `range` is incomplete or invalid. */
export async function previewSchedule(context, caseId, range) {
  const { records, scope } = await readPaymentRecords(context, caseId);
  const { success, data } = createScheduleRangeSchema(scope.today).safeParse(range);
  return success ? planSchedule(data, records.payments, scope.today) : null;
}

/** Validates a schedule form, and returns its `pastStatus` and its unsaved `payments`. */
export function prepareSchedule(records, input, { today, generateId }) {
  const schedule = parseInput(createScheduleSchema(today), input);
  const { dueDates, pastCount } = planSchedule(schedule, records.payments, today);
  if (dueDates.length === 0) {
    throw createValidationError({ firstDueDate: 'You already have payments for all these dates.' });
  }
  if (pastCount > 0 && !schedule.pastStatus) {
    throw createValidationError({ pastStatus: 'Say what happened to the past payments.' });
  }
  const payments = dueDates.map((dueDate) => ({
    id: generateId(),
    kind: 'regular',
    dueDate,
    amountDuePence: schedule.amountDue,
    method: schedule.method,
  }));
  return { payments, pastStatus: pastCount > 0 ? schedule.pastStatus : null };
}

/**
 * Saves the amounts due, and returns `{ paymentCount, awaitsBankFile }`. Past payments that will come
 * from a bank file are saved only with that file, so that a cancelled import leaves no false arrears.
 */
export function createSchedule(context, caseId, input) {
  return editPaymentRecords(context, caseId, (records, scope) => {
    const { payments, pastStatus } = prepareSchedule(records, input, scope);
    if (pastStatus === 'bank') {
      return { records, paymentCount: 0, awaitsBankFile: true };
    }
    const paidIds = payments
      .filter(({ dueDate }) => pastStatus === 'paid' && dueDate < scope.today)
      .map(({ id }) => id);
    return {
      records: markPaymentsPaid(addPayments(records, payments), new Set(paidIds), scope),
      paymentCount: payments.length,
      awaitsBankFile: false,
    };
  });
}

/** Counts the payments from `fromDay` to the optional `toDay`, and those that were marked as paid. */
export async function previewAmountChange(context, caseId, range) {
  const { records, scope } = await readPaymentRecords(context, caseId);
  const { paymentIds, assumedReceiptIds } = findAmountChangeTargets(records, range, scope.today);
  return { paymentCount: paymentIds.size, markedPaidCount: assumedReceiptIds.size };
}

export function changeAmountDue(context, caseId, input) {
  return editPaymentRecords(context, caseId, (records, scope) => {
    const change = parseInput(amountChangeSchema, input);
    const { paymentIds, assumedReceiptIds } = findAmountChangeTargets(records, change, scope.today);
    if (paymentIds.size === 0) {
      throw createValidationError({ fromDay: 'No payments are due from this date.' });
    }
    if (assumedReceiptIds.size > 0 && !change.markedPaidAt) {
      throw createValidationError({ markedPaidAt: 'Choose which amount changed hands.' });
    }
    const changedRecords = applyAmountChange(records, change, scope.today);
    return {
      records: reallocateImportedLumpSums(changedRecords, paymentIds, scope),
      paymentCount: paymentIds.size,
    };
  });
}
