import { screen } from '@testing-library/react-native';
import { addPayment } from '../support/payments.js';
import { fillField, openTabs, pressButton, renderApp } from '../support/renderApp.js';
import { createContextWithCase } from '../support/testContext.js';

let fixture;

beforeEach(async () => {
  fixture = await createContextWithCase();
});

async function showUndoToast() {
  await renderApp(fixture.context);
  await pressButton('Log tonight');
  await screen.findByRole('button', { name: 'Undo' });
}

function queryUndoButton() {
  return screen.queryByRole('button', { name: 'Undo' });
}

test('Undo stays available on another tab', async () => {
  await showUndoToast();

  await openTabs('Records');

  expect(queryUndoButton()).toBeOnTheScreen();
});

test('opening an editor dismisses Undo', async () => {
  await showUndoToast();

  await pressButton('Add payment');

  expect(queryUndoButton()).toBeNull();
});

test('opening the case switcher dismisses Undo', async () => {
  await showUndoToast();

  await pressButton(/^Switch case/);

  expect(queryUndoButton()).toBeNull();
});

test('selecting payments dismisses the toast that would cover the selection bar', async () => {
  await addPayment(fixture, '2027-01-01', '400');
  await showUndoToast();
  await openTabs('Records', 'Payments');

  await pressButton('Select');

  expect(queryUndoButton()).toBeNull();
});

test('a failed save dismisses the toast that would cover its error', async () => {
  await renderApp(fixture.context);
  await pressButton('Add call');
  await fillField('What was said', 'On hold for an hour.');
  await pressButton('Save');
  await screen.findByText('Call saved');
  await pressButton('Add call');

  await pressButton('Save');

  expect(screen.queryByText('Call saved')).toBeNull();
});
