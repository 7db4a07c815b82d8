import { screen } from '@testing-library/react-native';
import { createCall } from '../../src/services/callService.js';
import { createTwoChildFixture, saveChoices } from '../support/nightFixtures.js';
import { openTabs, pressButton, pressControl, renderApp } from '../support/renderApp.js';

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
