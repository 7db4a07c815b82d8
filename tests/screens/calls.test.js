import { screen } from '@testing-library/react-native';
import { setPlanState } from '../../dev/node/createNodeContext.js';
import { addTestCall } from '../support/reminderFixtures.js';
import { fillField, openTabs, pressButton, pressControl, renderApp } from '../support/renderApp.js';
import { createContextWithCase } from '../support/testContext.js';

let context;
let caseId;

beforeEach(async () => {
  ({ context, caseId } = await createContextWithCase());
});

async function openCallLog() {
  await renderApp(context);
  await openTabs('Records', 'Calls');
}

test('a saved call appears in the log', async () => {
  await openCallLog();

  await pressButton('Add a call');
  await fillField('What was said', 'On hold for an hour.');
  await pressButton('Save');

  expect(await screen.findByText('On hold for an hour.')).toBeOnTheScreen();
});

test('a call without a summary shows the error under that field', async () => {
  await openCallLog();

  await pressButton('Add a call');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Write down what was said.' })).toBeOnTheScreen();
});

test("a call's follow-up appears on Home", async () => {
  await renderApp(context);

  await pressButton('Add call');
  await fillField('What was said', 'They will ring back.');
  await pressControl('switch', 'Follow-up needed');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Follow up the call, Mon 18 Jan, 10:00' }),
  ).toBeOnTheScreen();
});

test('a search without matches keeps the search field', async () => {
  await addTestCall(context, caseId);
  await openCallLog();

  await fillField('Search calls', 'zebra');

  expect(screen.getByText('No calls match')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search calls')).toHaveDisplayValue('zebra');
});

test('deleting the only call returns to the empty state', async () => {
  await addTestCall(context, caseId);
  await openCallLog();

  await pressButton(/^Priya/);
  await pressButton('Delete call');
  await pressButton('Delete');

  expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
});

test('an expired plan shows a call without its save and delete buttons', async () => {
  await addTestCall(context, caseId);
  await setPlanState(context, 'expired');
  await openCallLog();

  await pressButton(/^Priya/);

  expect(screen.getByLabelText('What was said')).toHaveDisplayValue('Promised a breakdown.');
  expect(screen.queryByRole('button', { name: /^(Save|Delete) call$/ })).toBeNull();
});
