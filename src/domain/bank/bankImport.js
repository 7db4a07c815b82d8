import {
  compareByDate,
  isPastDue,
  summarizeArrears,
  summarizePayments,
} from '../payments/arrears.js';
import { findUnconfirmedTransfers, findRecordedTransfers } from './bankDuplicates.js';
import { allocateBankRows, MAX_EARLY_DAY_COUNT } from './bankMatching.js';
import {
  addBankRows,
  confirmRecordedReceipts,
  findDisplacedTransfers,
  removeTransfers,
} from './bankReceipts.js';
import { addDaysToDay, addMonthsToDay, countDaysBetween } from '../dates.js';
import { sumPence } from '../money.js';
import { addPayments, markPaymentsPaid } from '../payments/paymentEdits.js';

/**
 * Returns the IDs of the new past amounts due about which the statement says nothing: those outside
 * its dates, unless one of `rows` pays them late or early.
 */
function findUncoveredIds(rows, storedRecords, request, scope) {
  const { scheduledPayments = [], firstDay, lastDay } = request;
  const allPayments = addPayments(storedRecords, scheduledPayments).payments;
  const startIndex = allPayments.findLastIndex(({ dueDate }) => dueDate <= firstDay);
  const payments = allPayments.slice(Math.max(0, startIndex));
  const partsByRow = allocateBankRows(rows, { payments, receipts: [] }, scope);
  const paidIds = new Set([...partsByRow.values()].map(([firstPart]) => firstPart?.payment.id));
  const isCovered = ({ id, dueDate }) =>
    paidIds.has(id) || (dueDate >= firstDay && dueDate <= lastDay);
  return new Set(
    scheduledPayments
      .filter((payment) => isPastDue(payment, scope.today) && !isCovered(payment))
      .map(({ id }) => id),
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

/** Leaves out the rows from before the first amount due, which are not saved. */
function listPayableRows(rows, [firstPayment]) {
  const fromDay = firstPayment && addDaysToDay(firstPayment.dueDate, -MAX_EARLY_DAY_COUNT);
  return rows.filter(({ date }) => date >= fromDay);
}

/** Splits the ticked rows into those that stored transfers record, and `newRows`. */
function matchStoredReceipts(rows, storedRecords, request) {
  const separateKeys = new Set(request.separateKeys);
  const replacedIds = new Set(request.replacedIds);
  const records = addPayments(storedRecords, request.scheduledPayments ?? []);
  const transfersByRow = findRecordedTransfers(
    rows.filter(({ importKey }) => !separateKeys.has(importKey)),
    records,
    request,
  );
  const newRows = rows.filter((row) => !transfersByRow.has(row));
  const confirmedReceipts = confirmRecordedReceipts(records.receipts, transfersByRow);
  const unmatchedRows = listPayableRows(newRows, records.payments).filter(
    ({ importKey }) => !separateKeys.has(importKey),
  );
  const unconfirmedTransfers = findUnconfirmedTransfers(
    unmatchedRows,
    { ...records, receipts: confirmedReceipts },
    request,
  );
  const replacedTransfers = unconfirmedTransfers.filter(({ id }) => replacedIds.has(id));
  const receipts = removeTransfers(confirmedReceipts, replacedTransfers);
  return { transfersByRow, newRows, unconfirmedTransfers, receipts };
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
 * - `replacedIds`: the `unconfirmedTransfers` that the user chose to remove.
 * - `scheduledPayments`: new amounts due that are saved with the import.
 * - `uncoveredStatus`: `paid`, `unpaid` or `omitted`, for those outside the statement's dates.
 */
export function planBankImport(storedRecords, request, scope) {
  const { scheduledPayments = [], uncoveredStatus } = request;
  const importedKeys = new Set(storedRecords.receipts.map(({ importKey }) => importKey));
  const rows = request.rows
    .filter(({ importKey }) => !importedKeys.has(importKey))
    .sort(compareByDate);

  const match = matchStoredReceipts(rows, storedRecords, request);
  const { transfersByRow, newRows, unconfirmedTransfers } = match;
  const uncoveredIds = findUncoveredIds(newRows, storedRecords, request, scope);
  const scheduledRecords = addScheduledPayments(
    { ...storedRecords, receipts: match.receipts },
    { scheduledPayments, uncoveredIds, uncoveredStatus },
    scope,
  );
  const { payments } = scheduledRecords;
  const displacedTransfers = findDisplacedTransfers(listPayableRows(newRows, payments), {
    payments,
    receipts: removeTransfers(storedRecords.receipts, [...transfersByRow.values()]),
  });
  const { receipts, partsByRow } = addBankRows(
    scheduledRecords,
    { rows: newRows, displacedTransfers },
    scope,
  );

  const records = { payments, receipts };
  const lines = rows.map((row) =>
    transfersByRow.has(row)
      ? { ...row, outcome: 'recorded', recordedDate: transfersByRow.get(row).date, parts: [] }
      : { ...row, ...classifyParts(row, partsByRow.get(row)), parts: partsByRow.get(row) },
  );
  const unmatchedCount = lines.filter(({ outcome }) => outcome === 'unmatched').length;
  return {
    records,
    lines,
    unconfirmedTransfers,
    totals: summarizeArrears(summarizePayments(records, scope.today)),
    addedCreditPence: sumPence(
      lines.flatMap(({ parts }) => parts),
      'creditPence',
    ),
    importedCount: lines.length - unmatchedCount,
    unmatchedCount,
    uncoveredCount: uncoveredIds.size,
    afterScheduleCount: countRowsAfterSchedule(newRows, payments),
  };
}
