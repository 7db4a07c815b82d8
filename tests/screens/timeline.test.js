import { screen } from '@testing-library/react-native';
import { loadDemoCase } from '../../dev/demo/loadDemoCase.js';
import { createCall } from '../../src/services/callService.js';
import { addCompleteDraft, createLetterContext } from '../support/letterFixtures.js';
import { createTwoChildFixture, saveChoices } from '../support/nightFixtures.js';
import { openTabs, pressButton, pressControl, renderApp } from '../support/renderApp.js';
import { createTestContext } from '../support/testContext.js';

async function openTimeline({ context }) {
  await renderApp(context);
  await openTabs('Case', 'Timeline');
}

test('an empty timeline says what it is for', async () => {
  await openTimeline(await createTwoChildFixture());

  expect(screen.getByRole('heading', { name: 'Nothing here yet' })).toBeOnTheScreen();
});

describe('with a week of nights and a call', () => {
  beforeEach(async () => {
    const fixture = await createTwoChildFixture();
    await saveChoices(fixture, { fromDay: '2026-12-18', choices: ['user', 'user'] });
    await saveChoices(fixture, { fromDay: '2026-12-19', choices: ['user', 'none'] });
    await createCall(fixture.context, fixture.caseId, {
      at: '2027-01-07T12:00:00.000Z',
      summary: 'Asked for a breakdown.',
    });
    await openTimeline(fixture);
  });

  test('a week names the children whose nights differ', () => {
    expect(screen.getByText('Week of 14 Dec · Ava 2, Leo 1')).toBeOnTheScreen();
  });

  test('a filter chip hides the other types', async () => {
    await pressControl('radio', 'Calls');

    expect(screen.queryByText(/^Week of/)).toBeNull();
  });

  test('a week opens its month', async () => {
    await pressButton(/Week of 14 Dec/);

    expect(await screen.findByLabelText('Fri 18 Dec 2026, with you')).toBeOnTheScreen();
  });

  test('a call opens its record', async () => {
    await pressButton(/Asked for a breakdown/);

    expect(await screen.findByDisplayValue('Asked for a breakdown.')).toBeOnTheScreen();
  });
});

test.each([
  ['Payments', /^£400.00 due, Fri 1 Jan/, 'Amount due'],
  ['Documents', /^Annual review decision, Mon 21 Dec/, /^Edit/],
])('a row under %s opens its record', async (filterLabel, rowName, expectedLabel) => {
  const context = await createTestContext();
  await loadDemoCase(context, { yearCount: 1 });
  await openTimeline({ context });

  await pressControl('radio', filterLabel);
  await pressButton(rowName);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('a letter opens its record', async () => {
  const fixture = await createLetterContext();
  await addCompleteDraft(fixture, 'complaint');
  await openTimeline(fixture);

  await pressButton(/Your letter, Not sent$/);

  expect(await screen.findByDisplayValue(/No call-back\./)).toBeOnTheScreen();
});
