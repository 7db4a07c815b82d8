import { chooseFiles, getButton, openTabs, pressButton, receiveSharedFile } from './preview.js';

export async function openBackupScreen(page) {
  await openTabs(page, 'Settings');
  await pressButton(page, /^Back ?up.*, /);
}

/** A password input has no textbox role, so `fillField` cannot find it. */
export function fillPassphrase(page, label, passphrase) {
  return page.getByLabel(label, { exact: true }).fill(passphrase);
}

export async function submitNewPassphrase(page, passphrase) {
  await fillPassphrase(page, 'Passphrase', passphrase);
  await fillPassphrase(page, 'Repeat passphrase', passphrase);
  await pressButton(page, 'Make the backup');
}

/** From any tab, makes and shares a first backup. Returns its `{ fileName, path }`. */
export async function makeFirstBackup(page, passphrase) {
  await openBackupScreen(page);
  await pressButton(page, 'Back up now');
  await submitNewPassphrase(page, passphrase);
  const backup = await receiveSharedFile(page, 'Share');
  await pressButton(page, "Yes, it's there");
  await getButton(page, /^Check a backup/).waitFor();
  return backup;
}

export async function submitPassphrase(page, passphrase) {
  await fillPassphrase(page, 'Passphrase', passphrase);
  await pressButton(page, 'Open the backup');
}

/** From the welcome screen of a new install, restores the backup at `path` and waits for Home. */
export async function restoreAtFirstRun(page, path, passphrase, { enablesLock = false } = {}) {
  await pressButton(page, 'Restore from a backup');
  await pressButton(page, 'I understand and accept');
  await chooseFiles(page, 'Choose a backup file', path);
  await submitPassphrase(page, passphrase);
  await pressButton(page, 'Restore this backup');
  await pressButton(page, enablesLock ? 'Turn on the lock' : 'Not now');
  await getButton(page, /^Switch case/).waitFor();
}
