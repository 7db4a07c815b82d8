import { caseRepository } from '../database/repositories/caseRepository.js';
import { packItemRepository } from '../database/repositories/packItemRepository.js';
import { summarizePayments } from '../domain/payments/arrears.js';
import { addDaysToDay } from '../domain/dates.js';
import { groupBy } from '../domain/groupBy.js';
import { describeItem } from '../domain/pack/indexEntries.js';
import { buildNightSchedule, describeDateStatus } from '../domain/pack/nightSchedule.js';
import { assignReferences, getItemKey, isSchedule } from '../domain/pack/packItems.js';
import { estimatePackBytes } from '../domain/pack/packSize.js';
import { WINDOW_DAY_COUNT } from '../domain/sharedCare.js';
import { listLetterProblems } from './letterService.js';
import { getSharedCareSummary, listNights } from './nightService.js';
import { getPaymentSchedule } from './paymentService.js';
import { getProfile } from './profileService.js';
import { getToday } from './recordStamps.js';

// Each resolves to `{ id, ...data }` for those of `ids` that exist in the case.
const RECORD_LOADERS = {
  async document(connection, caseId, ids) {
    const documents = await packItemRepository.listDocuments(connection, caseId, ids);
    const files = await packItemRepository.listDocumentFiles(connection, caseId, ids);
    const filesByDocumentId = groupBy(files, (file) => file.documentId);
    return documents
      .filter(({ id }) => filesByDocumentId.has(id))
      .map((document) => ({
        id: document.id,
        document,
        files: filesByDocumentId.get(document.id),
      }));
  },

  async letter(connection, caseId, ids) {
    const letters = await packItemRepository.listLetters(connection, caseId, ids);
    return letters.map((letter) => ({
      id: letter.id,
      letter,
      isIncomplete: listLetterProblems(letter).length > 0,
    }));
  },

  async night(connection, caseId, dates) {
    const nights = await packItemRepository.listNights(connection, caseId, dates);
    const notes = await packItemRepository.listNightNotes(connection, caseId, dates);
    const caseRecord = await caseRepository.getCase(connection, caseId);
    const notesByDate = new Map(notes.map((note) => [note.date, note]));
    return [...groupBy(nights, (night) => night.date)].map(([date, dateNights]) => ({
      id: date,
      nights: dateNights,
      note: notesByDate.get(date),
      statusText: describeDateStatus(dateNights, caseRecord),
    }));
  },

  async payment(connection, caseId, ids, today) {
    const payments = await packItemRepository.listPayments(connection, caseId, ids);
    const receipts = await packItemRepository.listReceipts(connection, caseId, ids);
    return summarizePayments({ payments, receipts }, today).map((payment) => ({
      id: payment.id,
      payment,
    }));
  },

  async call(connection, caseId, ids) {
    const calls = await packItemRepository.listCalls(connection, caseId, ids);
    return calls.map((call) => ({ id: call.id, call }));
  },
};

const SCHEDULE_LOADERS = {
  chronology: async () => ({}),

  async nights(context, caseRecord, { rangeFrom, rangeTo }) {
    const fromDay = addDaysToDay(rangeFrom, -WINDOW_DAY_COUNT);
    const records = await listNights(context, caseRecord.id, fromDay, rangeTo);
    return {
      ...buildNightSchedule(records, { caseRecord, rangeFrom, rangeTo }),
      summary: await getSharedCareSummary(context, caseRecord.id, rangeTo),
    };
  },

  async payments(context, { id }, { rangeFrom, rangeTo }) {
    return {
      schedule: await getPaymentSchedule(context, id, { fromDay: rangeFrom, toDay: rangeTo }),
    };
  },

  calls: (context, { id }, period) =>
    context.database.read(async (connection) => {
      const callIds = await packItemRepository.findItemIds(connection, id, 'call', period);
      return { calls: await packItemRepository.listCalls(connection, id, callIds) };
    }),
};

/** Loads and describes the single records among `itemRefs`, in order, without deleted ones. */
export async function loadRecordItems(context, caseId, itemRefs) {
  const recordRefs = itemRefs.filter((itemRef) => !isSchedule(itemRef));
  const itemsByKey = new Map();
  await context.database.read(async (connection) => {
    for (const [type, refs] of groupBy(recordRefs, (itemRef) => itemRef.type)) {
      const ids = refs.map(({ id }) => id);
      for (const data of await RECORD_LOADERS[type](connection, caseId, ids, getToday(context))) {
        const item = { type, ...data };
        itemsByKey.set(getItemKey(item), { ...item, ...describeItem(item) });
      }
    }
  });
  return recordRefs.map((itemRef) => itemsByKey.get(getItemKey(itemRef))).filter(Boolean);
}

/** With several cases, the profile's reference may be that of another case. */
async function findCaseReference(context, { serviceRef }, profile) {
  const cases = await context.database.read(caseRepository.listCases);
  return serviceRef ?? (cases.length === 1 ? profile.reference : null);
}

/** Returns everything that the pack of `selection` prints. The preview and the PDF both use it. */
export async function loadPackContent(context, caseId, selection) {
  const caseRecord = await context.database.read((connection) =>
    caseRepository.getCase(connection, caseId),
  );
  const loadedItems = await loadRecordItems(context, caseId, selection.itemRefs);
  for (const { type } of selection.itemRefs.filter(isSchedule)) {
    const item = { type, ...(await SCHEDULE_LOADERS[type](context, caseRecord, selection)) };
    loadedItems.push({ ...item, ...describeItem(item, selection) });
  }
  const itemsByKey = new Map(loadedItems.map((item) => [getItemKey(item), item]));
  const items = assignReferences(
    selection.itemRefs.map((itemRef) => itemsByKey.get(getItemKey(itemRef))).filter(Boolean),
  );
  const profile = await getProfile(context);
  return {
    ...selection,
    caseRecord,
    caseReference: await findCaseReference(context, caseRecord, profile),
    items,
    estimatedBytes: estimatePackBytes(items),
    profile,
    today: getToday(context),
  };
}
