import { caseRepository } from '../database/repositories/caseRepository.js';
import { nightRepository } from '../database/repositories/nightRepository.js';
import { createValidationError, parseInput } from '../domain/errors.js';
import { listPatternDates } from '../domain/nights/nightPattern.js';
import { createPatternSchema } from '../domain/nights/nightSchemas.js';
import { isUserPayer } from '../domain/sharedCare.js';
import { diffNights, listNightSlots, writeChange } from './nightChanges.js';
import { assertCanEdit } from './planService.js';
import { getToday } from './recordStamps.js';

async function readPatternSlots(connection, caseId, pattern) {
  const { role, children } = await caseRepository.getCase(connection, caseId);
  const slots = listNightSlots(
    listPatternDates(pattern),
    children.filter((child) => pattern.childIds.includes(child.id)),
    await nightRepository.listBetween(connection, caseId, pattern.fromDay, pattern.toDay),
  );
  return { role, slots, emptySlots: slots.filter((slot) => slot.night === null) };
}

// Tonight has not happened yet, and a pattern is no evidence that it will.
function getPatternStatus(date, today) {
  return date < today ? 'stayed' : 'planned';
}

function countDates(slots) {
  return new Set(slots.map((slot) => slot.date)).size;
}

/** Counts the dates that `applyPattern` would add and keep. Null while `input` is invalid. */
export async function previewPattern(context, caseId, input) {
  const today = getToday(context);
  const { success, data: pattern } = createPatternSchema(today).safeParse(input);
  if (!success) {
    return null;
  }
  const { slots, emptySlots } = await context.database.read((connection) =>
    readPatternSlots(connection, caseId, pattern),
  );
  const countAdded = (status) =>
    countDates(emptySlots.filter(({ date }) => getPatternStatus(date, today) === status));
  return {
    addedCount: countDates(emptySlots),
    stayedCount: countAdded('stayed'),
    plannedCount: countAdded('planned'),
    keptCount: countDates(slots.filter((slot) => slot.night !== null)),
  };
}

/** Adds the pattern's nights wherever a child has no entry, and resolves to the change. */
export async function applyPattern(context, caseId, input) {
  assertCanEdit(context);
  const today = getToday(context);
  const pattern = parseInput(createPatternSchema(today), input);
  return context.database.write(async (connection) => {
    const { role, emptySlots } = await readPatternSlots(connection, caseId, pattern);
    if (emptySlots.length === 0) {
      throw createValidationError({
        toDay: 'There are no new nights to add between these dates.',
      });
    }
    const getEntry = ({ date }) => ({
      withUser: isUserPayer(role),
      status: getPatternStatus(date, today),
    });
    const nights = diffNights(context, emptySlots, getEntry, 'pattern');
    return writeChange(connection, caseId, { nights });
  });
}
