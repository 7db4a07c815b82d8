import { listTransfers, summarizePayments } from '../domain/payments/arrears.js';
import { addDaysToDay } from '../domain/dates.js';
import { AppError, parseInput } from '../domain/errors.js';
import {
  applyCredit,
  correctFeeDifferences,
  findCreditOffer,
  markPaymentsPaid,
  putPayment,
  removePayments,
} from '../domain/payments/paymentEdits.js';
import { createPastDaySchema, createPaymentSchema } from '../domain/payments/paymentSchemas.js';
import { reconcileNotifications } from './notificationService.js';
import { editPaymentRecords, readPaymentRecords } from './paymentRecords.js';

/** A case has one opening balance, so asking for that `kind` finds the stored one. */
function findStoredPayment({ payments }, { paymentId, kind }) {
  if (!paymentId) {
    return payments.find((payment) => kind === 'openingBalance' && payment.kind === kind);
  }
  const storedPayment = payments.find(({ id }) => id === paymentId);
  if (!storedPayment) {
    throw new AppError('recordNotFound', `payments has no row with id ${paymentId} in this case`);
  }
  return storedPayment;
}

function createBlankPayment({ payments }, kind, today) {
  const regularPayments = payments.filter((payment) => payment.kind === 'regular');
  const duePayments = regularPayments.filter(({ dueDate }) => dueDate <= today);
  const { amountDuePence, method = 'direct' } = duePayments.at(-1) ?? regularPayments[0] ?? {};
  if (kind === 'regular') {
    return { kind, method, amountDuePence, dueDate: today };
  }
  return {
    kind,
    method,
    dueDate: duePayments[0] ? addDaysToDay(duePayments[0].dueDate, -1) : today,
  };
}

/**
 * Returns the stored `payment` for `{ paymentId }` or `{ kind }`, or else a blank one without an ID.
 * A receipt that is part of a lump sum has `lumpSumPence`. `openPayments` still await money.
 */
export async function getPaymentDraft(context, caseId, { paymentId, kind = 'regular' } = {}) {
  const { records, scope } = await readPaymentRecords(context, caseId);
  const payment =
    findStoredPayment(records, { paymentId, kind }) ??
    createBlankPayment(records, kind, scope.today);
  const transfersById = new Map(listTransfers(records.receipts).map((item) => [item.id, item]));
  return {
    today: scope.today,
    payment,
    receipts: records.receipts
      .filter((receipt) => receipt.paymentId === payment.id)
      .map((receipt) => ({
        ...receipt,
        lumpSumPence: transfersById.get(receipt.transferId)?.amountPence ?? null,
      })),
    openPayments: summarizePayments(records, scope.today).filter(
      ({ shortfallPence }) => shortfallPence > 0,
    ),
  };
}

function getCreditPence(records, paymentId, today) {
  return summarizePayments(records, today).find(({ id }) => id === paymentId)?.creditPence ?? 0;
}

/**
 * Saves `{ paymentId, kind, dueDate, amountDue, method, note, receipts }`, with amounts as typed.
 * Returns `{ paymentId, creditOffer }`: an offer when this save adds a credit while others are short.
 */
export function savePayment(context, caseId, { paymentId, kind = 'regular', ...input }) {
  return editPaymentRecords(context, caseId, (previousRecords, scope) => {
    const storedPayment = findStoredPayment(previousRecords, { paymentId, kind });
    const fields = parseInput(createPaymentSchema(storedPayment?.kind ?? kind, scope.today), input);
    const id = storedPayment?.id ?? scope.generateId();
    const records = putPayment(previousRecords, { ...fields, id }, scope);
    const hasNewCredit =
      getCreditPence(records, id, scope.today) > getCreditPence(previousRecords, id, scope.today);
    return {
      records,
      paymentId: id,
      creditOffer: hasNewCredit ? findCreditOffer(records, scope, id) : null,
    };
  });
}

/** Puts the credit of `sourcePaymentId`, or every credit, towards short payments, oldest first. */
export function putCreditTowardsArrears(context, caseId, sourcePaymentId) {
  return editPaymentRecords(context, caseId, (records, scope) => {
    if (!findCreditOffer(records, scope, sourcePaymentId)) {
      throw new AppError('noCreditToApply', `Case ${caseId} has no credit or no short payment`);
    }
    return { records: applyCredit(records, scope, sourcePaymentId) };
  });
}

/** Records one lump sum on `date`, or without one, each payment on its own due date. */
export function markPaid(context, caseId, paymentIds, date) {
  return editPaymentRecords(context, caseId, (records, scope) => {
    const receiptDate = parseInput(createPastDaySchema(scope.today).nullish(), date);
    return { records: markPaymentsPaid(records, new Set(paymentIds), scope, receiptDate) };
  });
}

/** See `correctFeeDifferences`. */
export function correctCollectFees(context, caseId, options) {
  return editPaymentRecords(context, caseId, (records, scope) => ({
    records: correctFeeDifferences(records, scope, options),
  }));
}

export async function deletePayments(context, caseId, paymentIds) {
  await editPaymentRecords(context, caseId, (records) => ({
    records: removePayments(records, new Set(paymentIds)),
  }));
  await reconcileNotifications(context);
}
