import { createHash } from 'node:crypto';
import * as fc from 'fast-check';
import { extractArchive, writeArchive } from '../../src/backup/archive.js';
import { derivePbkdf2Key } from '../../src/backup/pbkdf2.js';
import { createTestKey, PASSPHRASE } from '../support/backupFixtures.js';
import { createTestContext } from '../support/testContext.js';

// The sizes and offsets in docs/backup-format.md.
const HEADER_LENGTH = 148;
const CHECKSUM_OFFSET = 116;
const MAGIC_LENGTH = 16;
const CHUNK_LENGTH = 1024;
const SEALED_CHUNK_LENGTH = CHUNK_LENGTH + 16;

const FILE_PATH = 'cases/case/file.pdf';

let context;
let archive;

function createContent(length) {
  return Buffer.from(Array.from({ length }, (_, index) => index % 251));
}

function createManifest(sizeBytes) {
  const files = [{ path: FILE_PATH, sizeBytes }];
  return { createdAt: '2027-01-11T10:00:00.000Z', databaseVersion: 1, tables: {}, files };
}

async function encryptContent(content, passphrase) {
  await context.files.writeBytes(FILE_PATH, content);
  await writeArchive(context, {
    path: 'archive',
    manifest: createManifest(content.length),
    backupKey: await createTestKey(context, passphrase),
    chunkLength: CHUNK_LENGTH,
  });
  return Buffer.from(await context.files.readBytes('archive'));
}

async function decryptContent(bytes, passphrase = PASSPHRASE) {
  await context.files.writeBytes('archive', bytes);
  await extractArchive(context, { path: 'archive', passphrase, getOutputPath: () => 'output' });
  return Buffer.from(await context.files.readBytes('output'));
}

function getErrorCode(bytes, passphrase) {
  return decryptContent(bytes, passphrase).then(
    () => 'accepted',
    (error) => error.code,
  );
}

/** Changes the header and repairs its checksum, which needs no key. */
function rewriteHeader(bytes, editHeader) {
  const result = Buffer.from(bytes);
  editHeader(result);
  const checksum = createHash('sha256').update(result.subarray(0, CHECKSUM_OFFSET)).digest();
  checksum.copy(result, CHECKSUM_OFFSET);
  return result;
}

function getChunk(bytes, index) {
  const offset = HEADER_LENGTH + index * SEALED_CHUNK_LENGTH;
  return bytes.subarray(offset, offset + SEALED_CHUNK_LENGTH);
}

function flipBit(bytes, offset, bitIndex) {
  const result = Buffer.from(bytes);
  result[offset] ^= 1 << bitIndex;
  return result;
}

beforeAll(async () => {
  context = await createTestContext();
  archive = await encryptContent(createContent(6000));
});

describe('round trip', () => {
  const overheadLength = 4 + JSON.stringify(createManifest(1000)).length;

  test.each([
    ['an empty file', 0, 1],
    ['a payload one byte short of two chunks', 2047 - overheadLength, 2],
    ['a payload of exactly two chunks', 2048 - overheadLength, 2],
    ['a payload one byte over two chunks', 2049 - overheadLength, 3],
  ])('keeps %s', async (name, length, expectedChunkCount) => {
    const bytes = await encryptContent(createContent(length));

    expect(await decryptContent(bytes)).toEqual(createContent(length));
    expect(Math.ceil((bytes.length - HEADER_LENGTH) / SEALED_CHUNK_LENGTH)).toBe(
      expectedChunkCount,
    );
  });

  test('keeps a file of any length', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 0, max: 5000 }), async (length) => {
        const content = createContent(length);

        expect(content.equals(await decryptContent(await encryptContent(content)))).toBe(true);
      }),
    ));

  test('accepts a passphrase whose accents are composed differently', async () => {
    const bytes = await encryptContent(createContent(10), 'caf\u00e9 au lait');

    expect(await getErrorCode(bytes, 'cafe\u0301 au lait')).toBe('accepted');
  });
});

test('two backups of the same data with the same key share no chunk', async () => {
  const otherArchive = await encryptContent(createContent(6000));

  expect(getChunk(otherArchive, 1)).not.toEqual(getChunk(archive, 1));
});

test("the phone's PBKDF2 matches the RFC 7914 test vector", async () => {
  const key = await derivePbkdf2Key(Buffer.from('passwd'), Buffer.from('salt'), 1);

  expect(Buffer.from(key).toString('hex')).toBe(
    '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc',
  );
});

test('a wrong passphrase is reported as one', async () => {
  expect(await getErrorCode(archive, 'not the passphrase')).toBe('wrongPassphrase');
});

describe('a changed file', () => {
  test('is rejected for a flip at each header byte, and never as a wrong passphrase', async () => {
    for (let offset = 0; offset < HEADER_LENGTH; offset += 1) {
      const expectedCode = offset < MAGIC_LENGTH ? 'backupForeign' : 'backupDamaged';

      expect(await getErrorCode(flipBit(archive, offset, offset % 8))).toBe(expectedCode);
    }
  });

  test('is damaged when any bit after the header is flipped', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: HEADER_LENGTH, max: archive.length - 1 }),
        fc.nat(7),
        async (offset, bitIndex) => {
          expect(await getErrorCode(flipBit(archive, offset, bitIndex))).toBe('backupDamaged');
        },
      ),
    ));

  test('is truncated when cut at any length', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(archive.length - 1), async (length) => {
        expect(await getErrorCode(archive.subarray(0, length))).toBe('backupTruncated');
      }),
      { examples: [[0], [HEADER_LENGTH], [HEADER_LENGTH + SEALED_CHUNK_LENGTH]] },
    ));

  test('is damaged when any two chunks are swapped', () =>
    fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(fc.nat(4), { minLength: 2, maxLength: 2 }),
        async ([firstIndex, secondIndex]) => {
          const bytes = Buffer.from(archive);
          getChunk(bytes, firstIndex).set(getChunk(archive, secondIndex));
          getChunk(bytes, secondIndex).set(getChunk(archive, firstIndex));

          expect(await getErrorCode(bytes)).toBe('backupDamaged');
        },
      ),
    ));

  test('is damaged when any bytes are appended', () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ minLength: 1, maxLength: 2000 }), async (suffix) => {
        expect(await getErrorCode(Buffer.concat([archive, suffix]))).toBe('backupDamaged');
      }),
    ));

  test('is damaged when its last chunks are removed and the header is rewritten', async () => {
    const shortened = archive.subarray(0, HEADER_LENGTH + 2 * SEALED_CHUNK_LENGTH);

    const bytes = rewriteHeader(shortened, (header) => header.writeBigUInt64BE(2048n, 32));

    expect(await getErrorCode(bytes)).toBe('backupDamaged');
  });
});

describe('a header with a valid checksum', () => {
  test.each([
    ['formatVersion 2', (header) => header.writeUInt16BE(2, 16), 'backupTooNew'],
    ['formatVersion 0', (header) => header.writeUInt16BE(0, 16), 'backupDamaged'],
    ['headerLength 0', (header) => header.writeUInt16BE(0, 18), 'backupDamaged'],
    ['headerLength 65,535', (header) => header.writeUInt16BE(65_535, 18), 'backupDamaged'],
    ['an unknown kdfId', (header) => header.writeUInt32BE(9, 20), 'backupDamaged'],
    ['iterationCount 0', (header) => header.writeUInt32BE(0, 24), 'backupDamaged'],
    ['iterationCount 2,400,001', (header) => header.writeUInt32BE(2_400_001, 24), 'backupDamaged'],
    ['chunkLength 0', (header) => header.writeUInt32BE(0, 28), 'backupDamaged'],
    ['a 4 GB chunkLength', (header) => header.writeUInt32BE(2 ** 32 - 1, 28), 'backupDamaged'],
    ['payloadLength 2^63', (header) => header.writeBigUInt64BE(2n ** 63n, 32), 'backupTruncated'],
  ])('and %s is refused before a key is derived', async (name, editHeader, expectedCode) => {
    const deriveKey = jest.spyOn(context.cipher, 'deriveKey');

    const code = await getErrorCode(rewriteHeader(archive, editHeader));

    expect([code, deriveKey.mock.calls]).toEqual([expectedCode, []]);
    deriveKey.mockRestore();
  });

  test('and an empty payload is damaged', async () => {
    const bytes = rewriteHeader(archive.subarray(0, HEADER_LENGTH), (header) =>
      header.writeBigUInt64BE(0n, 32),
    );

    expect(await getErrorCode(bytes)).toBe('backupDamaged');
  });
});
