// Finds the stored receipts that record the same money as a bank transaction.
import { listTransfers } from '../payments/arrears.js';
import {
  findCurrentIndexes,
  findEarlyPayment,
  MAX_EARLY_DAY_COUNT,
  MAX_NEARBY_DAY_COUNT,
  pairNearbyItems,
} from './bankMatching.js';
import { addDaysToDay, countDaysBetween } from '../dates.js';
import { groupBy } from '../groupBy.js';

// Under four weeks, so that one month's money is not taken for the next month's.
const MAX_SAME_PERIOD_DAY_COUNT = 27;

function isSameTransfer(row, transfer) {
  return (
    row.amountPence === transfer.amountPence && (!transfer.importKey || transfer.date === row.date)
  );
}

/** A receipt dated before the statement starts could be a real, earlier transfer. */
function isSameTransferRedated(row, transfer, firstDay) {
  return (
    isSameTransfer(row, transfer) &&
    (transfer.entrySource === 'pattern' || transfer.date >= firstDay) &&
    Math.abs(countDaysBetween(transfer.date, row.date)) <= MAX_SAME_PERIOD_DAY_COUNT
  );
}

/**
 * Returns a Map from each of the date-ordered `rows` to the stored transfer that already records it:
 * one of the same amount, either within three days or against a payment that the row could pay.
 */
export function findRecordedTransfers(
  rows,
  { payments, receipts },
  { alreadyImportedKeys, firstDay },
) {
  // These transfers are other rows of the same statement, so they are different money.
  const statementKeys = new Set(alreadyImportedKeys);
  const transfers = listTransfers(receipts).filter(
    ({ importKey }) => !statementKeys.has(importKey),
  );
  const pairs = pairNearbyItems(rows, transfers, isSameTransfer);
  const pairedTransfers = new Set(pairs.values());
  const transfersByPaymentId = groupBy(transfers, ({ paymentId }) => paymentId);
  const unpairedRows = rows.filter((row) => !pairs.has(row));
  for (const [row, index] of findCurrentIndexes(unpairedRows, payments)) {
    const transfer = [payments[index], findEarlyPayment(row, payments[index + 1])]
      .flatMap((payment) => transfersByPaymentId.get(payment?.id) ?? [])
      .find((other) => !pairedTransfers.has(other) && isSameTransferRedated(row, other, firstDay));
    if (transfer) {
      pairs.set(row, transfer);
      pairedTransfers.add(transfer);
    }
  }
  return pairs;
}

/** A row near the transfer's date may be part of it, and a later, larger row may include it. */
function couldBeAmongRows(transfer, rows) {
  const fromDay = addDaysToDay(transfer.date, -MAX_SAME_PERIOD_DAY_COUNT);
  const toDay = addDaysToDay(transfer.date, MAX_SAME_PERIOD_DAY_COUNT);
  return rows.some(
    ({ date, amountPence }) =>
      date >= fromDay && (date <= toDay || amountPence > transfer.amountPence),
  );
}

/**
 * Lists the typed or assumed transfers that the statement should show but that no ticked row
 * confirmed. Only the user can tell whether `newRows` are the same money in other amounts, or
 * whether an assumed receipt ever arrived.
 */
export function findUnconfirmedTransfers(newRows, { payments, receipts }, { firstDay, lastDay }) {
  const fromDay = addDaysToDay(firstDay, -MAX_NEARBY_DAY_COUNT);
  const toDay = addDaysToDay(lastDay, MAX_EARLY_DAY_COUNT);
  const paymentAtStart = payments.findLast(({ dueDate }) => dueDate <= firstDay);

  function isUnconfirmed(transfer) {
    const { date, entrySource, paymentId } = transfer;
    const isAssumed = entrySource === 'pattern';
    if (isAssumed && date >= firstDay && date <= lastDay) {
      return true;
    }
    const isNearStatement =
      (date >= fromDay && date <= toDay) || (isAssumed && paymentId === paymentAtStart?.id);
    return isNearStatement && couldBeAmongRows(transfer, newRows);
  }

  return listTransfers(receipts).filter(
    (transfer) => !transfer.importKey && isUnconfirmed(transfer),
  );
}
