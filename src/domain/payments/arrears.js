import { countDaysBetween } from '../dates.js';
import { groupBy } from '../groupBy.js';
import { sumPence } from '../money.js';

/** Orders receipts, ledger lines and bank transactions, oldest first. */
export function compareByDate(first, second) {
  return Number(first.date > second.date) - Number(first.date < second.date);
}

/** A payment due today is not yet in arrears, but an opening balance is arrears from its date. */
export function isPastDue({ kind, dueDate }, today) {
  return kind === 'openingBalance' ? dueDate <= today : dueDate < today;
}

function findSettlementDate(amountDuePence, sortedReceipts) {
  let receivedPence = 0;
  for (const receipt of sortedReceipts) {
    receivedPence += receipt.amountPence;
    if (receivedPence >= amountDuePence) {
      return receipt.date;
    }
  }
  return null;
}

function countDaysLate(payment, sortedReceipts, today) {
  if (payment.kind === 'openingBalance' || payment.amountDuePence === 0) {
    return 0;
  }
  const endDate = findSettlementDate(payment.amountDuePence, sortedReceipts) ?? today;
  return endDate > payment.dueDate ? countDaysBetween(payment.dueDate, endDate) : 0;
}

/**
 * Returns `payment` with its figures as at `today`, ignoring `receipts` dated later. `daysLate` runs
 * to the day it was paid in full, or to `today` while it is short. `arrearsPence` is the shortfall
 * once the due date has passed.
 */
export function summarizePayment(payment, receipts, today) {
  const sortedReceipts = receipts.filter(({ date }) => date <= today).sort(compareByDate);
  const amountReceivedPence = sumPence(sortedReceipts, 'amountPence');
  const shortfallPence = Math.max(0, payment.amountDuePence - amountReceivedPence);
  return {
    ...payment,
    receipts: sortedReceipts,
    amountReceivedPence,
    shortfallPence,
    creditPence: Math.max(0, amountReceivedPence - payment.amountDuePence),
    arrearsPence: isPastDue(payment, today) ? shortfallPence : 0,
    daysLate: countDaysLate(payment, sortedReceipts, today),
    isDueToday: payment.dueDate === today,
  };
}

/** Summarises each of `payments` with its own rows among `receipts`. */
export function summarizePayments({ payments, receipts }, today) {
  const receiptsByPaymentId = groupBy(receipts, ({ paymentId }) => paymentId);
  return payments.map((payment) =>
    summarizePayment(payment, receiptsByPaymentId.get(payment.id) ?? [], today),
  );
}

/** `netPence` is negative when credits exceed arrears. */
export function summarizeArrears(summaries) {
  const arrearsPence = sumPence(summaries, 'arrearsPence');
  const creditPence = sumPence(summaries, 'creditPence');
  return {
    arrearsPence,
    creditPence,
    netPence: arrearsPence - creditPence,
    shortPaymentCount: summaries.filter((summary) => summary.arrearsPence > 0).length,
  };
}

/** Rejoins the parts of each lump sum into the one transfer that a bank statement shows. */
export function listTransfers(receipts) {
  const groups = groupBy(receipts, ({ id, transferId }) => transferId ?? id);
  return [...groups].map(([id, parts]) => ({
    ...parts[0],
    id,
    amountPence: sumPence(parts, 'amountPence'),
    parts,
  }));
}
