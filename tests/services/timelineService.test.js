import { loadDemoCase } from '../../dev/demo/loadDemoCase.js';
import { createCall } from '../../src/services/callService.js';
import { listTimelineEntries } from '../../src/services/timelineService.js';
import {
  createTwoChildFixture,
  logConsecutiveNights,
  saveChoices,
} from '../support/nightFixtures.js';
import { createTestContext } from '../support/testContext.js';

function listEntries({ context, caseId }, filters, limit) {
  return listTimelineEntries(context, caseId, filters, limit);
}

test('nights are grouped into weeks from Monday, newest first', async () => {
  const fixture = await createTwoChildFixture();
  await logConsecutiveNights(fixture, '2027-01-01', 5);

  const entries = await listEntries(fixture);

  expect(entries.map(({ weekStart, children }) => [weekStart, children[0].payerCount])).toEqual([
    ['2027-01-04', 2],
    ['2026-12-28', 3],
  ]);
});

test("a receiver's week counts each child's nights with each parent, and missed nights", async () => {
  const fixture = await createTwoChildFixture({ role: 'receiver' });
  await saveChoices(fixture, { fromDay: '2027-01-05', choices: ['none', 'user'] });
  await saveChoices(fixture, { fromDay: '2027-01-10', choices: ['otherParent', 'missed'] });

  expect(await listEntries(fixture)).toMatchObject([
    {
      date: '2027-01-05',
      children: [
        { name: 'Ava', payerCount: 1, receiverCount: 0, missedCount: 0 },
        { name: 'Leo', payerCount: 0, receiverCount: 1, missedCount: 1 },
      ],
    },
  ]);
});

test('planned nights are left out', async () => {
  const fixture = await createTwoChildFixture();
  await logConsecutiveNights(fixture, '2027-01-12', 2);
  fixture.context.clock.setTime(new Date(2027, 0, 20));

  expect(await listEntries(fixture)).toEqual([]);
});

test('children with the same nights share one band change', async () => {
  const fixture = await createTwoChildFixture();
  await logConsecutiveNights(fixture, '2026-03-01', 52);

  expect(await listEntries(fixture, { types: ['bandChange'] })).toMatchObject([
    { date: '2026-04-21', nightCount: 52, isRise: true, childNames: null },
  ]);
});

test('children with different nights get their own band changes', async () => {
  const fixture = await createTwoChildFixture();
  await logConsecutiveNights(fixture, '2026-03-01', 53);
  await saveChoices(fixture, { fromDay: '2026-03-01', choices: ['user', 'missed'] });

  expect(await listEntries(fixture, { types: ['bandChange'] })).toMatchObject([
    { date: '2026-04-22', childNames: ['Leo'] },
    { date: '2026-04-21', childNames: ['Ava'] },
  ]);
});

test('a fall on the first day of the range is found from earlier nights', async () => {
  const fixture = await createTwoChildFixture();
  await logConsecutiveNights(fixture, '2025-03-01', 52);

  expect(await listEntries(fixture, { fromDay: '2026-03-01' })).toMatchObject([
    { date: '2026-03-01', nightCount: 51, isRise: false },
  ]);
});

test('a call just after midnight in summer belongs to its local day', async () => {
  const fixture = await createTwoChildFixture();
  const at = new Date(2026, 6, 1, 0, 30).toISOString();
  await createCall(fixture.context, fixture.caseId, { at, summary: 'Left a message.' });

  const entries = await listEntries(fixture, { fromDay: '2026-07-01', toDay: '2026-07-01' });

  expect(entries).toMatchObject([{ type: 'call', date: '2026-07-01' }]);
});

describe('on the demo case', () => {
  let fixture;

  beforeAll(async () => {
    const context = await createTestContext();
    fixture = { context, caseId: (await loadDemoCase(context)).id };
  });

  test('entries of every type are merged newest first', async () => {
    const dates = (await listEntries(fixture)).map((entry) => entry.date);

    expect(dates).toEqual([...dates].sort().reverse());
  });

  test.each([1, 30, 120, 240])('a page of %i is the start of the whole list', async (limit) => {
    const allEntries = await listEntries(fixture);

    expect(await listEntries(fixture, {}, limit)).toEqual(allEntries.slice(0, limit));
  });
});
