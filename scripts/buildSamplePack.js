// Builds the demo case's pack with the given files attached, through the app's own import and pack
// code, with Chromium in place of the phone's printer.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadDemoCase } from '../dev/demo/loadDemoCase.js';
import { createChromiumPrinter } from '../dev/node/chromiumPrinter.js';
import { createNodeContext } from '../dev/node/createNodeContext.js';
import { storePickedFile } from '../dev/standIns/storePickedFile.js';
import { getErrorMessage } from '../src/content/errorMessages/index.js';
import { AppError } from '../src/domain/errors.js';
import { createEmptyDraft } from '../src/domain/pack/packSchemas.js';
import { formatFileSize } from '../src/domain/text.js';
import { importDocument } from '../src/services/documentService.js';
import { buildPack } from '../src/services/packBuildService.js';
import { getPackChoices } from '../src/services/packSelectionService.js';
import { getToday } from '../src/services/recordStamps.js';

const USAGE =
  'Usage: npm run build-sample-pack -- [--role payer|receiver] [--password TEXT]... OUTPUT.pdf [FILE...]';

const OPTIONS = {
  role: { type: 'string', default: 'payer' },
  password: { type: 'string', multiple: true, default: [] },
};

const PASSWORD_ERROR_CODES = ['pdfPasswordRequired', 'pdfPasswordIncorrect'];

const STATEMENT = [
  'This is a sample pack. The people, records and figures in it are invented.',
  'I have kept a record of the nights that the children stay, of every payment and of each call with the service. Those records follow the index.',
  'I ask that the calculation is looked at again in the light of them.',
].join('\n');

function parseCommandLine() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  // npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD.
  const [outputPath, ...filePaths] = positionals.map((name) =>
    path.resolve(process.env.INIT_CWD ?? '.', name),
  );
  if (!outputPath?.toLowerCase().endsWith('.pdf') || !['payer', 'receiver'].includes(values.role)) {
    throw new Error(USAGE);
  }
  if (filePaths.includes(outputPath)) {
    throw new Error(`OUTPUT.pdf must not be one of the attached files, received ${outputPath}`);
  }
  return { role: values.role, passwords: values.password, outputPath, filePaths };
}

/** Tries each of `passwords` in turn on a PDF that asks for one. */
async function importFile(context, caseId, fields, filePath, [password, ...otherPasswords]) {
  const bytes = new Uint8Array(readFileSync(filePath));
  const pickedFile = await storePickedFile(context.files, { name: path.basename(filePath), bytes });
  try {
    return await importDocument(context, caseId, fields, [{ ...pickedFile, password }]);
  } catch (error) {
    const needsPassword = PASSWORD_ERROR_CODES.includes(error.code);
    if (needsPassword && otherPasswords.length > 0) {
      return importFile(context, caseId, fields, filePath, otherPasswords);
    }
    const reason = needsPassword ? 'Pass its password with --password.' : getErrorMessage(error);
    throw new Error(`Importing ${filePath} failed with ${error.code}. ${reason}`, { cause: error });
  }
}

async function writeSamplePack(context, { role, passwords, outputPath, filePaths }) {
  const { id: caseId } = await loadDemoCase(context, { role });
  const today = getToday(context);
  const draft = { ...createEmptyDraft(today), purpose: 'appeal', statement: STATEMENT };
  const { suggestedItemRefs: itemRefs } = await getPackChoices(context, caseId, draft);
  for (const [index, filePath] of filePaths.entries()) {
    // A title is printed in the pack, and a source file's name must not be.
    const fields = { title: `Attachment ${index + 1}`, kind: 'evidence', documentDate: today };
    const id = await importFile(context, caseId, fields, filePath, [undefined, ...passwords]);
    itemRefs.push({ type: 'document', id });
  }
  const pack = await buildPack(context, caseId, { ...draft, itemRefs });
  writeFileSync(outputPath, await context.files.readBytes(pack.filePath));
  console.log(`${outputPath}: ${pack.pageCount} pages, ${formatFileSize(pack.sizeBytes)}`);
}

const printer = createChromiumPrinter();
const context = await createNodeContext({ adapters: { printer } });
try {
  await writeSamplePack(context, parseCommandLine());
} catch (error) {
  console.error(error instanceof AppError ? error : error.message);
  process.exitCode = 1;
} finally {
  context.dispose();
  await printer.close();
}
