import { screen } from '@testing-library/react-native';
import { getCurrentAccess } from '../../src/services/planService.js';
import {
  createBackupBytes,
  createContextWithRecords,
  restoreBytes,
} from '../support/backupFixtures.js';
import { openTabs, pressButton, renderApp } from '../support/renderApp.js';
import { createContextWithCase } from '../support/testContext.js';

/** A new install whose store reports no plan, with a restored call and document. */
async function createRestoredContext() {
  const source = await createContextWithRecords('Old phone');
  const { context } = await createContextWithCase({ planState: 'none' });
  await restoreBytes(context, await createBackupBytes(source.context));
  return context;
}

async function openRestoredCalls() {
  await renderApp(await createRestoredContext());
  await openTabs('Records', 'Calls');
}

test('a restore lifts the paywall without a relaunch', async () => {
  expect(getCurrentAccess(await createRestoredContext())).toBe('unsubscribed');
});

test('restored records are viewable without a plan', async () => {
  await openRestoredCalls();

  expect(screen.getByRole('button', { name: /Call in Old phone/ })).toBeOnTheScreen();
});

test('a banner says that editing needs a plan', async () => {
  await openRestoredCalls();

  expect(screen.getByText(/need a plan to edit or export/)).toBeOnTheScreen();
});

test('adding a record opens the paywall', async () => {
  await openRestoredCalls();

  await pressButton('Add a call');

  expect(screen.getByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
});
