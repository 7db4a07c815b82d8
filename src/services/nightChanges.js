// Every write to nights is a "change": `{ nights, notes }`, each `{ removed, added }` lists of whole
// rows. Undo writes the same change in reverse, which restores IDs and timestamps exactly.
import { nightNoteRepository } from '../database/repositories/nightNoteRepository.js';
import { nightRepository } from '../database/repositories/nightRepository.js';
import { groupBy } from '../domain/groupBy.js';
import { areEntriesEqual } from '../domain/nights/nightEntries.js';
import { assertCanEdit } from './planService.js';
import { createChanges, createRecord } from './recordStamps.js';

const NO_ROWS = { removed: [], added: [] };

/** Returns `{ date, childId, night }` for each date and child; `night` is null when unlogged. */
export function listNightSlots(dates, children, nights) {
  const nightsByDate = groupBy(nights, (night) => night.date);
  return dates.flatMap((date) =>
    children.map(({ id: childId }) => ({
      date,
      childId,
      night: nightsByDate.get(date)?.find((night) => night.childId === childId) ?? null,
    })),
  );
}

/**
 * Returns the rows that give each slot the entry `getEntry(slot)`. The pack reports when a night
 * was recorded, so a changed row always gets a new `updatedAt` and an unchanged row never does.
 * Without `entrySource`, a changed row keeps its own.
 */
export function diffNights(context, slots, getEntry, entrySource) {
  const rows = { removed: [], added: [] };
  for (const slot of slots) {
    const { date, childId, night } = slot;
    const entry = getEntry(slot);
    if (areEntriesEqual(night, entry)) {
      continue;
    }
    if (night) {
      rows.removed.push(night);
    }
    if (entry) {
      const fields = { ...night, ...entry, entrySource: entrySource ?? night.entrySource };
      rows.added.push(
        night
          ? createChanges(context, fields)
          : createRecord(context, { ...fields, date, childId }),
      );
    }
  }
  return rows;
}

/** Returns the rows that set the note of `date`, which is now `note`, to `text` or to null. */
export function diffNote(context, { note, date, text }) {
  if ((note?.text ?? null) === text) {
    return NO_ROWS;
  }
  const removed = note ? [note] : [];
  if (text === null) {
    return { removed, added: [] };
  }
  const row = note
    ? createChanges(context, { ...note, text })
    : createRecord(context, { date, text });
  return { removed, added: [row] };
}

async function replaceRows(repository, connection, caseId, { removed, added }) {
  if (removed.length > 0) {
    const ids = removed.map((row) => row.id);
    await repository.deleteRecords(connection, caseId, ids);
  }
  await repository.insertRecords(connection, caseId, added);
}

/** Returns the change, with `dateCount`: the number of dates whose nights changed. */
export async function writeChange(connection, caseId, { nights, notes = NO_ROWS }) {
  await replaceRows(nightRepository, connection, caseId, nights);
  await replaceRows(nightNoteRepository, connection, caseId, notes);
  const dates = new Set([...nights.removed, ...nights.added].map((night) => night.date));
  return { nights, notes, dateCount: dates.size };
}

function reverseRows({ removed, added }) {
  return { removed: added, added: removed };
}

export async function undoNightChange(context, caseId, { nights, notes }) {
  assertCanEdit(context);
  await context.database.write((connection) =>
    writeChange(connection, caseId, { nights: reverseRows(nights), notes: reverseRows(notes) }),
  );
}
