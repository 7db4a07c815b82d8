// Every release must open these files. When a test here fails, fix the code, never the fixture.
import { spawnSync } from 'node:child_process';
import { createDecipheriv, createHash, pbkdf2Sync } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { describeTables, exportTables, listNamedFilePaths } from '../../src/database/snapshot.js';
import { listDocuments } from '../../src/services/documentService.js';
import { getPackDraft } from '../../src/services/packDraftService.js';
import { getProfile } from '../../src/services/profileService.js';
import { listStoredFiles, restoreBytes } from '../support/backupFixtures.js';
import { createTestContext } from '../support/testContext.js';

const BACKUP_PATH = path.join(__dirname, '../fixtures/version1/backup.tallykeep');
const DATABASE_PATH = path.join(__dirname, '../fixtures/version1/database.sqlite');
const SCRIPT_PATH = path.join(__dirname, '../../scripts/decryptBackup.js');
const PASSPHRASE = 'tallykeep fixture café';

// Ten documents and one pack.
const FILE_COUNT = 11;

function openFixtureDatabase() {
  return createTestContext({ databaseBytes: fs.readFileSync(DATABASE_PATH) });
}

async function restoreFixtureBackup() {
  const context = await createTestContext();
  await restoreBytes(context, fs.readFileSync(BACKUP_PATH), PASSPHRASE);
  return context;
}

async function readRowIds({ database }) {
  const tables = await database.read(exportTables);
  return Object.values(tables).map((rows) => rows.map(({ id }) => id));
}

test.each([
  ['database', openFixtureDatabase],
  ['backup', restoreFixtureBackup],
])('the version 1 %s opens with its cases, profile, documents and draft', async (name, open) => {
  const context = await open();

  const { cases } = context.store.getState();

  expect(cases.map(({ nickname }) => nickname)).toEqual(['Tŷ Łukasz', 'Main case']);
  expect((await getProfile(context)).fullName).toBe('Alex Example');
  expect(await listDocuments(context, cases[1].id, {}, 100)).toHaveLength(10);
  expect(JSON.stringify(await getPackDraft(context, cases[1].id))).toContain('invented statement');
});

test('the version 1 database migrates to the columns of a new database', async () => {
  const [fixture, current] = [await openFixtureDatabase(), await createTestContext()];

  expect(await fixture.database.read(describeTables)).toEqual(
    await current.database.read(describeTables),
  );
});

test('the version 1 backup restores every row of the version 1 database', async () => {
  expect(await readRowIds(await restoreFixtureBackup())).toEqual(
    await readRowIds(await openFixtureDatabase()),
  );
});

test('the version 1 backup restores a file for every path', async () => {
  const context = await restoreFixtureBackup();

  const paths = await context.database.read(listNamedFilePaths);

  const files = await Promise.all(paths.map(context.files.readBytes));
  expect(files.map((bytes) => Buffer.from(bytes).toString('latin1', 0, 5))).toEqual(
    Array(FILE_COUNT).fill('%PDF-'),
  );
});

test('docs/backup-format.md is enough to decrypt it without any app code', () => {
  function decryptGcm(key, nonce, ciphertext, additionalData) {
    const decipher = createDecipheriv('aes-256-gcm', key, nonce);
    decipher.setAAD(additionalData).setAuthTag(ciphertext.subarray(-16));
    return Buffer.concat([decipher.update(ciphertext.subarray(0, -16)), decipher.final()]);
  }
  const file = fs.readFileSync(BACKUP_PATH);
  const header = file.subarray(0, 148);
  const onlyChunkNonce = Buffer.from('000000000000000000000001', 'hex');

  const key = pbkdf2Sync(PASSPHRASE, header.subarray(40, 56), 600_000, 32, 'sha256');
  const fileKey = decryptGcm(key, header.subarray(56, 68), header.subarray(68, 116), Buffer.of());
  const payload = decryptGcm(fileKey, onlyChunkNonce, file.subarray(148), header);
  const manifest = JSON.parse(payload.subarray(4, 4 + payload.readUInt32BE(0)));

  expect(createHash('sha256').update(header.subarray(0, 116)).digest()).toEqual(
    header.subarray(116),
  );
  expect(manifest.files).toHaveLength(FILE_COUNT);
});

describe('decrypt-backup', () => {
  function runScript({ files }, passphrase) {
    const scriptArguments = ['--no-warnings', SCRIPT_PATH, BACKUP_PATH, files.rootDirectory];
    return spawnSync(process.execPath, scriptArguments, {
      input: `${passphrase}\n`,
      encoding: 'utf8',
    });
  }

  test('writes the records and the files', async () => {
    const output = await createTestContext();

    const { status } = runScript(output, PASSPHRASE);

    const records = JSON.parse(Buffer.from(await output.files.readBytes('records.json')));
    expect(status).toBe(0);
    expect(records.tables.cases[0].nickname).toBe('Tŷ Łukasz');
    expect(listStoredFiles(output, 'cases')).toHaveLength(FILE_COUNT);
  });

  test('writes nothing for a wrong passphrase', async () => {
    const output = await createTestContext();

    const result = runScript(output, 'wrong passphrase');

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^Could not decrypt/),
    });
    expect(listStoredFiles(output)).toEqual([]);
  });

  test('refuses an output directory that is not empty', async () => {
    const output = await createTestContext();
    await output.files.writeBytes('records.json', Buffer.from('mine'));

    const { status } = runScript(output, PASSPHRASE);

    expect(status).toBe(1);
    expect(Buffer.from(await output.files.readBytes('records.json')).toString()).toBe('mine');
  });
});
