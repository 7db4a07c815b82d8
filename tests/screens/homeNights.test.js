import { screen } from '@testing-library/react-native';
import { setPlanState } from '../../dev/node/createNodeContext.js';
import {
  createTwoChildFixture,
  listAllRows,
  logConsecutiveNights,
  saveChoices,
} from '../support/nightFixtures.js';
import { fillField, pressButton, pressControl, renderApp } from '../support/renderApp.js';
import { createTestContext } from '../support/testContext.js';

test('acceptance check 1: a fresh install shows 0 nights, band none and £0.00 arrears', async () => {
  await renderApp(await createTestContext({ planState: 'none' }));

  await pressButton('Get started');
  await pressButton('I understand and accept');
  await pressButton('Not now');
  await pressControl('radio', 'I pay maintenance');
  await fillField('Child 1', 'Ava');
  await pressButton('Create case');

  expect(await screen.findByText('0 nights')).toBeOnTheScreen();
  expect(screen.getByText('Band none')).toBeOnTheScreen();
  expect(await screen.findByText('£0.00')).toBeOnTheScreen();
});

test('acceptance check 12: a night is saved while the store is unreachable', async () => {
  const { context } = await createTwoChildFixture();
  context.billing.setBehavior({ errorCode: 'storeUnreachable' });
  await renderApp(context);

  await pressButton('Log tonight');

  expect(screen.getByText('Tonight logged with you')).toBeOnTheScreen();
  expect(screen.getByText('1 night')).toBeOnTheScreen();
});

test.each([
  [0, '2027-01-10'],
  [4, '2027-01-10'],
  [5, '2027-01-11'],
])('Log tonight at %i:30 on 11 January logs the night of %s', async (hour, expectedDate) => {
  const fixture = await createTwoChildFixture({ now: new Date(2027, 0, 11, hour, 30) });
  await renderApp(fixture.context);

  await pressButton('Log tonight');

  const { nights } = await listAllRows(fixture);
  expect(nights.map(({ date }) => date)).toEqual([expectedDate, expectedDate]);
});

test('Undo takes back Log tonight', async () => {
  const { context } = await createTwoChildFixture();
  await renderApp(context);

  await pressButton('Log tonight');
  await pressButton('Undo');

  expect(screen.getByText('0 nights')).toBeOnTheScreen();
});

test("a receiver's Log tonight names the other parent", async () => {
  const { context } = await createTwoChildFixture({ role: 'receiver' });
  await renderApp(context);

  await pressButton('Log tonight');

  expect(screen.getByText('Tonight logged with the other parent')).toBeOnTheScreen();
});

test('Log tonight saves nothing without a plan', async () => {
  const fixture = await createTwoChildFixture();
  await setPlanState(fixture.context, 'none');
  await renderApp(fixture.context);

  await pressButton('Log tonight');

  expect((await listAllRows(fixture)).nights).toEqual([]);
});

test("Home shows each child's figure where they differ", async () => {
  const fixture = await createTwoChildFixture();
  await saveChoices(fixture, { fromDay: '2026-03-01', toDay: '2026-04-21', choices: ['user'] });

  await renderApp(fixture.context);

  expect(screen.getByText('Ava: 52 nights, band 1/7')).toBeOnTheScreen();
  expect(screen.getByText('Leo: 0 nights, band none')).toBeOnTheScreen();
});

describe('planned nights whose dates have passed', () => {
  beforeEach(async () => {
    const fixture = await createTwoChildFixture();
    await logConsecutiveNights(fixture, '2027-01-12', 3);
    fixture.context.clock.setTime(new Date(2027, 0, 14, 10));
    await renderApp(fixture.context);
  });

  test('are confirmed together, without tonight', async () => {
    await pressButton('Yes, all of them');

    expect(screen.getByText('2 nights')).toBeOnTheScreen();
  });

  test('are not counted when unticked in the review', async () => {
    await pressButton('Review');
    await pressControl('checkbox', /^Tue 12 Jan/);
    await pressButton('Confirm nights');

    expect(await screen.findByText('1 night')).toBeOnTheScreen();
  });
});
