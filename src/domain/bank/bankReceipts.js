// Turns bank transactions into a case's receipts.
import { listTransfers } from '../payments/arrears.js';
import { allocateBankRows, MAX_EARLY_DAY_COUNT } from './bankMatching.js';
import { addDaysToDay } from '../dates.js';

function getImportedFields({ date, importKey }) {
  return { date, importKey, entrySource: 'bankImport' };
}

/** The bank's date replaces the one that was typed or assumed. */
export function confirmRecordedReceipts(receipts, transfersByRow) {
  const rowsByTransferId = new Map([...transfersByRow].map(([row, { id }]) => [id, row]));
  return receipts.map((receipt) => {
    const row = rowsByTransferId.get(receipt.transferId ?? receipt.id);
    return row
      ? { ...receipt, ...getImportedFields(row), reference: receipt.reference ?? row.reference }
      : receipt;
  });
}

export function removeTransfers(receipts, transfers) {
  const transferIds = new Set(transfers.map(({ id }) => id));
  return receipts.filter(({ id, transferId }) => !transferIds.has(transferId ?? id));
}

/**
 * A later statement that was imported first paid amounts due that only looked unpaid. Lists those
 * transfers, so that the date-ordered `rows` can be allocated ahead of them.
 */
export function findDisplacedTransfers(rows, { payments, receipts }) {
  if (rows.length === 0) {
    return [];
  }
  const latestDueDate = addDaysToDay(rows.at(-1).date, MAX_EARLY_DAY_COUNT);
  const payableIds = new Set(
    payments.filter(({ dueDate }) => dueDate <= latestDueDate).map(({ id }) => id),
  );
  return listTransfers(receipts).filter(
    ({ entrySource, date, parts }) =>
      entrySource === 'bankImport' &&
      date > rows[0].date &&
      parts.some(({ paymentId }) => payableIds.has(paymentId)),
  );
}

function createReceipts(fields, parts, generateId) {
  const transferId = parts.length > 1 ? generateId() : null;
  return parts.map(({ payment, amountPence }) => ({
    ...fields,
    id: generateId(),
    paymentId: payment.id,
    amountPence,
    transferId,
  }));
}

/** Keeps the stored receipts of `transfer` when it gets the same `parts` again, or none. */
function reallocateTransfer(transfer, parts, generateId) {
  const isStored = ({ payment, amountPence }) =>
    transfer.parts.some(
      (receipt) => receipt.paymentId === payment.id && receipt.amountPence === amountPence,
    );
  return parts.every(isStored)
    ? transfer.parts
    : createReceipts(transfer.parts[0], parts, generateId);
}

/** Returns the case's `receipts` with `rows` added, and the `partsByRow` of `allocateBankRows`. */
export function addBankRows(records, { rows, displacedTransfers }, scope) {
  const fixedReceipts = removeTransfers(records.receipts, displacedTransfers);
  const partsByRow = allocateBankRows(
    [...displacedTransfers, ...rows],
    { ...records, receipts: fixedReceipts },
    scope,
  );
  const reallocatedReceipts = displacedTransfers.flatMap((transfer) =>
    reallocateTransfer(transfer, partsByRow.get(transfer), scope.generateId),
  );
  const newReceipts = rows.flatMap((row) =>
    createReceipts(
      { ...getImportedFields(row), reference: row.reference || null },
      partsByRow.get(row),
      scope.generateId,
    ),
  );
  return { receipts: [...fixedReceipts, ...reallocatedReceipts, ...newReceipts], partsByRow };
}

/**
 * An imported transfer may have been split only because the amounts due were wrong. Allocates again
 * the lump sums that have a part on a payment in the Set `paymentIds`.
 */
export function reallocateImportedLumpSums(records, paymentIds, scope) {
  const displacedTransfers = listTransfers(records.receipts).filter(
    ({ entrySource, parts }) =>
      entrySource === 'bankImport' &&
      parts.length > 1 &&
      parts.some(({ paymentId }) => paymentIds.has(paymentId)),
  );
  const { receipts } = addBankRows(records, { rows: [], displacedTransfers }, scope);
  return { ...records, receipts };
}
