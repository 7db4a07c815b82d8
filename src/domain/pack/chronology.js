import { compareByDate } from '../payments/arrears.js';
import { formatShortDay, formatTime, toDay } from '../dates.js';
import { groupBy } from '../groupBy.js';
import { formatPence } from '../money.js';
import { describeWindowCount } from '../nights/nightLabels.js';
import { getWindowStart } from '../sharedCare.js';
import { formatCount } from '../text.js';
import { describeMonthDays } from './nightSchedule.js';

function createMonthEvent(names, month) {
  const { days, nightCount, missedCount } = month;
  const missedText = missedCount > 0 ? `, and ${missedCount} planned that did not happen` : '';
  return {
    date: days.at(-1).date,
    title: `${describeMonthDays(month)}: ${formatCount(nightCount, 'night')} with the paying parent${missedText}`,
    detail: names,
  };
}

/** In the records' first year the band rises as nights accumulate, with no change in the care. */
function createBandEvent(names, { date, band, nightCount }, firstRecordedDate) {
  const coverageText =
    firstRecordedDate > getWindowStart(date)
      ? `. The records start on ${formatShortDay(firstRecordedDate)}, so they cover only part of those days.`
      : '';
  return {
    date,
    title: `Shared-care band on these records changes to ${band.label.toLowerCase()}`,
    detail: `${names}: ${describeWindowCount(nightCount)}${coverageText}`,
    isKeyEvent: true,
  };
}

function listNightEvents({ calendars, summary }) {
  return calendars.flatMap(({ names, months, bandChanges }) => [
    ...months
      .filter(({ nightCount, missedCount }) => nightCount + missedCount > 0)
      .map((month) => createMonthEvent(names, month)),
    ...bandChanges.map((change) => createBandEvent(names, change, summary.firstRecordedDate)),
  ]);
}

function createAmountEvent({ id, type, date, duePence, paidPence }) {
  const titles = {
    due: `${formatPence(duePence)} due`,
    openingBalance: `${formatPence(duePence)} already owed`,
    receipt: `${formatPence(paidPence)} paid`,
  };
  return { id, date, title: titles[type] };
}

function listPaymentEvents({ payment, title, date }) {
  return [
    { id: payment.id, date, title },
    ...payment.receipts.map((receipt) => ({
      id: receipt.transferId ?? receipt.id,
      date: receipt.date,
      title: `${formatPence(receipt.amountPence)} paid`,
      detail: receipt.transferId && 'Part of a lump sum',
    })),
  ];
}

function createCallEvent({ id, at, summary }) {
  return {
    id,
    date: toDay(at),
    title: `Call with the service at ${formatTime(at)}`,
    detail: summary,
  };
}

function createItemEvent({ date, title, description }) {
  return { date, title, detail: description };
}

const EVENT_LISTERS = {
  chronology: () => [],
  nights: listNightEvents,
  payments: ({ schedule }) => schedule.ledger.map(createAmountEvent),
  calls: ({ calls }) => calls.map(createCallEvent),
  document: (item) => [{ ...createItemEvent(item), isKeyEvent: item.document.kind === 'decision' }],
  letter: (item) => [createItemEvent(item)],
  night: (item) => [createItemEvent(item)],
  payment: listPaymentEvents,
  call: ({ call }) => [createCallEvent(call)],
};

/** A record that is both in a schedule and picked by itself is one event with two references. */
function mergeRepeatedEvents(events) {
  const isInSchedule = !events[0].item.id;
  const groups = isInSchedule ? [events] : events.map((event) => [event]);
  return groups.map((group) => {
    const { item, ...event } = group[0];
    return { ...event, references: group.map((member) => member.item.reference) };
  });
}

/**
 * Returns `{ date, title, detail, isKeyEvent, references }`, oldest first. The events come from the
 * pack's own `items`, so the chronology cannot reveal a record that was left out.
 */
export function buildChronology(items) {
  // A schedule comes first, because it has the whole of a lump sum where a payment has a part.
  const orderedItems = [...items.filter(({ id }) => !id), ...items.filter(({ id }) => id)];
  const events = orderedItems.flatMap((item) =>
    EVENT_LISTERS[item.type](item).map((event) => ({ ...event, item })),
  );
  return [...groupBy(events, (event) => event.id ?? event).values()]
    .flatMap(mergeRepeatedEvents)
    .sort(compareByDate);
}
