import { readFileSync } from 'node:fs';
import {
  fillPassphrase,
  makeFirstBackup,
  openBackupScreen,
  submitNewPassphrase,
  submitPassphrase,
} from '../support/backup.js';
import {
  chooseFiles,
  getButton,
  getVisibleText,
  pressButton,
  waitUntilIdle,
} from '../support/preview.js';

const PASSPHRASE = 'plum kettle window';

/** Holds each call of the cipher's `methodName` until the returned function is called. */
async function pauseCipher(page, methodName) {
  await page.evaluate((name) => {
    const { cipher } = globalThis.tallykeepDev.adapters;
    const method = cipher[name];
    const resumption = new Promise((resolve) => (globalThis.resumeCipher = resolve));
    cipher[name] = (...parameters) => resumption.then(() => method(...parameters));
  }, methodName);
  return () => page.evaluate(() => globalThis.resumeCipher());
}

function setAvailableBytes(page, byteCount) {
  return page.evaluate((availableBytes) => {
    Object.assign(globalThis.tallykeepDev.adapters.deviceStorage, { availableBytes });
  }, byteCount);
}

function chooseBackup(page, name, buffer) {
  const file = { name, mimeType: 'application/octet-stream', buffer };
  return chooseFiles(page, 'Choose a backup file', file);
}

export const SCENES = [
  {
    name: 'making a backup',
    setup: { demoCase: { role: 'payer' } },
    async visitScreens(page, captureScreen) {
      await waitUntilIdle(page);
      await getButton(page, 'Remind me later').scrollIntoViewIfNeeded();
      await captureScreen('backup-home-prompt');
      await openBackupScreen(page);
      await captureScreen('backup-never');
      await pressButton(page, 'Back up now');
      await getButton(page, 'Make the backup').waitFor();
      await captureScreen('backup-passphrase');

      const resumeDerivation = await pauseCipher(page, 'deriveKey');
      await submitNewPassphrase(page, PASSPHRASE);
      await captureScreen('backup-deriving-key');
      await setAvailableBytes(page, 0);
      await resumeDerivation();
      await getButton(page, 'Try again').waitFor();
      await captureScreen('backup-storage-full');

      await setAvailableBytes(page, Number.MAX_SAFE_INTEGER);
      const resumeEncryption = await pauseCipher(page, 'importKey');
      await pressButton(page, 'Try again');
      await captureScreen('backup-encrypting');
      await resumeEncryption();
      await getButton(page, 'Share').waitFor();
      await captureScreen('backup-ready');
      await pressButton(page, 'Save to a folder');
      await getButton(page, /^Change passphrase/).waitFor();
      await captureScreen('backup-today');
      await pressButton(page, /^Change passphrase/);
      await fillPassphrase(page, 'Passphrase', 'short');
      await pressButton(page, 'Make the backup');
      await getVisibleText(page, 'Use at least 8 characters.').first().waitFor();
      await captureScreen('backup-change-passphrase-error');
    },
  },
  {
    name: 'checking and restoring a backup',
    setup: {
      demoCase: {
        role: 'receiver',
        yearCount: 1,
        caseDetails: { nickname: 'Maximiliana and Zachariah-James in 2027' },
      },
    },
    async visitScreens(page, captureScreen) {
      const { fileName, path } = await makeFirstBackup(page, PASSPHRASE);
      const bytes = readFileSync(path);
      await pressButton(page, /^Check a backup/);
      await chooseBackup(page, fileName, bytes);
      await submitPassphrase(page, PASSPHRASE);
      await getButton(page, 'Done').waitFor();
      await captureScreen('backup-check-result');
      await pressButton(page, 'Done');

      await pressButton(page, /^Restore from a backup/);
      await captureScreen('restore-choose-file');
      await chooseBackup(page, fileName, bytes.subarray(0, 500));
      await getVisibleText(page, /is incomplete/).waitFor();
      await captureScreen('restore-truncated');
      await chooseBackup(page, fileName, bytes);
      await submitPassphrase(page, 'wrong passphrase');
      await getVisibleText(page, /Could not decrypt/).waitFor();
      await captureScreen('restore-wrong-passphrase');
      await submitPassphrase(page, PASSPHRASE);
      await getButton(page, 'Restore this backup').waitFor();
      await captureScreen('restore-review');
      await pressButton(page, 'Restore this backup');
      await captureScreen('restore-confirm');
    },
  },
];
