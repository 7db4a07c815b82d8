import { act, screen, waitFor } from '@testing-library/react-native';
import { updateSettings } from '../../src/services/settingsService.js';
import {
  createBackupBytes,
  createContextWithRecords,
  listStoredFiles,
  PASSPHRASE,
  readAllData,
} from '../support/backupFixtures.js';
import { openBackupScreen } from '../support/openBackupScreen.js';
import { fillField, pressButton, renderApp } from '../support/renderApp.js';
import { createContextWithCase, createTestContext } from '../support/testContext.js';

const DAY_MS = 24 * 60 * 60 * 1000;

let source;
let backupBytes;

beforeAll(async () => {
  source = await createContextWithRecords('Backed-up case');
  backupBytes = await createBackupBytes(source.context);
});

async function chooseBackup(context, bytes = backupBytes) {
  context.filePicker.queueSelection([{ name: 'backup.tallykeep', bytes }]);
  await pressButton('Choose a backup file');
}

async function submitPassphrase(passphrase) {
  await fillField('Passphrase', passphrase);
  await pressButton('Open the backup');
}

async function openRestoreWithBackup() {
  const { context } = await createContextWithRecords('Current case');
  await openBackupScreen(context);
  await pressButton(/^Restore from a backup/);
  await chooseBackup(context);
  return context;
}

function findRestoredHome() {
  return screen.findByRole('button', { name: 'Switch case, now Backed-up case' });
}

describe('restoring', () => {
  test('acceptance check 10: a wrong passphrase changes nothing, and the right one restores', async () => {
    const context = await openRestoreWithBackup();
    const currentData = await readAllData(context);

    await submitPassphrase('wrong passphrase');

    expect(await screen.findByText(/^Could not decrypt/)).toBeOnTheScreen();
    expect(await readAllData(context)).toEqual(currentData);

    await submitPassphrase(PASSPHRASE);
    await pressButton('Restore this backup');
    await pressButton('Replace everything');

    expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    expect(await findRestoredHome()).toBeOnTheScreen();
    expect(await readAllData(context)).toEqual(await readAllData(source.context));
  });

  test("continues after Android's picker sends the app to the background and it locks", async () => {
    const { context } = await createContextWithCase();
    await updateSettings(context, { lockEnabled: true });
    await openBackupScreen(context);
    await pressButton(/^Restore from a backup/);
    const { pickFiles } = context.filePicker;
    context.filePicker.pickFiles = () => {
      context.appState.setState('background');
      context.clock.advanceTime(DAY_MS);
      return pickFiles();
    };

    await chooseBackup(context);
    await act(async () => context.appState.setState('active'));
    await submitPassphrase(PASSPHRASE);
    await pressButton('Restore this backup');
    await pressButton('Replace everything');

    expect(await findRestoredHome()).toBeOnTheScreen();
    expect(context.biometrics.promptMessages).toHaveLength(2);
  });

  test('deletes the decrypted files when the user leaves', async () => {
    const context = await openRestoreWithBackup();
    await submitPassphrase(PASSPHRASE);
    await screen.findByRole('button', { name: 'Restore this backup' });

    await pressButton('Back');

    await waitFor(() => expect(listStoredFiles(context, 'temporary')).toEqual([]));
  });

  test('says that nothing changed when the replacement fails', async () => {
    const context = await openRestoreWithBackup();
    jest.spyOn(context.files, 'moveFile').mockRejectedValue(new Error('EIO'));

    await submitPassphrase(PASSPHRASE);
    await pressButton('Restore this backup');
    await pressButton('Replace everything');

    expect(await screen.findByText(/Your records are as they were/)).toBeOnTheScreen();
  });

  test.each([
    ['foreign', () => Buffer.from('%PDF-1.7'), /isn't a Tallykeep backup/],
    ['truncated', () => backupBytes.subarray(0, 500), /is incomplete/],
    ['damaged', () => Buffer.concat([backupBytes, Buffer.alloc(1)]), /is damaged/],
  ])('refuses a %s file before asking for the passphrase', async (name, getBytes, message) => {
    const { context } = await createContextWithCase();
    await openBackupScreen(context);
    await pressButton(/^Restore from a backup/);

    await chooseBackup(context, getBytes());

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('restoring at first run', () => {
  async function openLockOffer() {
    const context = await createTestContext({ planState: 'none' });
    await renderApp(context);
    await pressButton('Restore from a backup');
    await pressButton('I understand and accept');
    await chooseBackup(context);
    await submitPassphrase(PASSPHRASE);
    await pressButton('Restore this backup');
    return context;
  }

  test('continues when the user declines the lock', async () => {
    await openLockOffer();

    await pressButton('Not now');

    expect(await findRestoredHome()).toBeOnTheScreen();
  });

  test('protects the restored records when the user accepts the lock', async () => {
    const context = await openLockOffer();

    await pressButton('Turn on the lock');

    await findRestoredHome();
    expect(context.screenPrivacy.isProtected).toBe(true);
  });

  test("returns from the lock offer to the review on Android's back button", async () => {
    const context = await openLockOffer();

    act(() => context.backButton.pressButton());

    expect(screen.getByRole('button', { name: 'Restore this backup' })).toBeOnTheScreen();
  });
});

test('a visible passphrase uses the iOS keyboard without smart punctuation', async () => {
  await openRestoreWithBackup();

  await pressButton('Show passphrase');

  expect(screen.getByLabelText('Passphrase')).toHaveProp('keyboardType', 'ascii-capable');
});

test('checking a backup shows its cases and changes nothing', async () => {
  const { context } = await createContextWithRecords('Current case');
  const expectedData = await readAllData(context);
  await openBackupScreen(context);

  await pressButton(/^Check a backup/);
  await chooseBackup(context);
  await submitPassphrase(PASSPHRASE);

  expect(await screen.findByText('This backup works')).toBeOnTheScreen();
  expect(screen.getByText('Backed-up case')).toBeOnTheScreen();
  expect(await readAllData(context)).toEqual(expectedData);
});
