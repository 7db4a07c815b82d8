import * as fc from 'fast-check';
import { setPlanState } from '../../dev/node/createNodeContext.js';
import { addDaysToDay } from '../../src/domain/dates.js';
import { NIGHT_CHOICES } from '../../src/domain/nights/nightEntries.js';
import { undoNightChange } from '../../src/services/nightChanges.js';
import {
  confirmPlannedNights,
  logNights,
  toggleNight,
} from '../../src/services/nightLogService.js';
import { applyPattern } from '../../src/services/nightPatternService.js';
import {
  createPatternInput,
  createTwoChildFixture,
  listAllRows,
  logConsecutiveNights,
  saveChoices,
} from '../support/nightFixtures.js';

const FRIDAY = '2027-01-08';
const LATER_TIME = new Date(2027, 0, 25, 10);

let fixture;
let context;
let caseId;

beforeEach(async () => {
  fixture = await createTwoChildFixture();
  ({ context, caseId } = fixture);
});

// The plan needs confirming again after seven days.
function advanceToLaterTime() {
  context.clock.setTime(LATER_TIME);
  return setPlanState(context, 'active');
}

async function listNightRows() {
  return (await listAllRows(fixture)).nights;
}

describe('toggleNight', () => {
  test('logs an empty date for every child', async () => {
    await toggleNight(context, caseId, FRIDAY);

    const expectedRow = { date: FRIDAY, withUser: true, status: 'stayed', entrySource: 'manual' };
    expect(await listNightRows()).toMatchObject([expectedRow, expectedRow]);
  });

  test("logs a receiver's tap as a night with the other parent", async () => {
    const receiver = await createTwoChildFixture({ role: 'receiver' });

    await toggleNight(receiver.context, receiver.caseId, FRIDAY);

    expect((await listAllRows(receiver)).nights[0].withUser).toBe(false);
  });

  test('removes the night on a second tap that overlaps the first', async () => {
    await Promise.all([toggleNight(context, caseId, FRIDAY), toggleNight(context, caseId, FRIDAY)]);

    expect(await listNightRows()).toEqual([]);
  });

  test('logs a future date as planned', async () => {
    await toggleNight(context, caseId, '2027-01-12');

    expect((await listNightRows())[0].status).toBe('planned');
  });

  test('confirms a planned night whose date has come', async () => {
    await toggleNight(context, caseId, '2027-01-12');
    await advanceToLaterTime();

    await toggleNight(context, caseId, '2027-01-12');

    expect((await listNightRows())[0].status).toBe('stayed');
  });

  test('keeps the note of a removed night', async () => {
    await saveChoices(fixture, { fromDay: FRIDAY, choices: ['user', 'user'], note: 'Cinema' });

    await toggleNight(context, caseId, FRIDAY);

    expect(await listAllRows(fixture)).toMatchObject({ nights: [], notes: [{ text: 'Cinema' }] });
  });

  test.each([[['user', 'none']], [['missed', 'missed']], [['otherParent', 'otherParent']]])(
    'changes nothing on a date with the choices %j',
    async (choices) => {
      await saveChoices(fixture, { fromDay: FRIDAY, choices });

      const change = await toggleNight(context, caseId, FRIDAY);

      expect(change).toMatchObject({ action: 'edit', dateCount: 0 });
    },
  );
});

describe('logNights', () => {
  test('keeps a missed night inside the range', async () => {
    await saveChoices(fixture, { fromDay: FRIDAY, choices: ['missed', 'missed'] });

    const change = await logConsecutiveNights(fixture, '2027-01-07', 3);

    expect(change.dateCount).toBe(2);
  });

  test.each([
    ['a reversed range', '2027-01-09', '2027-01-08'],
    ['a date over a year ahead', '2028-01-12', '2028-01-12'],
    ['a date that does not exist', '2026-02-29', '2026-03-01'],
    ['a missing date', undefined, '2026-03-01'],
    ['a range of over 20 years', '2006-01-01', '2026-01-02'],
  ])('rejects %s', async (name, fromDay, toDay) => {
    await expect(logNights(context, caseId, { fromDay, toDay })).rejects.toMatchObject({
      code: 'validationFailed',
    });
  });
});

describe('saveNightDetails', () => {
  test('leaves the night rows untouched when only the note changes', async () => {
    await toggleNight(context, caseId, FRIDAY);
    const expectedRows = await listNightRows();
    await advanceToLaterTime();

    await saveChoices(fixture, { fromDay: FRIDAY, choices: ['user', 'user'], note: 'Cinema' });

    expect(await listNightRows()).toEqual(expectedRows);
  });

  test('stamps a corrected night with the time of the correction', async () => {
    await saveChoices(fixture, { fromDay: FRIDAY, choices: ['missed'] });
    await advanceToLaterTime();

    await saveChoices(fixture, { fromDay: FRIDAY, choices: ['user'] });

    expect(await listNightRows()).toMatchObject([{ updatedAt: LATER_TIME.toISOString() }]);
  });

  test('deletes a note that is saved blank', async () => {
    await saveChoices(fixture, { fromDay: FRIDAY, note: 'Cinema' });

    await saveChoices(fixture, { fromDay: FRIDAY, note: '  ' });

    expect((await listAllRows(fixture)).notes).toEqual([]);
  });

  test('keeps notes when a range is cleared', async () => {
    await saveChoices(fixture, { fromDay: FRIDAY, choices: ['user'], note: 'Cinema' });

    await saveChoices(fixture, { fromDay: FRIDAY, toDay: '2027-01-10', choices: ['none', 'none'] });

    expect(await listAllRows(fixture)).toMatchObject({ nights: [], notes: [{ text: 'Cinema' }] });
  });
});

describe('confirmPlannedNights', () => {
  beforeEach(async () => {
    const range = { fromDay: '2027-01-12', toDay: '2027-02-05' };
    const childIds = [fixture.caseRecord.children[0].id];
    await applyPattern(context, caseId, createPatternInput(fixture, { ...range, childIds }));
    await advanceToLaterTime();
  });

  test('answers past dates and leaves a future one planned', async () => {
    await confirmPlannedNights(context, caseId, {
      stayedDates: ['2027-01-22', '2027-02-05'],
      missedDates: ['2027-01-23'],
    });

    const statuses = (await listNightRows()).map((night) => night.status);
    expect(statuses).toEqual(['stayed', 'missed', 'planned']);
  });

  test('records that the night came from a pattern and was confirmed later', async () => {
    await confirmPlannedNights(context, caseId, { stayedDates: ['2027-01-22'] });

    expect((await listNightRows())[0]).toMatchObject({
      entrySource: 'pattern',
      updatedAt: LATER_TIME.toISOString(),
    });
  });
});

test('undo restores exactly the rows that preceded any change', async () => {
  const editArbitrary = fc.record({
    fromDay: fc.nat(6).map((offset) => addDaysToDay(FRIDAY, offset)),
    extraDayCount: fc.nat(3),
    choices: fc.array(fc.constantFrom(...NIGHT_CHOICES), { minLength: 2, maxLength: 2 }),
    note: fc.constantFrom(undefined, '', 'Cinema', 'Swimming'),
  });
  function saveEdit({ extraDayCount, ...edit }) {
    context.clock.advanceTime(1000);
    return saveChoices(fixture, { ...edit, toDay: addDaysToDay(edit.fromDay, extraDayCount) });
  }

  await fc.assert(
    fc.asyncProperty(editArbitrary, editArbitrary, async (keptEdit, undoneEdit) => {
      await saveEdit(keptEdit);
      const expectedRows = await listAllRows(fixture);

      await undoNightChange(context, caseId, await saveEdit(undoneEdit));

      expect(await listAllRows(fixture)).toEqual(expectedRows);
    }),
  );
});
