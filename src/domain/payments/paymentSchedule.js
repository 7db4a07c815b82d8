import { summarizePayments } from './arrears.js';
import { addDaysToDay, addMonthsToDay } from '../dates.js';

/** An existing payment within `overlapDayCount` of a new due date is the same instalment. */
export const FREQUENCIES = {
  weekly: { label: 'Weekly', dayCount: 7, overlapDayCount: 3 },
  fortnightly: { label: 'Fortnightly', dayCount: 14, overlapDayCount: 6 },
  fourWeekly: { label: 'Four-weekly', dayCount: 28, overlapDayCount: 13 },
  monthly: { label: 'Monthly', overlapDayCount: 15 },
};

/** Months are counted from `firstDueDate`, so the 31st returns after a short month. */
export function listDueDates({ frequency, firstDueDate, endDate }) {
  const { dayCount } = FREQUENCIES[frequency];
  const getDueDate = (index) =>
    dayCount ? addDaysToDay(firstDueDate, index * dayCount) : addMonthsToDay(firstDueDate, index);
  const dueDates = [];
  for (let dueDate = firstDueDate; dueDate <= endDate; dueDate = getDueDate(dueDates.length)) {
    dueDates.push(dueDate);
  }
  return dueDates;
}

/**
 * Returns the schedule's `dueDates` that the oldest-first `payments` do not already cover.
 * `existingCount` counts the payments within its range, which stay as they are.
 */
export function planSchedule(schedule, payments, today) {
  const { overlapDayCount } = FREQUENCIES[schedule.frequency];
  const existingDates = payments
    .filter(({ kind }) => kind === 'regular')
    .map(({ dueDate }) => dueDate);
  const allDueDates = listDueDates(schedule);
  let existingIndex = 0;
  const dueDates = allDueDates.filter((dueDate) => {
    const fromDay = addDaysToDay(dueDate, -overlapDayCount);
    while (existingDates[existingIndex] < fromDay) {
      existingIndex += 1;
    }
    const isCovered = existingDates[existingIndex] <= addDaysToDay(dueDate, overlapDayCount);
    existingIndex += Number(isCovered);
    return !isCovered;
  });
  return {
    dueDates,
    pastCount: dueDates.filter((dueDate) => dueDate < today).length,
    skippedCount: allDueDates.length - dueDates.length,
    existingCount: existingDates.filter(
      (date) => date >= schedule.firstDueDate && date <= schedule.endDate,
    ).length,
  };
}

/** True when the only receipt was assumed from the amount due, and so may follow a change to it. */
function isMarkedPaid({ receipts, amountDuePence }) {
  const [receipt] = receipts;
  return (
    receipts.length === 1 &&
    receipt.entrySource === 'pattern' &&
    !receipt.transferId &&
    receipt.amountPence === amountDuePence
  );
}

/** Returns the regular payments in a change's range, and the receipts that were assumed for them. */
export function findAmountChangeTargets(records, { fromDay, toDay }, today) {
  const summaries = summarizePayments(records, today).filter(
    ({ kind, dueDate }) => kind === 'regular' && dueDate >= fromDay && (!toDay || dueDate <= toDay),
  );
  return {
    paymentIds: new Set(summaries.map(({ id }) => id)),
    assumedReceiptIds: new Set(
      summaries.filter(isMarkedPaid).map(({ receipts }) => receipts[0].id),
    ),
  };
}

/** With `markedPaidAt: 'newAmount'`, payments that were marked as paid in full stay so. */
export function applyAmountChange(records, change, today) {
  const { amountDuePence, markedPaidAt } = change;
  const { paymentIds, assumedReceiptIds } = findAmountChangeTargets(records, change, today);
  const followsChange = ({ id }) => markedPaidAt === 'newAmount' && assumedReceiptIds.has(id);
  return {
    payments: records.payments.map((payment) =>
      paymentIds.has(payment.id) ? { ...payment, amountDuePence } : payment,
    ),
    receipts: records.receipts
      .map((receipt) =>
        followsChange(receipt) ? { ...receipt, amountPence: amountDuePence } : receipt,
      )
      .filter(({ amountPence }) => amountPence > 0),
  };
}
