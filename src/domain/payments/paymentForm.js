import { summarizePayment } from './arrears.js';
import { addDaysToDay } from '../dates.js';
import { formatAmountText } from '../money.js';
import { createPaymentSchema, getDefaultReceiptDate } from './paymentSchemas.js';

// Under a week, so that next week's payment is not suggested for this week's money.
const LOOKAHEAD_DAY_COUNT = 6;

/** A null `date` follows the due date: see `getDefaultReceiptDate`. */
export function createBlankReceipt(date) {
  return { receiptId: null, amount: '', date, reference: '' };
}

/** Converts the result of `getPaymentDraft` to the input of `savePayment`. */
export function createPaymentFormValues({ payment, receipts, today }) {
  const { id, kind, dueDate, amountDuePence, method, note } = payment;
  const receiptValues = receipts.map((receipt) => ({
    receiptId: receipt.id,
    amount: formatAmountText(receipt.amountPence),
    date: receipt.date,
    reference: receipt.reference ?? '',
    entrySource: receipt.entrySource,
    lumpSumPence: receipt.lumpSumPence,
  }));
  const needsBlankReceipt = kind === 'regular' && receipts.length === 0;
  return {
    paymentId: id ?? null,
    kind,
    dueDate,
    amountDue: amountDuePence === undefined ? '' : formatAmountText(amountDuePence),
    method,
    note: note ?? '',
    receipts: needsBlankReceipt ? [createBlankReceipt(id ? today : null)] : receiptValues,
  };
}

/** Returns the form values of the stored `draft`, with the money and note typed into a new payment. */
export function mergePaymentFormValues(draft, typedValues) {
  const values = createPaymentFormValues(draft);
  const defaultDate = getDefaultReceiptDate(typedValues.dueDate, draft.today);
  return {
    ...values,
    note: [values.note, typedValues.note].filter(Boolean).join('\n'),
    receipts: [
      ...values.receipts.filter(({ receiptId }) => receiptId),
      ...typedValues.receipts.map((receipt) => ({ ...receipt, date: receipt.date ?? defaultDate })),
    ],
  };
}

/** Summarises a payment as it is being typed. Null while `values` are invalid. */
export function summarizePaymentForm(values, today) {
  const { success, data } = createPaymentSchema(values.kind, today).safeParse(values);
  return success ? summarizePayment(data, data.receipts, today) : null;
}

/** Returns the unpaid payment that a new one due on `dueDate` might duplicate, if any. */
export function findRelatedOpenPayment(openPayments, dueDate) {
  const latestDay = addDaysToDay(dueDate, LOOKAHEAD_DAY_COUNT);
  return openPayments.findLast(
    (payment) => payment.kind === 'regular' && payment.dueDate <= latestDay,
  );
}
