import { caseRepository } from '../database/repositories/caseRepository.js';
import { nightRepository } from '../database/repositories/nightRepository.js';
import { timelineRepository } from '../database/repositories/timelineRepository.js';
import { DAYS_PER_WEEK } from '../domain/calendar.js';
import { toDay as toCalendarDay } from '../domain/dates.js';
import { getLatestRecordDay } from '../domain/fieldSchemas.js';
import { groupBy } from '../domain/groupBy.js';
import { isUserPayer } from '../domain/sharedCare.js';
import {
  createBandChangeEntries,
  createWeekEntries,
  getBandHistoryStart,
  sortTimelineEntries,
  TIMELINE_TYPES,
} from '../domain/timeline/timeline.js';
import { getToday } from './recordStamps.js';

const EARLIEST_DAY = '1900-01-01';

async function readWeekEntries(connection, caseRecord, { fromDay, elapsedDay, limit }) {
  const weeklyCounts = await timelineRepository.countWeeklyNights(connection, caseRecord.id, {
    withUser: isUserPayer(caseRecord.role),
    fromDay,
    toDay: elapsedDay,
    limit: limit && limit * DAYS_PER_WEEK * caseRecord.children.length,
  });
  // The row limit can cut short only a week beyond the first `limit`.
  return createWeekEntries(weeklyCounts, caseRecord.children).slice(0, limit);
}

async function readPaymentEntries(connection, { id: caseId }, { fromDay, elapsedDay, limit }) {
  const range = { fromDay, toDay: elapsedDay, limit };
  const payments = await timelineRepository.listPayments(connection, caseId, range);
  const paymentIds = payments.map((payment) => payment.id);
  const receipts = await timelineRepository.listReceipts(
    connection,
    caseId,
    paymentIds,
    elapsedDay,
  );
  const receiptsByPaymentId = groupBy(receipts, (receipt) => receipt.paymentId);
  return payments.map((payment) => ({
    id: payment.id,
    type: 'payment',
    date: payment.dueDate,
    record: payment,
    receipts: receiptsByPaymentId.get(payment.id) ?? [],
  }));
}

function createRecordReader(type, listRecords, getDate) {
  return async (connection, caseRecord, range) => {
    const records = await listRecords(connection, caseRecord.id, range);
    return records.map((record) => ({ id: record.id, type, date: getDate(record), record }));
  };
}

const ENTRY_READERS = {
  nights: readWeekEntries,
  payment: readPaymentEntries,
  call: createRecordReader('call', timelineRepository.listCalls, ({ at }) => toCalendarDay(at)),
  document: createRecordReader(
    'document',
    timelineRepository.listDocuments,
    ({ documentDate }) => documentDate,
  ),
  letter: createRecordReader(
    'letter',
    timelineRepository.listLetters,
    ({ sentDate, letterDate }) => sentDate ?? letterDate,
  ),
};

async function readBandChangeEntries(connection, caseRecord, range) {
  const countedDates = await nightRepository.listStayedDates(connection, caseRecord.id, {
    withUser: isUserPayer(caseRecord.role),
    fromDay: getBandHistoryStart(range.fromDay),
    toDay: range.toDay,
  });
  return createBandChangeEntries(countedDates, caseRecord.children, range);
}

/**
 * Returns the newest `limit` entries, or all of them without a `limit`. Nights, payments and band
 * changes stop at today. Each entry has `id`, `type` and `date`, and by type:
 *
 * - `nights`: `weekStart`, `children: [{ childId, name, payerCount, receiverCount, missedCount }]`
 * - `bandChange`: `nightCount`, `band`, `isRise`, `childNames` (null for all the children)
 * - `payment`: `record`, and its `receipts` up to `toDay`
 * - `call`, `document`, `letter`: `record`
 */
export function listTimelineEntries(context, caseId, filters = {}, limit = undefined) {
  const today = getToday(context);
  const types = filters.types ?? TIMELINE_TYPES;
  const fromDay = filters.fromDay ?? EARLIEST_DAY;
  const toDay = filters.toDay ?? getLatestRecordDay(today);
  const range = { fromDay, toDay, elapsedDay: toDay < today ? toDay : today, limit };
  return context.database.read(async (connection) => {
    const caseRecord = await caseRepository.getCase(connection, caseId);
    const entryLists = [];
    for (const type of types.filter((name) => name !== 'bandChange')) {
      entryLists.push(await ENTRY_READERS[type](connection, caseRecord, range));
    }
    const entries = sortTimelineEntries(entryLists.flat()).slice(0, limit);
    if (!types.includes('bandChange')) {
      return entries;
    }
    const bandChanges = await readBandChangeEntries(connection, caseRecord, {
      // A full page has no room for changes older than its last entry.
      fromDay: entries.length === limit ? entries.at(-1).date : fromDay,
      toDay: range.elapsedDay,
    });
    return sortTimelineEntries([...entries, ...bandChanges]).slice(0, limit);
  });
}
