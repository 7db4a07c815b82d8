// Usage: npm run decrypt-backup -- FILE OUTPUT_DIRECTORY, with the passphrase on standard input.
import fs from 'node:fs';
import path from 'node:path';
import readline from 'node:readline';
import { Writable } from 'node:stream';
import { createNodeFiles } from '../dev/node/nodeFiles.js';
import { webCipher } from '../dev/standIns/webCipher.js';
import { extractArchive } from '../src/backup/archive.js';
import { getErrorMessage } from '../src/content/errorMessages/index.js';
import { AppError } from '../src/domain/errors.js';

const USAGE = 'Usage: npm run decrypt-backup -- FILE OUTPUT_DIRECTORY';
const RECORDS_FILE_NAME = 'records.json';

/** Reads one line. A terminal does not echo it, because readline's output is discarded. */
async function readPassphrase() {
  const terminal = Boolean(process.stdin.isTTY);
  const output = new Writable({ write: (chunk, encoding, callback) => callback() });
  if (terminal) {
    console.error('Type the passphrase, then press Enter:');
  }
  const lines = readline.createInterface({ input: process.stdin, output, terminal });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value;
}

function listEntries(directory) {
  return fs.existsSync(directory) ? fs.readdirSync(directory) : [];
}

async function decryptBackup(filePath, outputDirectory) {
  if (!fs.statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`FILE ${filePath} does not exist or is not a file`);
  }
  if (listEntries(outputDirectory).length > 0) {
    throw new Error(`OUTPUT_DIRECTORY ${outputDirectory} must be empty or absent`);
  }
  const files = createNodeFiles('');
  const passphrase = await readPassphrase();
  const getOutputPath = (entry) => path.join(outputDirectory, entry.path);
  try {
    const source = { path: filePath, passphrase, getOutputPath };
    const manifest = await extractArchive({ cipher: webCipher, files }, source);
    const recordsPath = path.join(outputDirectory, RECORDS_FILE_NAME);
    await files.writeBytes(recordsPath, `${JSON.stringify(manifest, null, 2)}\n`);
    console.log(`Wrote ${recordsPath} and ${manifest.files.length} attached file(s)`);
  } catch (error) {
    for (const name of listEntries(outputDirectory)) {
      await files.deletePath(path.join(outputDirectory, name));
    }
    throw error;
  }
}

const commandArguments = process.argv.slice(2);
if (commandArguments.length !== 2) {
  console.error(USAGE);
  process.exit(2);
}

// The output is unencrypted, so only its owner may read it.
process.umask(0o077);
// npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
const resolvePath = (argument) => path.resolve(process.env.INIT_CWD ?? '.', argument);
try {
  await decryptBackup(...commandArguments.map(resolvePath));
} catch (error) {
  console.error(error instanceof AppError ? getErrorMessage(error) : error.message);
  process.exitCode = 1;
}
