// Usage: node scripts/createFixtures.js
// Writes a backup and a database of the current version. Never rerun it for a released version.
import { mkdirSync, writeFileSync } from 'node:fs';
import { fillEveryTable } from '../dev/demo/fillEveryTable.js';
import { createNodeContext } from '../dev/node/createNodeContext.js';
import { DATABASE_VERSION } from '../src/database/migrateDatabase.js';
import { createBackupKey } from '../src/services/backupKeyService.js';
import { createBackup } from '../src/services/backupService.js';

const PASSPHRASE = 'tallykeep fixture café';
const DIRECTORY_URL = new URL(`../tests/fixtures/version${DATABASE_VERSION}/`, import.meta.url);

const context = await createNodeContext({ now: new Date('2027-01-11T10:00:00Z') });
try {
  await fillEveryTable(context);
  const input = { passphrase: PASSPHRASE, confirmation: PASSPHRASE };
  const { backupKey } = await createBackupKey(context, input);
  const backup = await createBackup(context, backupKey);
  mkdirSync(DIRECTORY_URL, { recursive: true });
  writeFileSync(
    new URL('backup.tallykeep', DIRECTORY_URL),
    await context.files.readBytes(backup.path),
  );
  writeFileSync(new URL('database.sqlite', DIRECTORY_URL), context.databaseDriver.exportBytes());
} finally {
  context.dispose();
}
