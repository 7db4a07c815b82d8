import { fireEvent, screen } from '@testing-library/react-native';
import { setPlanState } from '../../dev/node/createNodeContext.js';
import {
  createTwoChildFixture,
  listAllRows,
  logConsecutiveNights,
  saveChoices,
} from '../support/nightFixtures.js';
import {
  fillField,
  flushUpdates,
  openTabs,
  pickDate,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp.js';

async function openNights(fixture) {
  await renderApp(fixture.context);
  await openTabs('Records');
  await screen.findByText('January 2027');
}

async function longPressDay(name) {
  fireEvent(screen.getByLabelText(name), 'longPress');
  await flushUpdates();
}

describe.each([
  ['payer', 'you'],
  ['receiver', 'the other parent'],
])('acceptance check 2: 104 nights of a %s', (role, payerName) => {
  async function createFixture() {
    const fixture = await createTwoChildFixture({ role });
    await logConsecutiveNights(fixture, '2026-09-28', 103);
    await openNights(fixture);
    await pressButton(/^Sat 9 Jan/);
  }

  test('show band 2/7 in the header', async () => {
    await createFixture();

    expect(screen.getByText(`104 nights with ${payerName}`)).toBeOnTheScreen();
    expect(screen.getByText('Band 2/7')).toBeOnTheScreen();
  });

  test('have timeline markers at nights 52 and 104', async () => {
    await createFixture();

    await openTabs('Case', 'Timeline');
    await pressControl('radio', 'Band changes');

    expect(
      screen.getAllByLabelText(/^Your records/).map((row) => row.props.accessibilityLabel),
    ).toEqual([
      'Your records reach band 2/7, Sat 9 Jan · 104 nights in 365 days',
      'Your records reach band 1/7, Wed 18 Nov · 52 nights in 365 days',
    ]);
  });
});

test('Undo takes back a tap', async () => {
  await openNights(await createTwoChildFixture());

  await pressButton(/^Fri 8 Jan/);
  await pressButton('Undo');

  expect(screen.getByLabelText('Fri 8 Jan 2027, not logged')).toBeOnTheScreen();
});

test('logging a night does not re-render unchanged days', async () => {
  await openNights(await createTwoChildFixture());
  // A host element gets a new props object whenever its component renders.
  const listDayProps = () => screen.getAllByLabelText(/^\w+ \d+ Jan 2027,/).map((day) => day.props);
  const previousProps = listDayProps();

  await pressButton(/^Fri 8 Jan/);

  const renderedDays = listDayProps().filter((props) => !previousProps.includes(props));
  expect(renderedDays.map((props) => props.accessibilityLabel)).toEqual([
    'Fri 8 Jan 2027, with you',
  ]);
});

test('a long press selects a range across months', async () => {
  await openNights(await createTwoChildFixture());

  await longPressDay(/^Sat 2 Jan/);
  await pressButton('Previous month');
  await pressButton(/^Sun 27 Dec/);
  await pressButton('Log 7 nights');

  expect(screen.getByText('7 nights with you')).toBeOnTheScreen();
});

test('a range can be selected without a long press', async () => {
  await openNights(await createTwoChildFixture());

  await pressButton('Select nights or add a note');
  await pressButton(/^Mon 4 Jan/);
  await pressButton(/^Wed 6 Jan/);
  await pressButton('Log 3 nights');

  expect(screen.getByText('3 nights with you')).toBeOnTheScreen();
});

test('a tap on a night with a note shows the note instead of removing the night', async () => {
  const fixture = await createTwoChildFixture();
  await saveChoices(fixture, { fromDay: '2027-01-08', choices: ['user', 'user'], note: 'Cinema' });
  await openNights(fixture);

  await pressButton(/^Fri 8 Jan/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Cinema');
});

test("the header shows each child's figure where they differ", async () => {
  const fixture = await createTwoChildFixture();
  await saveChoices(fixture, { fromDay: '2027-01-08', choices: ['user', 'missed'] });

  await openNights(fixture);

  expect(screen.getByText('Ava: 1 night')).toBeOnTheScreen();
  expect(screen.getByText('Leo: 0 nights')).toBeOnTheScreen();
});

test('the header counts up to a chosen end date', async () => {
  const fixture = await createTwoChildFixture();
  await logConsecutiveNights(fixture, '2026-06-01', 10);
  await openNights(fixture);

  await pickDate('In the last 365 days', '2026-06-04');

  expect(screen.getByText('4 nights with you')).toBeOnTheScreen();
});

test('the year view opens a month', async () => {
  await openNights(await createTwoChildFixture());

  await pressButton('Year view');
  await pressButton('Aug 2026, 0 nights');

  expect(await screen.findByText('August 2026')).toBeOnTheScreen();
});

test('a tap with an expired plan opens the night read-only', async () => {
  const fixture = await createTwoChildFixture();
  await saveChoices(fixture, { fromDay: '2027-01-08', note: 'Collected late.' });
  await setPlanState(fixture.context, 'expired');
  await openNights(fixture);

  await pressButton(/^Fri 8 Jan/);

  expect(screen.getByText('Collected late.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

describe('the night sheet', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createTwoChildFixture();
    await openNights(fixture);
    await longPressDay(/^Fri 8 Jan/);
    await pressButton('Note or details');
  });

  test("saves a night that didn't happen, with its note", async () => {
    await pressControl('radio', "Planned but didn't happen");
    await fillField('Note', 'Cancelled by text');
    await pressButton('Save');

    expect(await listAllRows(fixture)).toMatchObject({
      nights: [{ status: 'missed' }, { status: 'missed' }],
      notes: [{ text: 'Cancelled by text' }],
    });
  });

  test('saves a night for one child', async () => {
    await pressControl('switch', 'Same for every child');
    fireEvent.press(screen.getAllByRole('radio', { name: 'With me' })[1]);
    await pressButton('Save');

    expect(screen.getByLabelText('Fri 8 Jan 2027, Leo with you')).toBeOnTheScreen();
  });

  test('asks before discarding a typed note', async () => {
    await fillField('Note', 'Cinema');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Cinema');
  });

  test('shows the limit under a note that is too long', async () => {
    await fillField('Note', 'a'.repeat(5001));
    await pressButton('Save');

    expect(screen.getByText('Keep this to 5,000 characters or fewer.')).toBeOnTheScreen();
  });
});

test('a range that ends after today reports its later nights as planned', async () => {
  await openNights(await createTwoChildFixture());
  await pressButton('Select nights or add a note');
  await pressButton(/^Sat 9 Jan 2027/);
  await pressButton(/^Wed 13 Jan 2027/);

  await pressButton('Log 5 nights');

  expect(screen.getByText('3 nights with you logged and 2 nights planned')).toBeOnTheScreen();
});

test('the coverage warning refers to the chosen window when it ends before today', async () => {
  const fixture = await createTwoChildFixture();
  await logConsecutiveNights(fixture, '2025-03-01', 1);
  await openNights(fixture);

  await pickDate('In the last 365 days', '2025-01-31');

  expect(screen.getByText(/^Your records don't cover all of those days/)).toBeOnTheScreen();
});
