import { caseRepository } from '../../src/database/repositories/caseRepository.js';
import { applyPattern } from '../../src/services/nightPatternService.js';
import { getNightYear, getSharedCareSummary } from '../../src/services/nightService.js';
import {
  createPatternInput,
  createTwoChildFixture,
  logConsecutiveNights,
  saveChoices,
} from '../support/nightFixtures.js';
import { addTestCase } from '../support/testContext.js';

async function getNightCounts({ context, caseId }, endDate) {
  const { children } = await getSharedCareSummary(context, caseId, endDate);
  return children.map((child) => child.nightCount);
}

test('the window includes its first day and excludes the day before', async () => {
  const fixture = await createTwoChildFixture();
  await logConsecutiveNights(fixture, '2026-01-11', 2);

  expect(await getNightCounts(fixture)).toEqual([1, 1]);
});

test('an earlier end date excludes later nights', async () => {
  const fixture = await createTwoChildFixture();
  await logConsecutiveNights(fixture, '2026-06-01', 10);

  expect(await getNightCounts(fixture, '2026-06-04')).toEqual([4, 4]);
});

test('a planned night is not counted even after its date has passed', async () => {
  const fixture = await createTwoChildFixture();
  await logConsecutiveNights(fixture, '2027-01-12', 2);
  fixture.context.clock.setTime(new Date(2027, 0, 15, 10));

  expect(await getNightCounts(fixture)).toEqual([0, 0]);
});

test("a receiver's nights at home are not counted", async () => {
  const fixture = await createTwoChildFixture({ role: 'receiver' });
  await saveChoices(fixture, { fromDay: '2027-01-08', choices: ['user', 'otherParent'] });

  expect(await getNightCounts(fixture)).toEqual([0, 1]);
});

test('changing the role counts the same rows for the other parent', async () => {
  const fixture = await createTwoChildFixture();
  const { context, caseId, caseRecord } = fixture;
  await saveChoices(fixture, { fromDay: '2027-01-08', choices: ['user', 'otherParent'] });

  await context.database.write((connection) =>
    caseRepository.updateCase(connection, caseId, { ...caseRecord, role: 'receiver' }),
  );

  expect(await getNightCounts(fixture)).toEqual([0, 1]);
});

test("another case's nights are not counted", async () => {
  const fixture = await createTwoChildFixture();
  await logConsecutiveNights(fixture, '2027-01-01', 3);
  const otherCase = await addTestCase(fixture.context, { nickname: 'Other' });

  expect(await getNightCounts({ ...fixture, caseId: otherCase.id })).toEqual([0]);
});

test.each([
  ['2026-01-12', true],
  ['2026-01-13', false],
])('with a first night on %s, coversFullYear is %s', async (firstDay, expected) => {
  const fixture = await createTwoChildFixture();
  await logConsecutiveNights(fixture, firstDay, 1);

  const summary = await getSharedCareSummary(fixture.context, fixture.caseId);

  expect(summary.coversFullYear).toBe(expected);
});

test.each([
  ['2026-01-11', true],
  ['2026-01-26', false],
])('with alternate weekends from %s, coversFullYear is %s', async (fromDay, expected) => {
  const fixture = await createTwoChildFixture();
  await applyPattern(fixture.context, fixture.caseId, createPatternInput(fixture, { fromDay }));

  const summary = await getSharedCareSummary(fixture.context, fixture.caseId);

  expect(summary.coversFullYear).toBe(expected);
});

test('the year view counts each of 12 months', async () => {
  const fixture = await createTwoChildFixture();
  await logConsecutiveNights(fixture, '2026-01-30', 32);

  const { months } = await getNightYear(fixture.context, fixture.caseId, '2027-01-11');

  expect(months.map((month) => month.nightCounts[0])).toEqual([28, 2, ...Array(10).fill(0)]);
});
