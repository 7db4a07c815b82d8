import { PACK_PURPOSES } from '../content/packPurposes.js';
import { packItemRepository } from '../database/repositories/packItemRepository.js';
import { isValidDay, toDay } from '../domain/dates.js';
import { getLatestRecordDay } from '../domain/fieldSchemas.js';
import { canFindContactDetails, findContactDetails } from '../domain/pack/contactDetails.js';
import { findPackBlocker } from '../domain/pack/packBlockers.js';
import { getItemKey, RECORD_TYPES, toItemRef } from '../domain/pack/packItems.js';
import { loadPackContent, loadRecordItems } from './packContentService.js';
import { getToday } from './recordStamps.js';

const SCHEDULE_RECORD_TYPES = { nights: 'night', payments: 'payment', calls: 'call' };

// An agreement or a decision from before the period is often the key evidence.
const UNBOUNDED_TYPES = ['document', 'letter'];
const EARLIEST_DAY = '1900-01-01';

async function findItemRefs(context, caseId, type, period) {
  const ids = await context.database.read((connection) =>
    packItemRepository.findItemIds(connection, caseId, type, period),
  );
  return ids.map((id) => ({ type, id }));
}

function findCandidateRefs(context, caseId, type, period) {
  const allTime = { rangeFrom: EARLIEST_DAY, rangeTo: getLatestRecordDay(getToday(context)) };
  return findItemRefs(context, caseId, type, UNBOUNDED_TYPES.includes(type) ? allTime : period);
}

async function suggestItemRefs(context, caseId, { purpose, ...period }, counts) {
  const { scheduleTypes, documentKinds, letterKeys } = PACK_PURPOSES[purpose];
  const candidates = await loadRecordItems(context, caseId, [
    ...(await findItemRefs(context, caseId, 'letter', period)),
    ...(await findItemRefs(context, caseId, 'document', period)),
  ]);
  const records = candidates.filter(({ document, letter, isIncomplete }) =>
    document
      ? documentKinds.includes(document.kind)
      : letterKeys.includes(letter.templateKey) && letter.status === 'final' && !isIncomplete,
  );
  const schedules = scheduleTypes
    .filter((type) => type === 'chronology' || counts[SCHEDULE_RECORD_TYPES[type]] > 0)
    .map((type) => ({ type }));
  const itemRefs = [...schedules, ...records.map(toItemRef)];
  return itemRefs.every(({ type }) => type === 'chronology') ? [] : itemRefs;
}

async function findEarliestDay(context, caseId) {
  const date = await context.database.read((connection) =>
    packItemRepository.findEarliestDate(connection, caseId),
  );
  return date === null || isValidDay(date) ? date : toDay(date);
}

/**
 * For `{ purpose, rangeFrom, rangeTo }`, returns the `counts` of records to pick from by type, the
 * purpose's `suggestedItemRefs`, and the case's `earliestDay` (null without records).
 */
export async function getPackChoices(context, caseId, scope) {
  const counts = {};
  for (const type of RECORD_TYPES) {
    counts[type] = (await findCandidateRefs(context, caseId, type, scope)).length;
  }
  return {
    counts,
    suggestedItemRefs: await suggestItemRefs(context, caseId, scope, counts),
    earliestDay: await findEarliestDay(context, caseId),
  };
}

function toListEntry(item) {
  return {
    id: getItemKey(item),
    itemRef: toItemRef(item),
    reference: item.reference,
    title: item.title,
    description: item.shortDescription ?? item.description,
    dateText: item.dateText,
    hasOnlyPhotos: item.hasOnlyPhotos,
    isIncomplete: item.isIncomplete,
  };
}

/** Returns the newest `entries` of `type` to pick from, and `allItemRefs`, oldest first. */
export async function listPackCandidates(context, caseId, type, period, limit) {
  const allItemRefs = await findCandidateRefs(context, caseId, type, period);
  const items = await loadRecordItems(context, caseId, allItemRefs.slice(-limit).reverse());
  return { entries: items.map(toListEntry), allItemRefs };
}

/** Returns the index that `draft` would print, its size, and what the user should check first. */
export async function getPackPreview(context, caseId, draft) {
  const itemRefs =
    draft.itemRefs ?? (await getPackChoices(context, caseId, draft)).suggestedItemRefs;
  const content = await loadPackContent(context, caseId, { ...draft, itemRefs });
  return {
    entries: content.items.map(toListEntry),
    blocker: findPackBlocker(content),
    estimatedBytes: content.estimatedBytes,
    documentCount: content.items.filter(({ type }) => type === 'document').length,
    contactMatches: findContactDetails(content),
    isTextChecked: canFindContactDetails(content),
    profile: content.profile,
  };
}
