import { undoNightChange } from '../../src/services/nightChanges.js';
import { applyPattern, previewPattern } from '../../src/services/nightPatternService.js';
import {
  createPatternInput,
  createTwoChildFixture,
  listAllRows,
  saveChoices,
} from '../support/nightFixtures.js';

const ONE_FRIDAY = { fromDay: '2027-01-08', toDay: '2027-01-08' };

let fixture;

beforeEach(async () => {
  fixture = await createTwoChildFixture();
});

function applyTestPattern(overrides) {
  return applyPattern(fixture.context, fixture.caseId, createPatternInput(fixture, overrides));
}

test('a year of alternate weekends is 52 nights', async () => {
  expect((await applyTestPattern()).dateCount).toBe(52);
});

test('a past night is marked as coming from a pattern, at the time of applying it', async () => {
  await applyTestPattern(ONE_FRIDAY);

  const timestamp = fixture.context.clock.now().toISOString();
  expect((await listAllRows(fixture)).nights[0]).toMatchObject({
    entrySource: 'pattern',
    createdAt: timestamp,
    updatedAt: timestamp,
  });
});

test('tonight and later nights are planned', async () => {
  const change = await applyTestPattern({
    nightIndexes: [6, 7, 8],
    fromDay: '2027-01-10',
    toDay: '2027-01-12',
    childIds: [fixture.caseRecord.children[0].id],
  });

  expect(change.nights.added.map(({ status }) => status)).toEqual(['stayed', 'planned', 'planned']);
});

test("a child's existing entry is kept while the sibling's is added", async () => {
  await saveChoices(fixture, { ...ONE_FRIDAY, choices: ['missed'] });

  const change = await applyTestPattern(ONE_FRIDAY);

  expect(change.nights).toMatchObject({
    removed: [],
    added: [{ childId: fixture.caseRecord.children[1].id }],
  });
});

test('the preview separates past, planned and already logged nights', async () => {
  await saveChoices(fixture, { ...ONE_FRIDAY, choices: ['missed', 'missed'] });
  const input = createPatternInput(fixture, { fromDay: '2027-01-01', toDay: '2027-01-31' });

  expect(await previewPattern(fixture.context, fixture.caseId, input)).toEqual({
    addedCount: 3,
    stayedCount: 1,
    plannedCount: 2,
    keptCount: 1,
  });
});

test('one undo removes the pattern and keeps earlier entries', async () => {
  await saveChoices(fixture, { ...ONE_FRIDAY, choices: ['user'] });
  const expectedRows = await listAllRows(fixture);

  await undoNightChange(fixture.context, fixture.caseId, await applyTestPattern());

  expect(await listAllRows(fixture)).toEqual(expectedRows);
});

test.each([
  ['nightIndexes', { nightIndexes: [] }],
  ['childIds', { childIds: [] }],
  ['toDay', { toDay: '2025-01-01' }],
  ['toDay', { fromDay: '2027-01-10' }],
])('reports an error on %s for %j', async (fieldName, overrides) => {
  await expect(applyTestPattern(overrides)).rejects.toMatchObject({
    details: { fieldErrors: { [fieldName]: expect.any(String) } },
  });
});
