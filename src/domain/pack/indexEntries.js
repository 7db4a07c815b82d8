import { getLetterTitle } from '../../content/letters/index.js';
import { getCallTitle } from '../calls/callLabels.js';
import { formatDay, formatShortDay, formatTime, toDay } from '../dates.js';
import { describeFiles, DOCUMENT_KIND_LABELS } from '../documents/documentLabels.js';
import { formatPence } from '../money.js';
import { formatNightCounts } from '../nights/nightLabels.js';
import { formatCount } from '../text.js';
import { isSchedule } from './packItems.js';

export const SCHEDULE_TITLES = {
  chronology: 'Chronology',
  nights: 'Nights of shared care',
  payments: 'Payments and arrears',
  calls: 'Calls to the service',
};

export function formatPeriod({ rangeFrom, rangeTo }) {
  return `${formatShortDay(rangeFrom)} to ${formatShortDay(rangeTo)}`;
}

function describeDocument({ document, files }) {
  return {
    title: document.title,
    description: `${DOCUMENT_KIND_LABELS[document.kind]} · ${describeFiles(files)}`,
    shortDescription: describeFiles(files),
    date: document.documentDate,
    hasOnlyPhotos: files.every(({ mimeType }) => mimeType === 'image/jpeg'),
  };
}

function describeLetterStatus({ sentDate }) {
  return sentDate ? `Letter sent ${formatShortDay(sentDate)}` : 'Draft letter, not marked as sent';
}

function describePayment({ payment }) {
  const amount = formatPence(payment.amountDuePence);
  return {
    title: payment.kind === 'openingBalance' ? `Opening balance of ${amount}` : `${amount} due`,
    description: `Payment · ${formatPence(payment.amountReceivedPence)} paid`,
    date: payment.dueDate,
  };
}

/** The cover counts 365 days, so the printed index says that this count is the period's. */
function describeNightSchedule({ childTotals }) {
  const nightCounts = formatNightCounts(childTotals.map((child) => child.nightCount));
  const shortDescription = `${nightCounts} with the paying parent`;
  return { description: `${shortDescription} in the period`, shortDescription };
}

// Descriptions never hold the user's own text, so the index can draw them in a standard font.
const ITEM_DESCRIBERS = {
  chronology: () => ({ description: 'Events in this pack, in date order' }),
  nights: describeNightSchedule,
  payments: ({ schedule }) => ({
    description: `${formatCount(schedule.payments.length, 'payment')} due in the period`,
    shortDescription: formatCount(schedule.payments.length, 'payment'),
  }),
  calls: ({ calls }) => ({ description: formatCount(calls.length, 'call') }),
  document: describeDocument,
  letter: ({ letter }) => ({
    title: getLetterTitle(letter.templateKey),
    description: describeLetterStatus(letter),
    date: letter.letterDate,
  }),
  night: ({ id, statusText }) => ({
    title: `Night of ${formatDay(id)}`,
    description: statusText,
    date: id,
  }),
  payment: describePayment,
  call: ({ call }) => ({
    title: getCallTitle(call),
    description: `Call at ${formatTime(call.at)}`,
    date: toDay(call.at),
  }),
};

/** Returns an item's `title`, `description` and `dateText`, for the index and the builder. */
export function describeItem(item, period) {
  const fields = ITEM_DESCRIBERS[item.type](item);
  return isSchedule(item)
    ? { ...fields, title: SCHEDULE_TITLES[item.type], dateText: formatPeriod(period) }
    : { ...fields, dateText: formatShortDay(fields.date) };
}
