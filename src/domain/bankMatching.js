// Decides which amounts due each ticked bank transaction pays.
import { compareByDate, listTransfers, summarizePayments } from './arrears.js';
import { isFeeDifference } from './collectFee.js';
import { addDaysToDay, countDaysBetween } from './dates.js';
import { groupBy } from './groupBy.js';

// A weekend or bank holiday moves a transfer by up to three days, which is under half a week.
const NEARBY_DAY_OFFSETS = [0, -1, 1, -2, 2, -3, 3];
export const MAX_EARLY_DAY_COUNT = 7;
const MAX_SAME_PERIOD_DAY_COUNT = 27;

/** Pairs each row with at most one dated target, nearest dates first. Returns a Map by row. */
function pairNearbyItems(rows, targets, canPair) {
  const targetsByDate = groupBy(targets, ({ date }) => date);
  const pairs = new Map();
  const pairedTargets = new Set();
  for (const dayOffset of NEARBY_DAY_OFFSETS) {
    for (const row of rows.filter((unpairedRow) => !pairs.has(unpairedRow))) {
      const target = targetsByDate
        .get(addDaysToDay(row.date, dayOffset))
        ?.find((candidate) => !pairedTargets.has(candidate) && canPair(row, candidate));
      if (target) {
        pairs.set(row, target);
        pairedTargets.add(target);
      }
    }
  }
  return pairs;
}

/** Maps each of the date-ordered `rows` to the index of the latest payment due by then, or -1. */
function findCurrentIndexes(rows, payments) {
  let index = -1;
  return new Map(
    rows.map((row) => {
      while (payments[index + 1]?.dueDate <= row.date) {
        index += 1;
      }
      return [row, index];
    }),
  );
}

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
 * Returns a Map from each row to the stored transfer that already records it: one of the same
 * amount, either within three days or against the payment that was due at the time.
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
  for (const [row, index] of findCurrentIndexes(rows, payments)) {
    const transfer = transfersByPaymentId
      .get(payments[index]?.id)
      ?.find((other) => !pairedTransfers.has(other) && isSameTransferRedated(row, other, firstDay));
    if (transfer && !pairs.has(row)) {
      pairs.set(row, transfer);
      pairedTransfers.add(transfer);
    }
  }
  return pairs;
}

function isExactAmount(row, slot, role) {
  const isUnpaid = slot.openPence === slot.payment.amountDuePence;
  return (
    row.amountPence === slot.openPence ||
    (isUnpaid && isFeeDifference(slot.payment, row.amountPence, role))
  );
}

function fillExactSlot(row, slot) {
  slot.openPence = 0;
  return [{ payment: slot.payment, amountPence: row.amountPence, creditPence: 0 }];
}

/** Pays `slots` in order. What is left over is a credit on `creditSlot`. */
function fillSlots(row, slots, creditSlot) {
  const parts = [];
  let remainingPence = row.amountPence;
  for (const slot of slots) {
    const amountPence = Math.min(slot.openPence, remainingPence);
    if (amountPence > 0) {
      parts.push({ payment: slot.payment, amountPence, creditPence: 0 });
      slot.openPence -= amountPence;
      remainingPence -= amountPence;
    }
    if (remainingPence === 0) {
      return parts;
    }
  }
  const creditPart = parts.find(({ payment }) => payment === creditSlot.payment);
  const amountPence = (creditPart?.amountPence ?? 0) + remainingPence;
  return [
    ...parts.filter((part) => part !== creditPart),
    { payment: creditSlot.payment, amountPence, creditPence: remainingPence },
  ];
}

function* iterateSlots({ slots, oldestOpenIndex, currentIndex, earlySlot }) {
  if (currentIndex >= 0) {
    yield slots[currentIndex];
  }
  for (let index = oldestOpenIndex; index < currentIndex; index += 1) {
    yield slots[index];
  }
  if (earlySlot) {
    yield earlySlot;
  }
}

function allocateRow(row, { slots, oldestOpenIndex, currentIndex, role }) {
  const currentSlot = slots[currentIndex];
  const nextSlot = slots[currentIndex + 1];
  const isEarly =
    nextSlot?.payment.kind === 'regular' &&
    countDaysBetween(row.date, nextSlot.date) <= MAX_EARLY_DAY_COUNT;
  const earlySlot = isEarly ? nextSlot : undefined;
  const exactSlot = [currentSlot, earlySlot].find((slot) => slot && isExactAmount(row, slot, role));
  if (exactSlot) {
    return fillExactSlot(row, exactSlot);
  }
  const creditSlot = currentSlot ?? earlySlot;
  const orderedSlots = iterateSlots({ slots, oldestOpenIndex, currentIndex, earlySlot });
  return creditSlot ? fillSlots(row, orderedSlots, creditSlot) : [];
}

/**
 * Returns a Map from each row to its `[{ payment, amountPence, creditPence }]` parts. An exact amount
 * near a due date pays that date. Any other pays the latest amount due, then arrears oldest first,
 * then an amount due within a week. A row from before the first amount due gets no parts.
 */
export function allocateBankRows(rows, records, { role, today }) {
  const slots = summarizePayments(records, today).map((payment) => ({
    payment,
    date: payment.dueDate,
    openPence: payment.shortfallPence,
  }));
  const onTimePairs = pairNearbyItems(
    rows,
    slots.filter(({ payment }) => payment.kind === 'regular'),
    (row, slot) => isExactAmount(row, slot, role),
  );
  const partsByRow = new Map(
    [...onTimePairs].map(([row, slot]) => [row, fillExactSlot(row, slot)]),
  );
  const otherRows = rows.filter((row) => !partsByRow.has(row)).sort(compareByDate);
  let oldestOpenIndex = 0;
  for (const [row, currentIndex] of findCurrentIndexes(otherRows, records.payments)) {
    while (slots[oldestOpenIndex]?.openPence === 0) {
      oldestOpenIndex += 1;
    }
    partsByRow.set(row, allocateRow(row, { slots, oldestOpenIndex, currentIndex, role }));
  }
  return partsByRow;
}
