// Each edit takes a case's `{ payments, receipts }`, with payments oldest first, and returns new
// ones. Rows that it does not change keep their identity. `scope` is `{ today, role, generateId }`.
import { summarizePayments } from './arrears.js';
import { hasFeeDifference, hasPossibleFeeDifference } from './collectFee.js';
import { groupBy } from '../groupBy.js';
import { sumPence } from '../money.js';
import { getDefaultReceiptDate } from './paymentSchemas.js';

function comparePayments(first, second) {
  const [firstKey, secondKey] = [first, second].map(({ dueDate, kind }) => dueDate + kind);
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

export function addPayments(records, newPayments) {
  return { ...records, payments: [...records.payments, ...newPayments].sort(comparePayments) };
}

/** Joins the parts of a lump sum that one payment holds. A single part is a plain receipt again. */
function mergeLumpSumParts(receipts) {
  const transfers = groupBy(receipts, ({ id, transferId }) => transferId ?? id);
  return [...transfers.values()].flatMap((parts) => {
    if (!parts[0].transferId) {
      return parts;
    }
    const mergedParts = [...groupBy(parts, ({ paymentId }) => paymentId).values()].map((group) =>
      group.length === 1 ? group[0] : { ...group[0], amountPence: sumPence(group, 'amountPence') },
    );
    return mergedParts.length === 1 ? [{ ...mergedParts[0], transferId: null }] : mergedParts;
  });
}

/** The part of each receipt that is over the amount due, the earliest receipts paying first. */
function listExcesses({ amountDuePence, receipts }) {
  let openPence = amountDuePence;
  return receipts.flatMap((receipt) => {
    const excessPence = receipt.amountPence - openPence;
    openPence = Math.max(0, -excessPence);
    return excessPence > 0 ? [{ receipt, excessPence }] : [];
  });
}

/** A difference that is only the Collect and Pay fee is neither a credit nor a debt to settle. */
function findCreditParties(records, { today, role }, sourcePaymentId) {
  const summaries = summarizePayments(records, today).filter(
    (summary) => !hasFeeDifference(summary, role),
  );
  return {
    sources: summaries.filter(
      ({ id, creditPence }) => creditPence > 0 && id === (sourcePaymentId ?? id),
    ),
    targets: summaries.filter(
      ({ dueDate, shortfallPence }) => shortfallPence > 0 && dueDate <= today,
    ),
  };
}

/** Describes what `applyCredit` could move, or returns null when it could move nothing. */
export function findCreditOffer(records, scope, sourcePaymentId) {
  const { sources, targets } = findCreditParties(records, scope, sourcePaymentId);
  if (sources.length === 0 || targets.length === 0) {
    return null;
  }
  return {
    creditPence: sumPence(sources, 'creditPence'),
    shortfallPence: sumPence(targets, 'shortfallPence'),
    shortPaymentCount: targets.length,
  };
}

/** Moves the credit of `sourcePaymentId`, or of every payment, to short payments, oldest first. */
export function applyCredit(records, scope, sourcePaymentId) {
  const { sources, targets } = findCreditParties(records, scope, sourcePaymentId);
  const openTargets = targets.map(({ id, shortfallPence }) => ({ id, openPence: shortfallPence }));
  const partsByReceiptId = new Map();
  for (const { receipt, excessPence } of sources.flatMap(listExcesses)) {
    const lumpSum = { ...receipt, transferId: receipt.transferId ?? scope.generateId() };
    const parts = [];
    let remainingPence = excessPence;
    while (remainingPence > 0 && openTargets.length > 0) {
      const [target] = openTargets;
      const amountPence = Math.min(remainingPence, target.openPence);
      parts.push({ ...lumpSum, id: scope.generateId(), paymentId: target.id, amountPence });
      remainingPence -= amountPence;
      target.openPence -= amountPence;
      if (target.openPence === 0) {
        openTargets.shift();
      }
    }
    if (parts.length > 0) {
      const keptPence = receipt.amountPence - sumPence(parts, 'amountPence');
      partsByReceiptId.set(receipt.id, [{ ...lumpSum, amountPence: keptPence }, ...parts]);
    }
  }
  const receipts = records.receipts
    .flatMap((receipt) => partsByReceiptId.get(receipt.id) ?? receipt)
    .filter(({ amountPence }) => amountPence > 0);
  return { ...records, receipts: mergeLumpSumParts(receipts) };
}

/**
 * Removes the payments in the Set `paymentIds`, with their receipts. Their share of a lump sum moves
 * to the latest payment that holds another part, so that the sum still matches the bank's.
 */
export function removePayments(records, paymentIds) {
  const payments = records.payments.filter(({ id }) => !paymentIds.has(id));
  const receiptsByPaymentId = groupBy(records.receipts, ({ paymentId }) => paymentId);
  const holderIdsByTransferId = new Map(
    payments
      .flatMap(({ id }) => receiptsByPaymentId.get(id) ?? [])
      .filter(({ transferId }) => transferId)
      .map(({ transferId, paymentId }) => [transferId, paymentId]),
  );
  const receipts = records.receipts.flatMap((receipt) => {
    if (!paymentIds.has(receipt.paymentId)) {
      return receipt;
    }
    const paymentId = holderIdsByTransferId.get(receipt.transferId);
    return paymentId ? { ...receipt, paymentId } : [];
  });
  return { payments, receipts: mergeLumpSumParts(receipts) };
}

function editReceipt(storedReceipt, { date, amountPence, reference }) {
  // Changing one part would make a lump sum differ from the transfer that was made.
  if (storedReceipt.transferId) {
    return storedReceipt;
  }
  if (date !== storedReceipt.date || amountPence !== storedReceipt.amountPence) {
    return { ...storedReceipt, date, amountPence, reference, entrySource: 'manual' };
  }
  return reference === storedReceipt.reference ? storedReceipt : { ...storedReceipt, reference };
}

/** Adds or replaces `payment` and its receipts. Leaving out part of a lump sum removes all of it. */
export function putPayment(records, { receipts: receiptInputs, ...payment }, { generateId }) {
  const inputsById = new Map(receiptInputs.map((input) => [input.receiptId, input]));
  const ownReceipts = records.receipts.filter(({ paymentId }) => paymentId === payment.id);
  const removedTransferIds = new Set(
    ownReceipts
      .filter(({ id }) => !inputsById.has(id))
      .map(({ id, transferId }) => transferId ?? id),
  );
  const keptReceipts = records.receipts
    .filter(({ id, transferId }) => !removedTransferIds.has(transferId ?? id))
    .map((receipt) =>
      receipt.paymentId === payment.id ? editReceipt(receipt, inputsById.get(receipt.id)) : receipt,
    );
  const newReceipts = receiptInputs
    .filter(({ receiptId }) => !ownReceipts.some(({ id }) => id === receiptId))
    .map(({ receiptId, ...fields }) => ({
      ...fields,
      id: generateId(),
      paymentId: payment.id,
      entrySource: 'manual',
    }));
  const otherPayments = records.payments.filter(({ id }) => id !== payment.id);
  return addPayments({ payments: otherPayments, receipts: [...keptReceipts, ...newReceipts] }, [
    payment,
  ]);
}

/** Settles the payments in the Set `paymentIds`: as one lump sum on `date`, or each on its due date. */
export function markPaymentsPaid(records, paymentIds, { today, generateId }, date) {
  const lumpSumFields = date && { date, entrySource: 'manual', transferId: generateId() };
  const receipts = summarizePayments(records, today)
    .filter(({ id, shortfallPence }) => paymentIds.has(id) && shortfallPence > 0)
    .map(({ id, dueDate, shortfallPence }) => ({
      id: generateId(),
      paymentId: id,
      amountPence: shortfallPence,
      date: getDefaultReceiptDate(dueDate, today),
      entrySource: 'pattern',
      ...lumpSumFields,
    }));
  return { ...records, receipts: [...records.receipts, ...mergeLumpSumParts(receipts)] };
}

/**
 * Sets each amount due that differs from its receipts by the Collect and Pay fee to what arrived.
 * With `includesOtherMethods`, payments of any method are corrected, and become Collect and Pay.
 */
export function correctFeeDifferences(records, { today, role }, { includesOtherMethods } = {}) {
  const needsCorrection = includesOtherMethods ? hasPossibleFeeDifference : hasFeeDifference;
  const summaries = summarizePayments(records, today);
  const payments = records.payments.map((payment, index) =>
    needsCorrection(summaries[index], role)
      ? { ...payment, method: 'collect', amountDuePence: summaries[index].amountReceivedPence }
      : payment,
  );
  return { ...records, payments };
}
