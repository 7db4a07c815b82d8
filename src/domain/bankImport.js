import { compareByDate, isPastDue, summarizeArrears, summarizePayments } from './arrears.js';
import { allocateBankRows, findRecordedTransfers, MAX_EARLY_DAY_COUNT } from './bankMatching.js';
import { addDaysToDay, addMonthsToDay, countDaysBetween } from './dates.js';
import { sumPence } from './money.js';
import { addPayments, markPaymentsPaid } from './paymentEdits.js';

/** The new past amounts due about which a statement from `firstDay` to `lastDay` says nothing. */
function findUncoveredPayments(scheduledPayments, { firstDay, lastDay }, today) {
  const fromDay = addDaysToDay(firstDay, -MAX_EARLY_DAY_COUNT);
  const toDay = addDaysToDay(lastDay, MAX_EARLY_DAY_COUNT - 1);
  return scheduledPayments.filter(
    (payment) =>
      isPastDue(payment, today) && (payment.dueDate < fromDay || payment.dueDate > toDay),
  );
}

function addScheduledPayments(
  records,
  { scheduledPayments, uncoveredIds, uncoveredStatus },
  scope,
) {
  const isKept = ({ id }) => ['paid', 'unpaid'].includes(uncoveredStatus) || !uncoveredIds.has(id);
  const scheduledRecords = addPayments(records, scheduledPayments.filter(isKept));
  return uncoveredStatus === 'paid'
    ? markPaymentsPaid(scheduledRecords, uncoveredIds, scope)
    : scheduledRecords;
}

function getImportedFields({ date, importKey }) {
  return { date, importKey, entrySource: 'bankImport' };
}

/** The bank's date replaces the one that was typed or assumed. */
function confirmRecordedReceipts(receipts, transfersByRow) {
  const rowsByTransferId = new Map([...transfersByRow].map(([row, { id }]) => [id, row]));
  return receipts.map((receipt) => {
    const row = rowsByTransferId.get(receipt.transferId ?? receipt.id);
    return row
      ? { ...receipt, ...getImportedFields(row), reference: receipt.reference ?? row.reference }
      : receipt;
  });
}

function createImportedReceipts(row, parts, generateId) {
  const transferId = parts.length > 1 ? generateId() : null;
  return parts.map(({ payment, amountPence }) => ({
    ...getImportedFields(row),
    id: generateId(),
    paymentId: payment.id,
    amountPence,
    reference: row.reference || null,
    transferId,
  }));
}

function classifyParts(row, parts) {
  if (parts.length !== 1) {
    return { outcome: parts.length === 0 ? 'unmatched' : 'lumpSum' };
  }
  const [{ payment, amountPence, creditPence }] = parts;
  if (creditPence > 0) {
    return { outcome: 'credit' };
  }
  if (payment.kind === 'openingBalance' || amountPence < payment.amountDuePence) {
    return { outcome: 'part' };
  }
  const dayCount = countDaysBetween(payment.dueDate, row.date);
  return {
    outcome: ['early', 'onTime', 'late'][Math.sign(dayCount) + 1],
    dayCount: Math.abs(dayCount),
  };
}

/** Such rows may belong to months with no amount due yet, and would then hide real arrears. */
function countRowsAfterSchedule(rows, payments) {
  if (payments.length === 0) {
    return 0;
  }
  const scheduleEndDay = addMonthsToDay(payments.at(-1).dueDate, 1);
  return rows.filter(({ date }) => date >= scheduleEndDay).length;
}

/**
 * Works out an import without saving it. Returns the resulting `records`, their `totals`, and one
 * line for each ticked row that is not yet imported.
 *
 * `request` is the result of `selectStatementRows`, with:
 * - `separateKeys`: the rows that the user says are not the recorded receipt they resemble.
 * - `scheduledPayments`: new amounts due that are saved with the import.
 * - `uncoveredStatus`: `paid`, `unpaid` or `omitted`, for those outside the statement's dates.
 */
export function planBankImport(storedRecords, request, scope) {
  const { scheduledPayments = [], uncoveredStatus } = request;
  const separateKeys = new Set(request.separateKeys);
  const importedKeys = new Set(storedRecords.receipts.map(({ importKey }) => importKey));
  const rows = request.rows
    .filter(({ importKey }) => !importedKeys.has(importKey))
    .sort(compareByDate);

  const transfersByRow = findRecordedTransfers(
    rows.filter(({ importKey }) => !separateKeys.has(importKey)),
    addPayments(storedRecords, scheduledPayments),
    request,
  );
  const uncoveredIds = new Set(
    findUncoveredPayments(scheduledPayments, request, scope.today).map(({ id }) => id),
  );
  const { payments, receipts } = addScheduledPayments(
    { ...storedRecords, receipts: confirmRecordedReceipts(storedRecords.receipts, transfersByRow) },
    { scheduledPayments, uncoveredIds, uncoveredStatus },
    scope,
  );
  const newRows = rows.filter((row) => !transfersByRow.has(row));
  const partsByRow = allocateBankRows(newRows, { payments, receipts }, scope);
  const importedReceipts = newRows.flatMap((row) =>
    createImportedReceipts(row, partsByRow.get(row), scope.generateId),
  );

  const records = { payments, receipts: [...receipts, ...importedReceipts] };
  const lines = rows.map((row) =>
    transfersByRow.has(row)
      ? { ...row, outcome: 'recorded', recordedDate: transfersByRow.get(row).date, parts: [] }
      : { ...row, ...classifyParts(row, partsByRow.get(row)), parts: partsByRow.get(row) },
  );
  const unmatchedCount = lines.filter(({ outcome }) => outcome === 'unmatched').length;
  return {
    records,
    lines,
    totals: summarizeArrears(summarizePayments(records, scope.today)),
    addedCreditPence: sumPence([...partsByRow.values()].flat(), 'creditPence'),
    importedCount: lines.length - unmatchedCount,
    unmatchedCount,
    uncoveredCount: uncoveredIds.size,
    afterScheduleCount: countRowsAfterSchedule(newRows, payments),
  };
}
