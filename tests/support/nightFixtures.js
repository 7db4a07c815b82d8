import { addDaysToDay } from '../../src/domain/dates.js';
import { createDefaultPattern } from '../../src/domain/nights/nightPattern.js';
import { logNights, saveNightDetails } from '../../src/services/nightLogService.js';
import { listNights } from '../../src/services/nightService.js';
import { createContextWithCase, TEST_TODAY } from './testContext.js';

// A "fixture" is the `{ context, caseRecord, caseId }` of `createContextWithCase`.

export function createTwoChildFixture({ role = 'payer', ...options } = {}) {
  const caseFields = { role, children: [{ name: 'Ava' }, { name: 'Leo' }] };
  return createContextWithCase({ caseFields, ...options });
}

export function logConsecutiveNights({ context, caseId }, fromDay, nightCount) {
  return logNights(context, caseId, { fromDay, toDay: addDaysToDay(fromDay, nightCount - 1) });
}

/** `choices` are in the order of the case's children. */
export function saveChoices({ context, caseId, caseRecord }, details) {
  const { fromDay, toDay = fromDay, choices = [], note } = details;
  const choicesByChildId = Object.fromEntries(
    choices.map((choice, index) => [caseRecord.children[index].id, choice]),
  );
  return saveNightDetails(context, caseId, { fromDay, toDay, choicesByChildId, note });
}

/** Returns Friday and Saturday nights every other week, 8 and 9 January 2027 among them. */
export function createPatternInput({ caseRecord }, overrides) {
  return { ...createDefaultPattern(caseRecord.children, TEST_TODAY), ...overrides };
}

export function listAllRows({ context, caseId }) {
  return listNights(context, caseId, '1900-01-01', '2100-01-01');
}
