// Decides which amounts due each ticked bank transaction pays.
import { compareByDate, summarizePayments } from '../payments/arrears.js';
import { isFeeDifference } from '../payments/collectFee.js';
import { addDaysToDay, countDaysBetween } from '../dates.js';
import { groupBy } from '../groupBy.js';

// A weekend or bank holiday moves a transfer by up to three days, which is under half a week.
const NEARBY_DAY_OFFSETS = [0, -1, 1, -2, 2, -3, 3];
export const MAX_NEARBY_DAY_COUNT = NEARBY_DAY_OFFSETS.at(-1);
export const MAX_EARLY_DAY_COUNT = 7;

/** Pairs each row with at most one dated target, nearest dates first. Returns a Map by row. */
export function pairNearbyItems(rows, targets, canPair) {
  const rowsByDate = groupBy(rows, ({ date }) => date);
  const pairs = new Map();
  const unpairedTargets = new Set(targets);
  for (const dayOffset of NEARBY_DAY_OFFSETS) {
    for (const target of unpairedTargets) {
      const row = rowsByDate
        .get(addDaysToDay(target.date, -dayOffset))
        ?.find((candidate) => !pairs.has(candidate) && canPair(candidate, target));
      if (row) {
        pairs.set(row, target);
        unpairedTargets.delete(target);
      }
    }
  }
  return pairs;
}

/** Maps each of the date-ordered `rows` to the index of the latest payment due by then, or -1. */
export function findCurrentIndexes(rows, payments) {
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

/** Returns `nextPayment` when it is due soon enough for `row` to pay it early. */
export function findEarlyPayment(row, nextPayment) {
  const isEarly =
    nextPayment?.kind === 'regular' &&
    countDaysBetween(row.date, nextPayment.dueDate) <= MAX_EARLY_DAY_COUNT;
  return isEarly ? nextPayment : undefined;
}

function isExactAmount(row, slot, role) {
  const isUnpaid = slot.openPence === slot.payment.amountDuePence;
  return (
    row.amountPence === slot.openPence ||
    (isUnpaid && isFeeDifference(slot.payment, row.amountPence, role))
  );
}

/** With Collect and Pay the fee explains any difference. Otherwise it is a shortfall or a credit. */
function fillExactSlot(row, slot) {
  const differencePence = slot.payment.method === 'collect' ? 0 : row.amountPence - slot.openPence;
  slot.openPence = Math.max(0, -differencePence);
  const creditPence = Math.max(0, differencePence);
  return [{ payment: slot.payment, amountPence: row.amountPence, creditPence }];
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
  const earlySlot = findEarlyPayment(row, nextSlot?.payment) && nextSlot;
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
