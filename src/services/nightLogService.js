// Each function resolves to a change that `undoNightChange` accepts.
import { caseRepository } from '../database/repositories/caseRepository.js';
import { nightNoteRepository } from '../database/repositories/nightNoteRepository.js';
import { nightRepository } from '../database/repositories/nightRepository.js';
import { listDays } from '../domain/calendar.js';
import { parseInput } from '../domain/errors.js';
import { getChosenEntry, getLoggedEntry, getTapAction } from '../domain/nights/nightEntries.js';
import {
  createNightDetailsSchema,
  createNightRangeSchema,
  plannedAnswersSchema,
} from '../domain/nights/nightSchemas.js';
import { diffNights, diffNote, listNightSlots, writeChange } from './nightChanges.js';
import { assertCanEdit } from './planService.js';
import { getToday } from './recordStamps.js';

async function readRange(context, connection, caseId, { fromDay, toDay }) {
  const caseRecord = await caseRepository.getCase(connection, caseId);
  const nights = await nightRepository.listBetween(connection, caseId, fromDay, toDay);
  const today = getToday(context);
  const slots = listNightSlots(listDays(fromDay, toDay), caseRecord.children, nights).map(
    (slot) => ({ ...slot, role: caseRecord.role, today }),
  );
  return { caseRecord, nights, slots, today };
}

/** Logs `{ fromDay, toDay }` with the paying parent for every child, keeping existing details. */
export async function logNights(context, caseId, input) {
  assertCanEdit(context);
  const range = parseInput(createNightRangeSchema(getToday(context)), input);
  return context.database.write(async (connection) => {
    const { slots } = await readRange(context, connection, caseId, range);
    const nights = diffNights(context, slots, getLoggedEntry, 'manual');
    return writeChange(connection, caseId, { nights });
  });
}

/** Applies one tap to `date`, and adds its `action` to the result. `edit` changes nothing. */
export async function toggleNight(context, caseId, date) {
  assertCanEdit(context);
  const schema = createNightRangeSchema(getToday(context));
  const range = parseInput(schema, { fromDay: date, toDay: date });
  return context.database.write(async (connection) => {
    const { caseRecord, nights, slots, today } = await readRange(
      context,
      connection,
      caseId,
      range,
    );
    const action = getTapAction(nights, caseRecord, today);
    const getEntry = { log: getLoggedEntry, remove: () => null, edit: ({ night }) => night }[
      action
    ];
    const rows = diffNights(context, slots, getEntry, 'manual');
    return { ...(await writeChange(connection, caseId, { nights: rows })), action };
  });
}

/**
 * Saves `{ fromDay, toDay, choicesByChildId, note }`. A child without a choice is unchanged. `note`
 * belongs to `fromDay`: blank text deletes it, and undefined keeps it.
 */
export async function saveNightDetails(context, caseId, input) {
  assertCanEdit(context);
  const details = parseInput(createNightDetailsSchema(getToday(context)), input);
  const { fromDay: date, choicesByChildId, note: text } = details;
  return context.database.write(async (connection) => {
    const { slots } = await readRange(context, connection, caseId, details);
    const [note] = await nightNoteRepository.listBetween(connection, caseId, date, date);
    const getEntry = (slot) => getChosenEntry(choicesByChildId[slot.childId] ?? 'unchanged', slot);
    return writeChange(connection, caseId, {
      nights: diffNights(context, slots, getEntry, 'manual'),
      notes: input.note === undefined ? undefined : diffNote(context, { note, date, text }),
    });
  });
}

/** Answers past planned nights with `{ stayedDates, missedDates }`; other dates stay planned. */
export async function confirmPlannedNights(context, caseId, input) {
  assertCanEdit(context);
  const { stayedDates, missedDates } = parseInput(plannedAnswersSchema, input);
  const statusesByDate = new Map([
    ...stayedDates.map((date) => [date, 'stayed']),
    ...missedDates.map((date) => [date, 'missed']),
  ]);
  const getEntry = ({ night }) => ({
    withUser: night.withUser,
    status: statusesByDate.get(night.date) ?? 'planned',
  });
  return context.database.write(async (connection) => {
    const nights = await nightRepository.listPlannedBefore(connection, caseId, getToday(context));
    const slots = nights.map((night) => ({ night }));
    return writeChange(connection, caseId, { nights: diffNights(context, slots, getEntry) });
  });
}
