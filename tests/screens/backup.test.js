import { screen } from '@testing-library/react-native';
import { rememberBackupKey } from '../../src/services/backupKeyService.js';
import {
  addCall,
  createTestKey,
  listStoredFiles,
  PASSPHRASE,
  stageBytes,
} from '../support/backupFixtures.js';
import { openBackupScreen } from '../support/openBackupScreen.js';
import { fillField, pressButton, renderApp } from '../support/renderApp.js';
import { createContextWithCase } from '../support/testContext.js';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createContextWithKey() {
  const fixture = await createContextWithCase();
  await rememberBackupKey(fixture.context, await createTestKey(fixture.context));
  return fixture;
}

async function submitNewPassphrase(passphrase, confirmation = passphrase) {
  await fillField('Passphrase', passphrase);
  await fillField('Repeat passphrase', confirmation);
  await pressButton('Make the backup');
}

describe('making a backup', () => {
  test('saves a file that opens with the chosen passphrase', async () => {
    const { context } = await createContextWithCase();
    await openBackupScreen(context);

    await pressButton('Back up now');
    await submitNewPassphrase(PASSPHRASE);
    await pressButton('Save to a folder');

    expect(await screen.findByText('Today')).toBeOnTheScreen();
    const [{ bytes }] = context.directoryPicker.savedFiles;
    expect((await stageBytes(context, bytes)).summary.cases).toHaveLength(1);
  });

  test('shows a mismatch under the second field', async () => {
    await openBackupScreen((await createContextWithCase()).context);

    await pressButton('Back up now');
    await submitNewPassphrase(PASSPHRASE, 'something else');

    expect(
      screen.getByRole('alert', { name: "The two passphrases don't match." }),
    ).toBeOnTheScreen();
  });

  test('keeps the screen awake until Cancel, which returns to the typed passphrase', async () => {
    const { context } = await createContextWithCase();
    context.cipher.deriveKey = () => new Promise(() => {});
    await openBackupScreen(context);
    await pressButton('Back up now');
    await submitNewPassphrase(PASSPHRASE);
    expect(context.keepAwake.isActive).toBe(true);

    await pressButton('Cancel');

    expect(await screen.findByLabelText('Passphrase')).toHaveDisplayValue(PASSPHRASE);
    expect(context.keepAwake.isActive).toBe(false);
  });

  test('starts at once with a remembered key', async () => {
    await openBackupScreen((await createContextWithKey()).context);

    await pressButton('Back up now');

    expect(await screen.findByRole('button', { name: 'Save to a folder' })).toBeOnTheScreen();
  });

  test('warns after 30 days when the passphrase differs from the last one', async () => {
    const { context } = await createContextWithKey();
    context.clock.advanceTime(30 * DAY_MS);
    await openBackupScreen(context);

    await pressButton('Back up now');
    await submitNewPassphrase('another passphrase');

    expect(
      await screen.findByText("That isn't the passphrase you used last time"),
    ).toBeOnTheScreen();
  });

  test('uses a changed passphrase', async () => {
    const { context } = await createContextWithKey();
    await openBackupScreen(context);

    await pressButton(/^Change passphrase/);
    await submitNewPassphrase('another passphrase');
    await pressButton('Save to a folder');

    const [{ bytes }] = context.directoryPicker.savedFiles;
    await expect(stageBytes(context, bytes, 'another passphrase')).resolves.toBeDefined();
  });

  test('counts a shared file once the user confirms that it arrived', async () => {
    await openBackupScreen((await createContextWithKey()).context);

    await pressButton('Back up now');
    await pressButton('Share');
    await pressButton("Yes, it's there");

    expect(await screen.findByText('Today')).toBeOnTheScreen();
  });

  test('deletes a file that the user leaves without saving', async () => {
    const { context } = await createContextWithKey();
    await openBackupScreen(context);
    await pressButton('Back up now');
    await screen.findByRole('button', { name: 'Share' });

    await pressButton('Back');
    await pressButton('Leave');

    expect(await screen.findByText('Never')).toBeOnTheScreen();
    expect(listStoredFiles(context, 'temporary')).toEqual([]);
  });

  test('can be retried after the disk was full', async () => {
    const { context } = await createContextWithKey();
    context.deviceStorage.availableBytes = 0;
    await openBackupScreen(context);
    await pressButton('Back up now');
    await screen.findByText(/Free up at least 20 MB/);

    context.deviceStorage.availableBytes = 10 ** 9;
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Save to a folder' })).toBeOnTheScreen();
  });
});

test("Home's prompt goes when the user postpones it", async () => {
  const { context, caseId } = await createContextWithCase();
  for (let index = 0; index < 20; index += 1) {
    await addCall(context, caseId);
  }
  await renderApp(context);

  await pressButton('Remind me later');

  expect(screen.queryByText('Time for a backup')).toBeNull();
});
